import { type Cinema, REGIONS } from '@cinema/showtimes';

import { createScorer } from './createScorer';
import { toKeys } from './spelling';

// A twelve-key pad shows other letters on the way to the one that is meant: 강니 and 강낭 before 강남.
const UNSETTLED_ENDING = /...[\u1100-\u1175]$/;

/** `named` match by their own name, the best first; `others` only by their chain or region. */
type Matches = { named: Cinema[]; others: readonly Cinema[] };
type RegionGroup = { region: string; cinemas: Cinema[] };

function findMatches(cinemas: readonly Cinema[], words: string[]): Matches {
  const score = createScorer(words);
  const scored = cinemas.map((cinema, place) => ({ cinema, place, score: score(cinema) }));
  const named = scored
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || a.place - b.place);
  return {
    named: named.map(({ cinema }) => cinema),
    others: scored.filter(({ score }) => score === 0).map(({ cinema }) => cinema),
  };
}

/** Equal matches keep their order. An empty search names none, and leaves all as `others`. */
export function searchCinemas(cinemas: readonly Cinema[], text: string): Matches {
  const words = text.split(/\s+/).map(toKeys).filter(Boolean);
  if (words.length === 0) return { named: [], others: cinemas };

  const matches = findMatches(cinemas, words);
  const typed = words.join(' ');
  if (matches.named.length + matches.others.length > 0 || !UNSETTLED_ENDING.test(typed)) return matches;
  return findMatches(cinemas, typed.slice(0, -1).split(' '));
}

export function sortByName(cinemas: readonly Cinema[], getName: (cinema: Cinema) => string): Cinema[] {
  return cinemas
    .map((cinema) => ({ cinema, name: getName(cinema).toLowerCase() }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ cinema }) => cinema);
}

/** In the regions' display order, with unknown ones last. */
export function groupByRegion(cinemas: readonly Cinema[]): RegionGroup[] {
  const groups = new Map<string, Cinema[]>(REGIONS.map(({ ko }) => [ko, []]));
  for (const cinema of cinemas) {
    if (!groups.has(cinema.region)) groups.set(cinema.region, []);
    groups.get(cinema.region)!.push(cinema);
  }
  return [...groups].flatMap(([region, cinemas]) => (cinemas.length > 0 ? { region, cinemas } : []));
}
