import { MAX_FILMS_CHOICES } from '@/lib/limits';
import { DEFAULT_STATE, type Tuning } from '@/lib/models';

import { type Change, createChange, type Rule } from './rule';

/** The chosen count when it is below the maximum, which hides plans that could take another film. */
export function getShortCount({ countFilter, maxFilms }: Tuning): number | null {
  const count = countFilter === '2' || countFilter === '3' ? Number(countFilter) : Infinity;
  return count < maxFilms ? count : null;
}

export function allowFilms(films: number): Change {
  return createChange(({ t }) => t('rules.maxFilms.raise', { films }), { maxFilms: films });
}

export const sort: Rule = { addToQuery: ({ sort }) => ({ sort }), listLimits: () => [] };

export const countFilter: Rule = {
  addToQuery: ({ countFilter }) => ({ countFilter }),
  listLimits({ countFilter }) {
    if (countFilter === 'all') return [];
    const anyCount = createChange(({ t }) => t('rules.countFilter.lift'), { countFilter: 'all' });
    return [{ label: ({ t }) => t(`rules.countFilter.only${countFilter}`), ladder: [anyCount] }];
  },
};

export const showAllOfCount: Rule = {
  addToQuery(tuning) {
    const films = getShortCount(tuning);
    return films !== null && tuning.showAllOfCount ? { maxFilms: films } : {};
  },
  listLimits(tuning) {
    const films = getShortCount(tuning);
    if (films === null || tuning.showAllOfCount) return [];
    const showAll = createChange(({ t }) => t('rules.showAllOfCount', { films }), { showAllOfCount: true });
    return [{ label: null, ladder: [showAll] }];
  },
};

export const maxFilms: Rule = {
  addToQuery: ({ maxFilms }, _day, query) => ({ maxFilms: Math.min(maxFilms, query.maxFilms) }),
  listLimits: ({ maxFilms }) => [
    {
      label: ({ t }) => t('rules.maxFilms.label', { films: maxFilms }),
      ladder: MAX_FILMS_CHOICES.filter((films) => films > maxFilms).map(allowFilms),
      clear: maxFilms === DEFAULT_STATE.maxFilms ? undefined : () => ({ maxFilms: DEFAULT_STATE.maxFilms }),
    },
  ],
};
