import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import type { TimeScale } from '@/utils/archive/timeScale';
import { createPlanSentence } from '@/utils/plans/planSentence';
import { listStops } from '@/utils/plans/stops';

import { Tappable } from '../buttons/Tappable';
import { CompareLabel } from './CompareLabel';

type CompareColumnProps = {
  plan: Plan;
  differingIds: string[];
  scale: TimeScale;
  height: number;
  onLabelHeight: (showingId: string, height: number) => void;
  onOpen: () => void;
};

export function CompareColumn({
  plan,
  differingIds,
  scale,
  height,
  onLabelHeight,
  onOpen,
}: CompareColumnProps): ReactElement {
  const wording = useWording();
  const palette = usePalette();

  // In points: on a phone, a shape sized in percent keeps its old size after a fold or rotation.
  const [width, setWidth] = useState(0);

  const stops = listStops(plan);
  const differing = plan.showings.filter(({ id }) => differingIds.includes(id)).map(wording.showing);
  const difference = differing.length > 0 ? ` ${wording.t('archive.differs')}: ${differing.join('; ')}.` : '';

  return (
    <Tappable
      testID="compare-column"
      aria-label={createPlanSentence(plan, wording) + difference}
      className="flex-1"
      style={{ height }}
      onPress={onOpen}
    >
      <View pointerEvents="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={height}>
          {stops.map(({ showing, start, end, color }) => {
            const bar = { y: scale(start), height: scale(end) - scale(start) };
            return (
              <G key={showing.id} fill={color}>
                <Rect {...bar} width={width} rx={6} fill={palette.card} />
                <Rect {...bar} width={width} rx={6} opacity={0.22} />
                <Rect {...bar} width={4} rx={2} />
              </G>
            );
          })}
        </Svg>
      </View>
      {stops.map((stop) => (
        <CompareLabel
          key={stop.showing.id}
          stop={stop}
          top={scale(stop.start)}
          isDiffering={differingIds.includes(stop.showing.id)}
          onHeight={(labelHeight) => onLabelHeight(stop.showing.id, labelHeight)}
        />
      ))}
    </Tappable>
  );
}
