import type { Chain, Showing } from '@cinema/showtimes';
import isEqual from 'fast-deep-equal';

import type { Film, FilmChoices, FilmFilter, Version } from '@/lib/models';

import { findForFilm, hasVersion, listChosenVersions, withoutFilms, withoutSeats } from './filmChoices';

export type MarkMode = FilmFilter['mode'] | 'neutral';

function toChainFilm(chain: Chain, { filmId, filmTitle, filmTitleEn }: Film): Film & { chain: Chain } {
  return { chain, filmId, filmTitle, filmTitleEn };
}

/** What the choices say, whatever their order and whenever they were made. */
function listStatements({ marks, versions, pins }: FilmChoices): string[] {
  return [
    ...marks.map(({ filmId, mode }) => `${mode} ${filmId}`),
    ...versions.flatMap(({ filmId, chosen }) => chosen.map(({ format }) => `version ${filmId} ${format}`)),
    ...pins.map(({ id }) => `pin ${id}`),
  ];
}

export function dropsAChoice(before: FilmChoices, after: FilmChoices): boolean {
  const kept = new Set(listStatements(after));
  return listStatements(before).some((statement) => !kept.has(statement));
}

export function areSameChoices(a: FilmChoices, b: FilmChoices): boolean {
  return a.onlyMustSees === b.onlyMustSees && !dropsAChoice(a, b) && !dropsAChoice(b, a);
}

export function setMark(choices: FilmChoices, chain: Chain, film: Film, mode: MarkMode): FilmChoices {
  const updatedAt = new Date().toISOString();
  const added = mode === 'neutral' ? [] : [{ ...toChainFilm(chain, film), mode, updatedAt }];
  return { ...choices, marks: [...withoutFilms(choices.marks, [film]), ...added] };
}

export function toggleVersion(choices: FilmChoices, chain: Chain, film: Film, version: Version): FilmChoices {
  const earlier = listChosenVersions(choices, film);
  const chosen = hasVersion(earlier, version)
    ? earlier.filter(({ format }) => format !== version.format)
    : [...earlier, version];
  const added = chosen.length > 0 ? [{ ...toChainFilm(chain, film), chosen }] : [];
  return { ...choices, versions: [...withoutFilms(choices.versions, [film]), ...added] };
}

/** A new pin takes the place of its film's earlier one. */
export function togglePin(choices: FilmChoices, showing: Showing): FilmChoices {
  const added = findForFilm(choices.pins, showing)?.id === showing.id ? [] : [withoutSeats(showing)];
  return { ...choices, pins: [...withoutFilms(choices.pins, [showing]), ...added] };
}

/** Makes in `stored` only the changes from `before` to `after`, so that those of another browser tab stay. */
export function replayEdit<T>(
  stored: readonly T[],
  before: readonly T[],
  after: readonly T[],
  getKey: (item: T) => string,
): T[] {
  const lacks = (items: readonly T[]) => (item: T) => !items.some((other) => isEqual(other, item));
  const added = after.filter(lacks(before));
  const touched = new Set([...before.filter(lacks(after)), ...added].map(getKey));
  return [...stored.filter((item) => !touched.has(getKey(item))), ...added];
}
