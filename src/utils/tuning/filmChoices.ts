import type { Chain, Showing } from '@cinema/showtimes';

import type { Film, FilmChoices, FilmFilter, Pin, Version } from '@/lib/models';

export function toChainFilmKey({ chain, filmId }: Film & { chain: Chain }): string {
  return `${chain} ${filmId}`;
}

/** A film has one pin at a cinema on a date. */
export function toPinKey({ showing: { cinemaId, date, filmId } }: Pin): string {
  return `${cinemaId} ${date} ${filmId}`;
}

/** Seats are the snapshot's to tell, so a pin keeps none that could grow old. */
export function withoutSeats(showing: Showing): Showing {
  return { ...showing, seatsLeft: null, seatsTotal: null, soldOut: false };
}

export function findForFilm<T extends Film>(items: readonly T[], { filmId }: Film): T | undefined {
  return items.find((item) => item.filmId === filmId);
}

export function withoutFilms<T extends Film>(items: readonly T[], films: readonly Film[]): T[] {
  return items.filter((item) => !findForFilm(films, item));
}

export function listMarked({ marks }: FilmChoices, mode: FilmFilter['mode']): FilmFilter[] {
  return marks.filter((mark) => mark.mode === mode);
}

/** A pinned film counts as one. */
export function listMustSees(choices: FilmChoices): Film[] {
  return [...withoutFilms(listMarked(choices, 'must'), choices.pins), ...choices.pins];
}

/** None means any. */
export function listChosenVersions({ versions }: FilmChoices, film: Film): readonly Version[] {
  return findForFilm(versions, film)?.chosen ?? [];
}

export function hasVersion(versions: readonly Version[], { format }: Version): boolean {
  return versions.some((version) => version.format === format);
}
