import { MINUTE_MS } from '@cinema/showtimes';
import PQueue from 'p-queue';

import { type Page, rankPage } from './pages';

// At a request a second, a caller who waited behind more would have little of the deadline left.
export const MAX_WAITING = 6;

// A caller who could have a copy waits only in a line this short.
const SHORT_LINE = 2;

// When the app calls a copy stale.
const STALE_MS = 10 * MINUTE_MS;

// A stale page that ranks below this share of the best keeps its place, or rare days would starve popular ones.
const LEAST_RANK_SHARE = 1 / 3;

/** `line` has callers waiting, in order of arrival; `later` is read for those still to come, by rank. */
type Lane = { line: Set<Page>; later: Set<Page> };

export type ReadQueue = {
  /** Calls `start` when it is the page's turn. */
  add: (page: Page, start: () => void) => void;
  has: (page: Page) => boolean;

  /** Whether a caller should wait for the page's read. If so, the read moves ahead. */
  admitCaller: (page: Page) => boolean;

  /** Starts these pages without a turn, so they must send nothing. */
  release: (isReleased: (page: Page) => boolean) => void;
  clear: () => void;
};

/** Gives out a chain's turns, each to the page that needs it most at that moment. */
export function createReadQueue(requestsPerSecond: number, now: () => number): ReadQueue {
  const turns = new PQueue(
    requestsPerSecond === Infinity
      ? {}
      : { intervalCap: 1, interval: 1000 / requestsPerSecond, strict: true },
  );
  const starts = new Map<Page, () => void>();
  const withoutCopy: Lane = { line: new Set(), later: new Set() };
  const withCopy: Lane = { line: new Set(), later: new Set() };
  let bestRank = 0;

  function start(page: Page): void {
    const startRead = starts.get(page);
    for (const pages of [starts, withoutCopy.line, withoutCopy.later, withCopy.line, withCopy.later])
      pages.delete(page);
    startRead?.();
  }

  function findNext({ line, later }: Lane): { page: Page | undefined; topRank: number } {
    const pages = [...later];
    const ranks = pages.map((page) => rankPage(page, now()));
    const topRank = Math.max(0, ...ranks);
    const [first] = line;
    return { page: first ?? pages[ranks.indexOf(topRank)], topRank };
  }

  function takeTurn(): void {
    const refresh = findNext(withCopy);
    const page = findNext(withoutCopy).page ?? refresh.page;
    bestRank = refresh.topRank;
    if (page) start(page);
    awaitTurn();
  }

  function awaitTurn(): void {
    if (starts.size > 0 && turns.size === 0) void turns.add(takeTurn);
  }

  function moveIntoLine(page: Page, { line, later }: Lane, hasRoom: boolean): boolean {
    if (hasRoom && later.delete(page)) line.add(page);
    return !later.has(page);
  }

  return {
    add(page, startRead) {
      starts.set(page, startRead);
      (page.copy ? withCopy : withoutCopy).later.add(page);
      awaitTurn();
    },
    has: (page) => starts.has(page),

    admitCaller(page) {
      if (!page.copy) return moveIntoLine(page, withoutCopy, withoutCopy.line.size < MAX_WAITING);
      const isDue = now() - page.readAt >= STALE_MS && rankPage(page, now()) >= bestRank * LEAST_RANK_SHARE;
      const isWorthWaiting = isDue || starts.size <= SHORT_LINE;
      const readsAhead = starts.size - withCopy.later.size;
      return isWorthWaiting && moveIntoLine(page, withCopy, readsAhead < SHORT_LINE);
    },
    release: (isReleased) => [...starts.keys()].filter(isReleased).forEach(start),
    clear: () => turns.clear(),
  };
}
