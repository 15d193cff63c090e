// A plan's rank is its sort's keys packed into one integer, lower first. With `maxFilms` 4, take this plan:
//
//   A 600–700, B 715–800, C 810–900        one film missing, 15 + 10 minutes waited
//
//   mostFilms        1 × 32768 + 25 × 8          =     32,968
//   leastWait                    25 × 8 + 1 × 1  =        201
//   earliestStart  600 × 32768 + 25 × 8 + 1 × 1  = 19,661,001
//   earliestEnd    900 × 32768 + 25 × 8 + 1 × 1  = 29,491,401
//
// A wait is one showing's start less another's end, so each showing can pay its own share of the rank, its
// cost, without knowing its neighbours. Under `earliestEnd`:
//
//   A, first                  − 700 × 8          =     −5,600
//   B                 715 × 8 − 800 × 8          =       −680
//   C, last           810 × 8 + 900 × 32768 + 1  = 29,497,681, which makes 29,491,401 again.
import type { Sort } from './types';

// Each weight exceeds all that the weights below it can add up to: a plan is fewer than 8 films short of the
// maximum, and waits fewer than 4096 minutes.
const LAST_KEY = 1;
export const PER_MINUTE_WAITED = 8;
const FIRST_KEY = PER_MINUTE_WAITED * 4096;

export type RankWeights = { perMissingFilm: number; perFirstStart: number; perLastEnd: number };

export const RANK_WEIGHTS: Record<Sort, RankWeights> = {
  mostFilms: { perMissingFilm: FIRST_KEY, perFirstStart: 0, perLastEnd: 0 },
  leastWait: { perMissingFilm: LAST_KEY, perFirstStart: 0, perLastEnd: 0 },
  earliestStart: { perMissingFilm: LAST_KEY, perFirstStart: FIRST_KEY, perLastEnd: 0 },
  earliestEnd: { perMissingFilm: LAST_KEY, perFirstStart: 0, perLastEnd: FIRST_KEY },
};
