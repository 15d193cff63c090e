import type { Sort } from './types';

// A plan's rank is one integer, lower first. Each weight exceeds all that the weights below it can add up to:
// a plan is fewer than 8 films short of the maximum, and waits fewer than 4096 minutes.
const TIE_BREAK = 1;
export const PER_MINUTE_WAITED = 8;
const FIRST_KEY = PER_MINUTE_WAITED * 4096;

type RankWeights = { perMissingFilm: number; perStartMinute: number; perEndMinute: number };

export const RANK_WEIGHTS: Record<Sort, RankWeights> = {
  mostFilms: { perMissingFilm: FIRST_KEY, perStartMinute: 0, perEndMinute: 0 },
  leastWait: { perMissingFilm: TIE_BREAK, perStartMinute: 0, perEndMinute: 0 },
  earliestStart: { perMissingFilm: TIE_BREAK, perStartMinute: FIRST_KEY, perEndMinute: 0 },
  earliestEnd: { perMissingFilm: TIE_BREAK, perStartMinute: 0, perEndMinute: FIRST_KEY },
};

/** The total wait, in minutes, of a plan of this rank under any sort. */
export function getWait(rank: number): number {
  return ((rank % FIRST_KEY) / PER_MINUTE_WAITED) | 0;
}
