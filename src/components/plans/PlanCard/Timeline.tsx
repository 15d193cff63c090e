import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import type { Span } from '@/utils/plans/spans';
import type { Stop } from '@/utils/plans/stops';
import { toPercent } from '@/utils/plans/timeAxis';

import { Box } from '../../elements/Box';
import { FullWidthSvg } from '../../elements/FullWidthSvg';
import { HourLabels } from './HourLabels';

const BAR_HEIGHT = 12;

type TimelineProps = { stops: Stop[]; axis: Span };

export function Timeline({ stops, axis }: TimelineProps): ReactElement {
  const palette = usePalette();

  return (
    <Box>
      <FullWidthSvg height={BAR_HEIGHT}>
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
      </FullWidthSvg>
      <HourLabels axis={axis} />
    </Box>
  );
}
