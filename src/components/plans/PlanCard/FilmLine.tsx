import type { ReactElement } from 'react';

import { formatSpan } from '@/utils/plans/spans';
import type { Stop } from '@/utils/plans/stops';
import type { Wording } from '@/utils/wording';

import { Box } from '../../elements/Box';
import { AppText } from '../../text/AppText';
import { SeatsLabel } from '../SeatsLabel';

const TIMES_WIDTH = 90;
const INDENT = 12;

/** `isStacked` puts the film under its times, for large text. */
type FilmLineProps = {
  stop: Stop;
  wording: Wording;
  textScale: number;
  isStacked: boolean;
  isPinned: boolean;
};

// One wrapping row with the times in its margin: nested rows take several layout passes on every tap.
export function FilmLine({ stop, wording, textScale, isStacked, isPinned }: FilmLineProps): ReactElement {
  const { showing, color, gapAfter, mealsAfter } = stop;
  const timesWidth = isStacked ? 0 : TIMES_WIDTH * textScale;
  const hasMeal = mealsAfter.length > 0;

  // Hours and minutes are too wide for the margin.
  const hasGapLine = isStacked || (gapAfter ?? 0) > 60;

  return (
    <Box
      className="flex-row flex-wrap items-center justify-end gap-x-2"
      style={{ paddingLeft: INDENT + timesWidth }}
    >
      <Box className="absolute inset-y-0.5 left-0 w-1 rounded-full" style={{ backgroundColor: color }} />
      <AppText variant="smallFigure" className={isStacked ? 'w-full' : 'absolute left-3 top-0'}>
        {formatSpan(stop)}
      </AppText>
      <AppText variant="control" className="w-full">
        {wording.title(showing)}
        {isPinned && <AppText variant="badge" tone="accent">{`  ${wording.t('plan.pinned')}`}</AppText>}
      </AppText>
      <AppText variant="caption" tone="secondary" className="max-w-full grow">
        {wording.hall(showing)}
      </AppText>
      <SeatsLabel showing={showing} wording={wording} />
      {gapAfter !== null && (
        <AppText
          variant="caption"
          tone={hasMeal ? 'accent' : 'secondary'}
          className={`${hasMeal ? 'font-semibold' : 'font-normal'} ${hasGapLine ? 'relative w-full' : 'absolute bottom-0'}`}
          style={{ left: hasGapLine ? -timesWidth : INDENT }}
        >
          {wording.gap(gapAfter, mealsAfter)}
        </AppText>
      )}
    </Box>
  );
}
