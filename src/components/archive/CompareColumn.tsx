import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { formatSpan, listStops, type Span } from '@/utils/plans';
import { createPlanSentence } from '@/utils/planText';

import { AppText } from '../text/AppText';

// The minutes of a bar that one line of text takes, and those that the times take.
const MINUTES_PER_LINE = 18;
const MINUTES_FOR_TIMES = 24;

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
        <View
          key={stop.showing.id}
          className="absolute inset-x-0 overflow-hidden pl-2 pr-0.5 pt-1"
          style={{ top, height }}
        >
          <AppText variant="tick">{formatSpan(stop)}</AppText>
          <AppText
            variant="caption"
            numberOfLines={Math.max(
              1,
              Math.floor((stop.end - stop.start - MINUTES_FOR_TIMES) / MINUTES_PER_LINE),
            )}
          >
            {wording.title(stop.showing)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
