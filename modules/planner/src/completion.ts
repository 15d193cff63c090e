// Is this plan complete? It is when it has `maxFilms` films, or holds every film that can follow its last step.
import type { Steps } from './steps';

/** The films that a plan must hold to end short on a step. Nothing if they are too many for a short plan. */
export type FilmsToHold = readonly number[] | undefined;

export type Holding = { isFull: boolean; heldBits: number; untrackedCount: number };

export function listFilmsToHold({ steps, slots }: Steps, limit: number): FilmsToHold[] {
  function include(films: FilmsToHold, film: number): FilmsToHold {
    if (!films || films.includes(film)) return films;
    return films.length < limit ? films.concat(film) : undefined;
  }

  const byCount: FilmsToHold[] = [];
  let films: FilmsToHold = limit > 0 ? [] : undefined;
  for (let i = slots.length - 1; films; i--) {
    byCount[byCount.length] = films;
    films = i < 0 ? undefined : include(films, slots[i]!.film);
  }
  return steps.map(({ slot, followFrom, beforeMeal }) => {
    const count = slots.length - followFrom;
    if (count >= byCount.length) return undefined;
    let films = byCount[count];
    for (const index of beforeMeal) films = include(films, steps[index]!.slot.film);
    return films?.length === 0 ? films : include(films, slot.film);
  });
}

export function findFilmToAdd(films: readonly number[], isInPlan: Uint8Array): number | undefined {
  for (let i = 0; i < films.length; i++) if (!isInPlan[films[i]!]) return films[i];
  return undefined;
}

export function mayHoldAll(
  films: readonly number[],
  { heldBits, untrackedCount }: Holding,
  places: Uint8Array,
  untracked: number,
): boolean {
  for (let i = 0; i < films.length; i++) {
    const place = places[films[i]!]!;
    if (place === untracked ? --untrackedCount < 0 : !(heldBits & (1 << place))) return false;
  }
  return true;
}
