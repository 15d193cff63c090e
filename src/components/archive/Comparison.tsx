import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { SavedPlan } from '@/lib/models';
import { listDifferingIds } from '@/utils/archive/differences';
import { matchColors } from '@/utils/archive/matchColors';
import { createTimeScale } from '@/utils/archive/timeScale';
import { toSpan } from '@/utils/plans/spans';
import { createAxis, listTicks } from '@/utils/plans/timeAxis';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { CompareColumn } from './CompareColumn';
import { CompareHeader } from './CompareHeader';

const POINTS_PER_MINUTE = 0.9;
const HOURS_WIDTH = 22;
const MIN_COLUMN_WIDTH = 90;

type ComparisonProps = { plans: SavedPlan[]; onOpen: (id: string) => void };

export function Comparison({ plans, onOpen }: ComparisonProps): ReactElement {
  const textScale = useTextScale();
  const { isShort } = useWindowShape();
  const [labelHeights, setLabelHeights] = useState<Record<string, number>>({});

  const labels = plans.flatMap(({ id, showings }) =>
    showings.map((showing) => ({ ...toSpan(showing), height: labelHeights[id + showing.id] ?? 0 })),
  );
  const axis = createAxis(labels);
  const scale = createTimeScale(axis, POINTS_PER_MINUTE * textScale, labels);
  const columns = { marginLeft: HOURS_WIDTH * textScale };

  function handleLabelHeight(key: string, height: number): void {
    // A browser measures a covered screen as empty.
    if (height > 0) setLabelHeights((heights) => ({ ...heights, [key]: Math.round(height) }));
  }

  const headers = (
    <Box className="flex-row gap-1 py-2" style={columns}>
      {plans.map((plan) => (
        <CompareHeader key={plan.id} plan={plan} onOpen={() => onOpen(plan.id)} />
      ))}
    </Box>
  );

  // Large text makes the columns wider than the screen; they then scroll sideways together.
  return (
    <ScrollView
      horizontal
      contentContainerClassName="w-full px-2"
      contentContainerStyle={{ minWidth: (HOURS_WIDTH + MIN_COLUMN_WIDTH * plans.length) * textScale + 24 }}
    >
      <Box className="flex-1">
        {!isShort && headers}
        <ScrollView testID="compare-columns" contentContainerClassName="pb-8 pt-1">
          {isShort && headers}
          <Box>
            {listTicks(axis, 1).map((tick) => (
              <View
                key={tick}
                aria-hidden
                className="absolute inset-x-0 border-t-[0.5px] border-divider"
                style={{ top: scale(tick) }}
              >
                <AppText variant="tick" tone="secondary">
                  {tick / 60}
                </AppText>
              </View>
            ))}
            <Box className="flex-row gap-1" style={columns}>
              {matchColors(plans).map((plan) => (
                <CompareColumn
                  key={plan.id}
                  plan={plan}
                  differingIds={listDifferingIds(plan, plans)}
                  scale={scale}
                  height={scale(axis.end)}
                  onLabelHeight={(showingId, height) => handleLabelHeight(plan.id + showingId, height)}
                  onOpen={() => onOpen(plan.id)}
                />
              ))}
            </Box>
          </Box>
        </ScrollView>
      </Box>
    </ScrollView>
  );
}
