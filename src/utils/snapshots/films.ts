import type { Showing } from '@cinema/showtimes';

import type { Film } from '@/lib/models';

export type FilmOfDay = Film & { formats: string[]; showingCount: number };

/** Most showings first. */
export function listFilms(showings: readonly Showing[]): FilmOfDay[] {
  const films = new Map<string, FilmOfDay>();
  for (const { filmId, filmTitle, filmTitleEn, format } of showings) {
    const film = films.get(filmId) ?? { filmId, filmTitle, filmTitleEn, formats: [], showingCount: 0 };
    if (!film.formats.includes(format)) film.formats.push(format);
    film.showingCount++;
    films.set(filmId, film);
  }
  return [...films.values()].sort(
    (a, b) => b.showingCount - a.showingCount || (a.filmTitle < b.filmTitle ? -1 : 1),
  );
}

/** Films keep the place, and so the colour, that they had in an earlier fetch. */
export function extendFilmOrder(earlier: readonly string[], showings: readonly Showing[]): string[] {
  return [...new Set([...earlier, ...listFilms(showings).map(({ filmId }) => filmId)])];
}
