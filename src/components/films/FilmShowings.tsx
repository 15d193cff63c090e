import type { Showing } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import type { FilmDraft } from '@/hooks/useFilmDraft';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import type { FilmOfDay } from '@/utils/snapshots/films';
import { findForFilm, hasVersion, listChosenVersions, withoutFilms } from '@/utils/tuning/filmChoices';
import { givesPlans } from '@/utils/tuning/query';
import type { SearchDay } from '@/utils/tuning/searchDay';

import { Chip } from '../buttons/Chip';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';
import { ShowingTile } from './ShowingTile';

type FilmShowingsProps = { film: FilmOfDay; day: SearchDay; draft: FilmDraft };

/** An unfolded film: its versions, and its showings to pin. */
export function FilmShowings({ film, day, draft }: FilmShowingsProps): ReactElement {
  const wording = useWording();
  const { hasLargeText, isNarrow } = useWindowShape();

  const { t } = wording;
  const { tuning } = draft;
  const chosen = listChosenVersions(tuning, film);
  const otherPins = withoutFilms(tuning.pins, [film]);

  // One that was chosen at another branch is listed too, so that it can be taken back.
  const versions = [...film.versions, ...chosen.filter((version) => !hasVersion(film.versions, version))];
  const canChoose = versions.length > 1 || chosen.length > 0;

  function renderTile(showing: Showing, _index: number, siblings: Showing[]): ReactElement {
    return (
      <ShowingTile
        key={showing.id}
        showing={showing}
        isPinned={findForFilm(tuning.pins, film)?.id === showing.id}
        givesPlans={givesPlans({ ...tuning, pins: [...otherPins, showing] }, day)}
        hasTwin={siblings.some((other) => other !== showing && other.start === showing.start)}
        className={hasLargeText ? 'w-1/2' : isNarrow ? 'w-1/3' : 'w-1/4'}
        onToggle={draft.togglePin}
      />
    );
  }

  return (
    <Box
      role="group"
      aria-label={t('films.versions', { film: wording.title(film) })}
      className="gap-1 px-4 pb-2"
    >
      {film.showings.length > 0 && (
        <AppText variant="note" tone="secondary">
          {`${canChoose ? `${t('films.versionHint')} ` : ''}${t('films.pinHint')}`}
        </AppText>
      )}
      {versions.map((version) => (
        <Box key={version.format}>
          {canChoose && (
            <Chip
              role="checkbox"
              label={wording.format(version)}
              isOn={hasVersion(chosen, version)}
              leading={hasVersion(chosen, version) && <Glyph name="checkmark" size={16} tone="accent" />}
              className="max-w-full self-start"
              onPress={() => draft.toggleVersion(film, version)}
            />
          )}
          <Box className="-mx-0.5 flex-row flex-wrap">
            {film.showings.filter(({ format }) => format === version.format).map(renderTile)}
          </Box>
        </Box>
      ))}
    </Box>
  );
}
