import type { Showing } from '@cinema/showtimes';

import type { Film, Version } from '@/lib/models';

import { sortByStart } from '../plans/spans';
import { hasVersion } from '../tuning/filmChoices';

export type FilmOfDay = Film & { versions: Version[]; showings: Showing[] };

/** Most showings first, each film's by their start. */
export function listFilms(showings: readonly Showing[]): FilmOfDay[] {
  const films = new Map<string, FilmOfDay>();
  for (const showing of sortByStart(showings)) {
    const { filmId, filmTitle, filmTitleEn, format, formatEn } = showing;
    const film = films.get(filmId) ?? { filmId, filmTitle, filmTitleEn, versions: [], showings: [] };
    if (!hasVersion(film.versions, showing)) film.versions.push({ format, formatEn });
    film.showings.push(showing);
    films.set(filmId, film);
  }
  return [...films.values()].sort(
    (a, b) => b.showings.length - a.showings.length || (a.filmTitle < b.filmTitle ? -1 : 1),
  );
}

/** Films keep the place, and so the colour, that they had in an earlier fetch. */
export function extendFilmOrder(earlier: readonly string[], showings: readonly Showing[]): string[] {
  return [...new Set([...earlier, ...listFilms(showings).map(({ filmId }) => filmId)])];
}
