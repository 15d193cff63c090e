import type { ReactElement } from 'react';

import { useTextBasis } from '@/hooks/useTextBasis';
import { useWording } from '@/hooks/useWording';
import type { Replacement } from '@/utils/plans/replacements';
import { formatSpan, toSpan } from '@/utils/plans/spans';
import { joinFacts } from '@/utils/wording';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { SeatsLabel } from '../plans/SeatsLabel';
import { AppText } from '../text/AppText';

const TEXT_WIDTH = 150;
const SIGNS = { more: '+', less: '−', same: '±' };

type ReplacementRowProps = { replacement: Replacement; isSameFilm: boolean; onPress: () => void };

export function ReplacementRow({
  replacement: { showing, extraWaitMin },
  isSameFilm,
  onPress,
}: ReplacementRowProps): ReactElement {
  const wording = useWording();
  const basis = useTextBasis(TEXT_WIDTH);

  const span = formatSpan(toSpan(showing));
  const trend = extraWaitMin > 0 ? 'more' : extraWaitMin < 0 ? 'less' : 'same';
  const time = wording.duration(Math.abs(extraWaitMin));
  const name = joinFacts(
    `${span} ${wording.title(showing)}`,
    wording.hall(showing),
    wording.seats(showing),
    wording.t(`changing.waiting.${trend}`, { time }),
  );

  return (
    <Tappable
      aria-label={name}
      className="flex-row flex-wrap items-center justify-end gap-x-2 px-4 py-2.5"
      onPress={onPress}
    >
      <Box className="max-w-full grow flex-row flex-wrap items-center gap-x-2" style={basis}>
        {isSameFilm ? (
          <AppText variant="figure" tone="accent" className="w-full">
            {span}
          </AppText>
        ) : (
          <>
            <AppText className="w-full font-semibold">{wording.title(showing)}</AppText>
            <AppText variant="smallFigure">{span}</AppText>
          </>
        )}
        <AppText variant="caption" tone="secondary" className="max-w-full">
          {wording.hall(showing)}
        </AppText>
        <SeatsLabel showing={showing} wording={wording} />
      </Box>
      <AppText variant="note" tone="secondary">
        {SIGNS[trend] + time}
      </AppText>
    </Tappable>
  );
}
