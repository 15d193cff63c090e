import type { Film, FilmChoices, FilmFilter } from '@/lib/models';

import { hasVersion, listChosenVersions, listMarked, listMustSees, withoutFilms } from '../filmChoices';
import { type SearchDay, UNKNOWN_DAY } from '../searchDay';
import { type Change, createChange, createRemovable, dropShowings, type Limit, type Rule } from './rule';

function toFilmIds(films: readonly Film[]): string[] {
  return films.map(({ filmId }) => filmId);
}

function createMarkLimit(marks: FilmFilter[]): Limit {
  return {
    label: ({ t, title }) => t(`rules.marks.${marks[0]!.mode}`, { film: marks.map(title).join(', ') }),
    ladder: [
      {
        label: ({ t, title }) =>
          marks.length > 1
            ? t('rules.marks.liftAll', { films: marks.length })
            : t('rules.marks.lift', { film: title(marks[0]!) }),
        apply: (tuning) => ({ marks: withoutFilms(tuning.marks, marks) }),
      },
    ],
  };
}

/** A plan needs two films, so with fewer must-sees showing the switch has no effect. */
export function hasEnoughMustSees(choices: FilmChoices, day: SearchDay): boolean {
  return (
    listMustSees(choices).filter(({ filmId }) => day === UNKNOWN_DAY || day.filmIds.has(filmId)).length >= 2
  );
}

/** The must-sees while "Only my must-sees" lets a plan leave some out; otherwise none. */
export function listOptionalMustSees(choices: FilmChoices, day: SearchDay): Film[] {
  return choices.onlyMustSees && hasEnoughMustSees(choices, day) ? listMustSees(choices) : [];
}

export const onlyMustSees: Rule = {
  addToQuery(tuning, day) {
    const wanted = toFilmIds(listOptionalMustSees(tuning, day));
    if (wanted.length === 0) return {};
    return { excludedFilmIds: [...day.filmIds].filter((filmId) => !wanted.includes(filmId)) };
  },
  listLimits(tuning, day) {
    if (!hasEnoughMustSees(tuning, day)) return [];
    const turn = (isOn: boolean): Change =>
      createChange(({ t }) => t(`rules.onlyMustSees.${isOn ? 'set' : 'lift'}`), { onlyMustSees: isOn });
    return tuning.onlyMustSees
      ? [createRemovable(({ t }) => t('rules.onlyMustSees.label'), turn(false))]
      : [{ label: null, ladder: [turn(true)] }];
  },
};

export const marks: Rule = {
  addToQuery(tuning, day) {
    if (listOptionalMustSees(tuning, day).length > 0) return {};
    return {
      mustFilmIds: toFilmIds(listMarked(tuning, 'must')),
      excludedFilmIds: toFilmIds(listMarked(tuning, 'exclude')),
    };
  },
  listLimits(tuning, { filmIds }) {
    // Must-sees that are not listed go together: while one is left, there is no plan.
    const absent = listMarked(tuning, 'must').filter(({ filmId }) => !filmIds.has(filmId));
    const listed = tuning.marks.filter(({ filmId }) => filmIds.has(filmId));
    return [absent, ...listed.map((mark) => [mark])].filter((group) => group.length > 0).map(createMarkLimit);
  },
};

export const versions: Rule = {
  addToQuery(tuning, day, query) {
    if (tuning.versions.length === 0) return {};
    return dropShowings(day, query, (showing) => {
      const chosen = listChosenVersions(tuning, showing);
      return chosen.length > 0 && !hasVersion(chosen, showing);
    });
  },
  listLimits: (tuning, { filmIds }) =>
    tuning.versions
      .filter(({ filmId }) => filmIds.has(filmId))
      .map((film) =>
        createRemovable(({ title, format }) => `${title(film)}: ${film.chosen.map(format).join(', ')}`, {
          label: ({ t, title }) => t('rules.versions.lift', { film: title(film) }),
          apply: ({ versions }) => ({ versions: withoutFilms(versions, [film]) }),
        }),
      ),
};

export const pins: Rule = {
  addToQuery: ({ pins }, { unlistedIds }, { droppedShowingIds = [] }) => ({
    pinnedShowingIds: pins.map(({ id }) => id),

    // A showing that the chain does not list is allowed only while it is pinned.
    droppedShowingIds: [...droppedShowingIds, ...unlistedIds],
  }),
  listLimits: (tuning) =>
    tuning.pins.map((pin) =>
      createRemovable(({ showing }) => showing(pin), {
        label: ({ t, showing }) => t('rules.pins.lift', { showing: showing(pin) }),
        apply: ({ pins }) => ({ pins: withoutFilms(pins, [pin]) }),
      }),
    ),
};
