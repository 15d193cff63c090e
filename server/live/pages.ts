// A page is one thing that a chain can be asked for: its list of cinemas, or one branch's day.

import { getOpenBusinessDate, MINUTE_MS } from '@cinema/showtimes';
import { LRUCache } from 'lru-cache';

import type { PackedReply } from '../packedReply';

// For each chain. Every date of 190 branches, with 150 showings each, takes about 14 MB.
export const MAX_KEPT_BYTES = 16_000_000;

const DEMAND_HALF_LIFE_MS = 30 * MINUTE_MS;

export type Page = {
  /** Empty for the list of cinemas. */
  branchCode: string;

  /** The last reply that had anything to give, and when it was read. */
  copy?: PackedReply;
  readAt: number;

  /** The last reply that was read whole. */
  goodCopy?: PackedReply;

  /** A count of its callers up to `askedAt`, in which the earlier ones fade. */
  demand: number;
  askedAt: number;
  hasFailed: boolean;
  restsUntil: number;
};

export type DayPages = {
  /** Starts an empty page for a day that has none. */
  open: (branchCode: string, date: string) => Page;

  /** Counts the copies that a page has gained. The days least recently asked for make room. */
  weigh: (page: Page, date: string) => void;
};

export function createPage(branchCode: string): Page {
  return { branchCode, readAt: 0, demand: 0, askedAt: 0, hasFailed: false, restsUntil: 0 };
}

function getDemand({ demand, askedAt }: Page, now: number): number {
  return demand / 2 ** ((now - askedAt) / DEMAND_HALF_LIFE_MS);
}

export function countCaller(page: Page, now: number): void {
  page.demand = getDemand(page, now) + 1;
  page.askedAt = now;
}

/** Reading each page in proportion to the root of its demand gives callers the lowest mean age. */
export function rankPage(page: Page, now: number): number {
  return Math.sqrt(getDemand(page, now)) * (now - page.readAt);
}

/** Keeps each day until its date has passed. */
export function createDayPages(now: () => number): DayPages {
  const days = new LRUCache<string, { page: Page; date: string }>({
    maxSize: MAX_KEPT_BYTES,
    sizeCalculation: ({ page }) =>
      [...new Set([page.copy, page.goodCopy])].reduce((bytes, copy) => bytes + (copy?.gzip.length ?? 0), 1),
  });
  let sweptAt = 0;

  function dropPastDays(): void {
    sweptAt = now();
    const firstDate = getOpenBusinessDate(sweptAt);
    for (const [key, { date }] of [...days]) if (date < firstDate) days.delete(key);
  }

  function weigh(page: Page, date: string): Page {
    days.set(page.branchCode + date, { page, date });
    return page;
  }

  return {
    weigh,
    open(branchCode, date) {
      if (now() - sweptAt >= MINUTE_MS) dropPastDays();
      return days.get(branchCode + date)?.page ?? weigh(createPage(branchCode), date);
    },
  };
}
