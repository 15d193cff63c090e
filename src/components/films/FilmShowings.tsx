import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FilmDraft } from '@/hooks/useFilmDraft';
import { useWording } from '@/hooks/useWording';
import type { FilmOfDay } from '@/utils/snapshots/films';
import { findForFilm, hasVersion, listChosenVersions, withoutFilms } from '@/utils/tuning/filmChoices';
import { givesPlans } from '@/utils/tuning/query';
import type { SearchDay } from '@/utils/tuning/searchDay';

import { Chip } from '../buttons/Chip';
import { AppText } from '../text/AppText';
import { ShowingTile } from './ShowingTile';

type FilmShowingsProps = { film: FilmOfDay; day: SearchDay; draft: FilmDraft };

/** An unfolded film: its versions, and its showings to pin. */
export function FilmShowings({ film, day, draft }: FilmShowingsProps): ReactElement {
  const wording = useWording();

  const { t } = wording;
  const { tuning } = draft;
  const chosen = listChosenVersions(tuning, film);
  const otherPins = withoutFilms(tuning.pins, [film]);

  // One that was chosen at another branch is listed too, so that it can be taken back.
  const versions = [...film.versions, ...chosen.filter((version) => !hasVersion(film.versions, version))];

  return (
    <View className="gap-1 px-4 pb-2">
      {(versions.length > 1 || chosen.length > 0) && (
        <View
          role="group"
          aria-label={t('films.versions', { film: wording.title(film) })}
          className="flex-row flex-wrap gap-x-1.5"
        >
          {versions.map((version) => (
            <Chip
              key={version.format}
              role="checkbox"
              label={wording.format(version)}
              isOn={hasVersion(chosen, version)}
              className="max-w-full"
              onPress={() => draft.toggleVersion(film, version)}
            />
          ))}
        </View>
      )}
      {film.showings.length > 0 && (
        <AppText variant="note" tone="secondary">
          {t('films.pinHint')}
        </AppText>
      )}
      <View className="-mx-0.5 flex-row flex-wrap">
        {film.showings.map((showing) => (
          <ShowingTile
            key={showing.id}
            showing={showing}
            isPinned={findForFilm(tuning.pins, film)?.id === showing.id}
            givesPlans={givesPlans({ ...tuning, pins: [...otherPins, showing] }, day)}
            onToggle={draft.togglePin}
          />
        ))}
      </View>
    </View>
  );
}
