import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Span } from '@/utils/plans/spans';
import type { Stop } from '@/utils/plans/stops';
import { toPercent } from '@/utils/plans/timeAxis';

import { FullWidthSvg } from '../../elements/FullWidthSvg';
import { HourLabels } from './HourLabels';

const BAR_HEIGHT = 12;
const LABEL_SIZE = 10;

type TimelineProps = { stops: Stop[]; axis: Span };

export function Timeline({ stops, axis }: TimelineProps): ReactElement {
  const palette = usePalette();
  const fontSize = LABEL_SIZE * Math.min(useTextScale(), 1.5);

  return (
    <FullWidthSvg height={BAR_HEIGHT + fontSize + 6}>
      <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={palette.fill} opacity={0.6} />
      {stops.map(({ start, end, color }, index) => (
        <Rect
          key={index}
          x={toPercent(start - axis.start, axis)}
          width={toPercent(end - start, axis)}
          height={BAR_HEIGHT}
          rx={4}
          fill={color}
        />
      ))}
      <HourLabels axis={axis} y={BAR_HEIGHT + fontSize + 3} fontSize={fontSize} color={palette.secondary} />
    </FullWidthSvg>
  );
}
