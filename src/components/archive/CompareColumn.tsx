import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { createPlanSentence } from '@/utils/plans/planSentence';
import type { Span } from '@/utils/plans/spans';
import { listStops } from '@/utils/plans/stops';

import { CompareLabel } from './CompareLabel';

type CompareColumnProps = { plan: Plan; axis: Span; pointsPerMinute: number };

export function CompareColumn({ plan, axis, pointsPerMinute }: CompareColumnProps): ReactElement {
  const wording = useWording();
  const palette = usePalette();
  const bars = listStops(plan).map((stop) => ({
    stop,
    top: (stop.start - axis.start) * pointsPerMinute,
    height: (stop.end - stop.start) * pointsPerMinute,
  }));

  return (
    <View
      testID="compare-column"
      accessible
      role="img"
      aria-label={createPlanSentence(plan, wording)}
      className="flex-1"
    >
      <Svg width="100%" height={(axis.end - axis.start) * pointsPerMinute}>
        {bars.map(({ stop, top, height }) => (
          <G key={stop.showing.id} fill={stop.color}>
            <Rect y={top} width="100%" height={height} rx={6} fill={palette.card} />
            <Rect y={top} width="100%" height={height} rx={6} opacity={0.22} />
            <Rect y={top} width={4} height={height} rx={2} />
          </G>
        ))}
      </Svg>
      {bars.map(({ stop, top, height }) => (
        <View key={stop.showing.id} className="absolute inset-x-0 overflow-hidden" style={{ top, height }}>
          <CompareLabel stop={stop} />
        </View>
      ))}
    </View>
  );
}
