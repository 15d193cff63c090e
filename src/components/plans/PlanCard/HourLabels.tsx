import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';

import { HEAVY_FONT } from '@/lib/theme';
import type { Span } from '@/utils/plans/spans';
import { listTicks, toPercent } from '@/utils/plans/timeAxis';

const MAX_LABELS = 7;

type HourLabelsProps = { axis: Span; y: number; fontSize: number; color: string };

export function HourLabels({ axis, y, fontSize, color }: HourLabelsProps): ReactElement {
  const everyHours = Math.min(3, Math.ceil((axis.end - axis.start) / 60 / MAX_LABELS));

  return (
    <G fill={color} fontFamily={HEAVY_FONT} fontSize={fontSize}>
      {listTicks(axis, everyHours).map((tick) => (
        <Text
          key={tick}
          x={toPercent(tick - axis.start, axis)}
          y={y}
          textAnchor={tick === axis.start ? 'start' : tick === axis.end ? 'end' : 'middle'}
        >
          {tick / 60}
        </Text>
      ))}
    </G>
  );
}
