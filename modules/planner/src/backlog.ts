import type { Draft } from './draft';

/** A draft, with the steps from `from` up to `to` still to try after it. */
type Branch = { draft: Draft; from: number; to: number; next: Branch | undefined };

/** The branches that the walk has set aside. Many share a rank, so only the ranks are kept in order. */
type Backlog = {
  /** By rank, as a linked list. */
  branches: Map<number, Branch>;

  /** A binary heap, in its first `rankCount` places. */
  ranks: number[];
  rankCount: number;
};

export function makeBacklog(): Backlog {
  return { branches: new Map(), ranks: [], rankCount: 0 };
}

export function setAside(backlog: Backlog, draft: Draft, from: number, to: number, rank: number): void {
  const first = backlog.branches.get(rank);
  if (first) {
    first.next = { draft, from, to, next: first.next };
    return;
  }

  backlog.branches.set(rank, { draft, from, to, next: undefined });
  const { ranks } = backlog;
  let place = backlog.rankCount++;
  while (place > 0) {
    const parent = (place - 1) >> 1;
    if (ranks[parent]! < rank) break;
    ranks[place] = ranks[parent]!;
    place = parent;
  }
  ranks[place] = rank;
}

export function takeBestRank(backlog: Backlog): number {
  const { ranks } = backlog;
  const best = ranks[0]!;
  const count = --backlog.rankCount;
  const last = ranks[count]!;
  let place = 0;
  for (let child = 1; child < count; child = 2 * place + 1) {
    if (ranks[child + 1]! < ranks[child]!) child++;
    const rank = ranks[child]!;
    if (rank >= last) break;
    ranks[place] = rank;
    place = child;
  }
  ranks[place] = last;
  return best;
}
