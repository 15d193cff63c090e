import type { ReactElement } from 'react';

import { useTextScale } from '@/hooks/useTextScale';
import type { Span } from '@/utils/plans/spans';
import { listTicks, toPercent } from '@/utils/plans/timeAxis';

import { Box } from '../../elements/Box';
import { PlainText } from '../../elements/PlainText';

const MAX_LABELS = 7;
const FONT_SIZE = 10;
const MAX_SCALE = 1.5;

// How much of a label's width lies before its hour. Those at the axis's ends stay inside it.
const SHIFTS = { left: 0, center: 0.5, right: 1 };

type HourLabelsProps = { axis: Span };

export function HourLabels({ axis }: HourLabelsProps): ReactElement {
  const fontSize = FONT_SIZE * Math.min(useTextScale(), MAX_SCALE);

  const width = 1.4 * fontSize;
  const everyHours = Math.min(3, Math.ceil((axis.end - axis.start) / 60 / MAX_LABELS));

  return (
    <Box aria-hidden style={{ height: fontSize + 6 }}>
      {listTicks(axis, everyHours).map((tick) => {
        const textAlign = tick === axis.start ? 'left' : tick === axis.end ? 'right' : 'center';
        const left = toPercent(tick - axis.start, axis);
        return (
          <PlainText
            key={tick}
            allowFontScaling={false}
            className="absolute bottom-0 font-heavy text-secondary web:leading-[normal]"
            style={{ left, width, marginLeft: -width * SHIFTS[textAlign], fontSize, textAlign }}
          >
            {tick / 60}
          </PlainText>
        );
      })}
    </Box>
  );
}
