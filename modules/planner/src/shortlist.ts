import type { Slot } from './slots';
import type { Combination } from './types';

export type Trail = { slot: Slot; before: Trail | null };
type Found = Trail & { nextTie: Found | null };
type Tie = { rank: number; count: number; first: Found; last: Found; better: Tie | null };

export type Shortlist = { room: number; cutoff: number; ties: Map<number, Tie>; worst: Tie | null };

export function makeShortlist(room: number): Shortlist {
  return { room, cutoff: Infinity, ties: new Map(), worst: null };
}

export function offer(list: Shortlist, slot: Slot, before: Trail | null, rank: number): void {
  const found = { slot, before, nextTie: null };
  const tie = list.ties.get(rank);
  if (tie) {
    tie.last = tie.last.nextTie = found;
    tie.count++;
  } else {
    let worse = null;
    let better = list.worst;
    while (better && better.rank > rank) {
      worse = better;
      better = better.better;
    }
    const added = { rank, count: 1, first: found, last: found, better };
    if (worse) worse.better = added;
    else list.worst = added;
    list.ties.set(rank, added);
  }
  if (--list.room > 0) return;
  const worst = list.worst!;
  if (worst.count + list.room <= 0) {
    list.room += worst.count;
    list.worst = worst.better;
  }
  list.cutoff = list.worst!.rank;
}

const BLANKS = Array.from({ length: 8 }, (_, length) => new Array<string>(length).fill(''));

export function drain(list: Shortlist, plans: Combination[], count: number): number {
  const ties = [];
  for (let tie = list.worst; tie; tie = tie.better) ties[ties.length] = tie;
  const wanted = plans.length;
  for (let i = ties.length - 1; i >= 0; i--) {
    for (let found: Found | null = ties[i]!.first; found && count < wanted; found = found.nextTie) {
      let filmCount = 1;
      for (let trail = found.before; trail; trail = trail.before) filmCount++;
      const showingIds = BLANKS[filmCount]!.concat();
      let { slot } = found;
      const lastEnd = slot.showing.end;
      let totalWaitMin = 0;
      let at = filmCount - 1;
      showingIds[at] = slot.showing.id;
      for (let trail = found.before; trail; trail = trail.before) {
        totalWaitMin += slot.start - (slot = trail.slot).end;
        showingIds[--at] = slot.showing.id;
      }
      plans[count++] = { showingIds, filmCount, totalWaitMin, firstStart: slot.showing.start, lastEnd };
    }
  }
  return count;
}
