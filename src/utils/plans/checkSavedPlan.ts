import type { Showing } from '@cinema/showtimes';

import type { FetchSnapshot, SavedPlan } from '@/lib/models';

import { isRecent } from '../snapshots/isFresh';
import { checkShowings, isGone, type ShowingCheck } from './checkShowings';

/** `checkedAt` is when the chain was read; null while the device knows no more than the plan does. */
export type PlanCheck = { checks: ShowingCheck[]; checkedAt: string | null; isRecent: boolean };

type Verdict = 'allBegun' | 'unchecked' | 'unconfirmed' | 'same' | 'wasSame';

/** The snapshot that a plan was saved from vouches for it only while it is fresh, and an older one never. */
function canCheck(snapshot: FetchSnapshot, { seatsReadAt, savedAt }: SavedPlan, now: number): boolean {
  const lead = Date.parse(snapshot.fetchedAt) - Date.parse(seatsReadAt ?? savedAt);
  return lead > 0 || (lead === 0 && isRecent(snapshot, now));
}

export function checkSavedPlan(plan: SavedPlan, newest: FetchSnapshot | null, now: number): PlanCheck {
  const snapshot = newest && canCheck(newest, plan, now) ? newest : null;
  return {
    checks: checkShowings(plan, snapshot, now),
    checkedAt: snapshot?.fetchedAt ?? null,
    isRecent: snapshot !== null && isRecent(snapshot, now),
  };
}

/** What can be said of a plan in which no change was found. */
export function findVerdict(check: PlanCheck): Verdict {
  const states = check.checks.map(({ state }) => state);
  if (states.every((state) => state === 'begun')) return 'allBegun';
  if (states.includes('unchecked')) return 'unchecked';
  if (states.includes('unconfirmed')) return 'unconfirmed';
  return check.isRecent ? 'same' : 'wasSame';
}

/** What Replan pins: no showing that is gone, and a sold-out one only for someone with its ticket. */
export function listKept(checks: readonly ShowingCheck[], ticketFilmIds: readonly string[]): Showing[] {
  return checks
    .filter((check) => !isGone(check))
    .map(({ latest }) => latest)
    .filter(({ soldOut, filmId }) => !soldOut || ticketFilmIds.includes(filmId));
}
