import { type Chain, DAY_MINUTES, MINUTE_MS } from '@cinema/showtimes';

import { ChainFailure } from '../errors';
import type { Page } from './pages';

const REST_MS = MINUTE_MS;
const LONGEST_REST_MS = DAY_MINUTES * MINUTE_MS;

type Details = ChainFailure['details'];

export type Rests = {
  isResting: (page: Page) => boolean;
  throwIfResting: (page: Page) => void;
  noteSuccess: (page: Page) => void;

  /** Starts the rests that a failure calls for, and returns when the page may be read again, if not at once. */
  noteFailure: (page: Page, details?: Details) => number | undefined;
};

/** When a chain, one of its branches or a single page is left alone. */
export function createRests(chain: Chain, now: () => number): Rests {
  let chainRestsUntil = 0;
  let forbiddenUntil = 0;

  // A branch stays here until it answers again.
  const branchRestsUntil = new Map<string, number>();

  // The branches that began to fail after the chain's last good answer. Those broken before say nothing of it.
  const newlyFailing = new Set<string>();

  function getEnd({ branchCode, restsUntil }: Page): number {
    return Math.max(chainRestsUntil, branchRestsUntil.get(branchCode) ?? 0, restsUntil);
  }

  function isResting(page: Page): boolean {
    return now() < getEnd(page);
  }

  return {
    isResting,

    throwIfResting(page) {
      if (!isResting(page)) return;
      const retryAt = getEnd(page);
      const reason = now() < forbiddenUntil ? 'forbidden' : undefined;
      const problem = `${reason ? 'refused' : 'could not answer'} a recent request`;
      const seconds = Math.ceil((retryAt - now()) / 1000);
      throw new ChainFailure(chain, `${problem}; try again in ${seconds} s`, {
        status: 503,
        retryAt,
        reason,
      });
    },

    noteSuccess(page) {
      page.hasFailed = false;
      newlyFailing.clear();
      if (!isResting(page)) branchRestsUntil.delete(page.branchCode);
    },

    noteFailure(page, { scope, reason, retryAt = now() + REST_MS } = {}) {
      const { branchCode } = page;
      const until = Math.min(retryAt, now() + LONGEST_REST_MS);

      // One fault may be a hiccup, so a retry asks again. A page that keeps failing must not take every turn.
      if (page.hasFailed) page.restsUntil = until;

      if (scope === 'branch' || scope === 'connection') {
        const before = branchRestsUntil.get(branchCode);
        if (before === undefined && !page.hasFailed) newlyFailing.add(branchCode);
        branchRestsUntil.set(branchCode, Math.max(before ?? 0, scope === 'branch' ? until : 0));
      }
      if (scope === 'chain' || (scope && newlyFailing.size > 1)) {
        chainRestsUntil = Math.max(chainRestsUntil, until);
      }
      if (reason) forbiddenUntil = chainRestsUntil;
      page.hasFailed = true;
      return isResting(page) ? getEnd(page) : undefined;
    },
  };
}
