import { formatMinutes } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import type { FilmChoices } from '@/lib/models';
import { toSpan } from '@/utils/plans/spans';
import type { FilmOfDay } from '@/utils/snapshots/films';
import { findForFilm, hasVersion, listChosenVersions } from '@/utils/tuning/filmChoices';
import { joinFacts } from '@/utils/wording';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

type FilmSummaryProps = { film: FilmOfDay; choices: FilmChoices; isDayWhole: boolean; isUnfolded: boolean };

/** A film's title, how it plays, and what was chosen for it. Unfolded, it keeps its height, so no tile moves. */
export function FilmSummary({ film, choices, isDayWhole, isUnfolded }: FilmSummaryProps): ReactElement {
  const { t, title, format } = useWording();

  const { showings, versions } = film;
  const chosen = listChosenVersions(choices, film);
  const pin = findForFilm(choices.pins, film);
  const isExcluded = findForFilm(choices.marks, film)?.mode === 'exclude';
  const lacksVersions =
    showings.length > 0 && chosen.length > 0 && !versions.some((version) => hasVersion(chosen, version));
  const choice = joinFacts(
    chosen.length > 0 && t('films.versionsOnly', { versions: chosen.map(format).join(', ') }),
    pin ? t('films.pinnedAt', { time: formatMinutes(toSpan(pin).start) }) : null,
  );
  const warning = pin
    ? isExcluded && t('films.pinBeatsExclusion')
    : lacksVersions && t(isDayWhole ? 'films.versionsAbsent' : 'films.versionsUnread');

  return (
    <Box className="flex-1">
      <AppText
        tone={isExcluded && !pin ? 'secondary' : 'label'}
        className={`font-semibold ${isExcluded && !pin ? 'line-through' : 'no-underline'}`}
      >
        {title(film)}
      </AppText>
      {showings.length > 0 && (
        <AppText variant="note" tone="secondary">
          {joinFacts(
            t('common.minutes', { minutes: Math.min(...showings.map(({ runtimeMin }) => runtimeMin)) }),
            t('films.showings', { count: showings.length }),
            !isUnfolded && chosen.length === 0 && versions.map(format).join(', '),
          )}
        </AppText>
      )}
      {!isUnfolded && choice !== '' && (
        <AppText variant="note" tone="accent" className="font-semibold">
          {choice}
        </AppText>
      )}
      {warning && (
        <AppText variant="note" tone="warning">
          {warning}
        </AppText>
      )}
    </Box>
  );
}
