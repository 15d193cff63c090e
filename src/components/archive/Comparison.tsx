import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { useWording } from '@/hooks/useWording';
import type { SavedPlan } from '@/lib/models';
import { matchColors } from '@/utils/archive/matchColors';
import { toPlanSpan } from '@/utils/plans/spans';
import { createAxis, listTicks } from '@/utils/plans/timeAxis';

import { AppText } from '../text/AppText';
import { CompareColumn } from './CompareColumn';

const POINTS_PER_MINUTE = 0.9;
const HOURS_WIDTH = 22;
const MIN_COLUMN_WIDTH = 90;

type ComparisonProps = { plans: SavedPlan[] };

export function Comparison({ plans }: ComparisonProps): ReactElement {
  const wording = useWording();
  const textScale = useTextScale();

  const axis = createAxis(plans.map(toPlanSpan));
  const pointsPerMinute = POINTS_PER_MINUTE * textScale;
  const columns = { marginLeft: HOURS_WIDTH * textScale };

  // Large text makes the columns wider than the screen; they then scroll sideways together.
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      contentContainerClassName="w-full px-2"
      contentContainerStyle={{ minWidth: (HOURS_WIDTH + MIN_COLUMN_WIDTH * plans.length) * textScale + 24 }}
    >
      <View className="flex-1">
        <View className="flex-row gap-1 py-2" style={columns}>
          {plans.map((plan) => (
            <View key={plan.id} accessible className="flex-1 rounded-[10px] bg-card p-1.5">
              <AppText variant="caption" className="font-bold">
                {wording.cinema(plan.cinema)}
              </AppText>
              <AppText variant="caption" tone="secondary" className="grow">
                {wording.date(plan.date, 'short')}
              </AppText>
              <AppText variant="caption" tone="accent" className="font-semibold">
                {wording.totals(plan).join('\n')}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView tabIndex={0} contentContainerClassName="pb-8 pt-1">
          <View>
            {listTicks(axis, 1).map((tick) => (
              <View
                key={tick}
                aria-hidden
                className="absolute inset-x-0 border-t-[0.5px] border-divider"
                style={{ top: (tick - axis.start) * pointsPerMinute }}
              >
                <AppText variant="tick" tone="secondary">
                  {tick / 60}
                </AppText>
              </View>
            ))}
            <View className="flex-row gap-1" style={columns}>
              {matchColors(plans).map((plan) => (
                <CompareColumn key={plan.id} plan={plan} axis={axis} pointsPerMinute={pointsPerMinute} />
              ))}
            </View>
          </View>
        </ScrollView>
      </View>
    </ScrollView>
  );
}
