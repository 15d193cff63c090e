import type { FilmChoices } from '@/lib/models';

import type { FilmOfDay } from '../snapshots/films';
import { listMarked, withoutFilms } from './filmChoices';
import type { SearchDay } from './searchDay';

/** Films with a mark or a version that the day does not list. Only the must-sees among them affect its plans. */
export function listAbsentFilms(
  choices: FilmChoices,
  { filmIds }: SearchDay,
): Record<'mustSees' | 'others', FilmOfDay[]> {
  const absent = [...choices.marks, ...withoutFilms(choices.versions, choices.marks)]
    .filter(({ filmId }) => !filmIds.has(filmId))
    .map((film) => ({ ...film, versions: [], showings: [] }));
  const others = withoutFilms(absent, listMarked(choices, 'must'));
  return { mustSees: withoutFilms(absent, others), others };
}
