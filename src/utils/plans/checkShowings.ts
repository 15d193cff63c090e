import { getMinutesInto, type Showing } from '@cinema/showtimes';

import type { FetchSnapshot, Plan } from '@/lib/models';

import { findListed } from '../snapshots/findListed';
import { withoutSeats } from '../tuning/filmChoices';
import { sortByStart, toSpan } from './spans';

export type ShowingChange = 'gone' | 'soldOut' | 'newEnd' | 'moved';

/** What is known now of one showing of a plan. */
export type ShowingCheck = {
  state: 'unchecked' | 'begun' | 'unconfirmed' | 'checked';

  /** The newest record of it, with seats only where they are known. */
  latest: Showing;
  changes: ShowingChange[];

  /** The nearest showing of its film, when it is gone. */
  nearest?: Showing;
};

export function toUnchecked(showing: Showing): ShowingCheck {
  return { state: 'unchecked', latest: showing, changes: [] };
}

function listChanges(planned: Showing, listed: Showing): ShowingChange[] {
  const changes: ShowingChange[] = [];
  if (listed.soldOut && !planned.soldOut) changes.push('soldOut');
  if (listed.end !== planned.end) changes.push('newEnd');
  if (listed.id !== planned.id) changes.push('moved');
  return changes;
}

function findNearest(showing: Showing, listed: readonly Showing[], minute: number): Showing | undefined {
  const getDistance = (other: Showing): number => Math.abs(toSpan(other).start - toSpan(showing).start);
  const toCome = listed.filter((other) => other.filmId === showing.filmId && toSpan(other).start >= minute);
  const least = Math.min(...toCome.map(getDistance));
  return sortByStart(toCome).find((other) => getDistance(other) === least);
}

function checkShowing(showing: Showing, snapshot: FetchSnapshot | null, minute: number): ShowingCheck {
  const listed = snapshot && findListed(showing, snapshot.showings);

  // Chains drop a showing once it begins.
  if (toSpan(showing).start < minute) {
    return { state: 'begun', latest: withoutSeats(listed ?? showing), changes: [] };
  }
  if (!snapshot) return toUnchecked(showing);

  // A partial reply proves only what it holds: a twin in another hall may play beside the showing.
  const isInReply = listed?.id === showing.id && !snapshot.unconfirmedIds.includes(showing.id);
  if (snapshot.status === 'partial' && !isInReply) {
    return { state: 'unconfirmed', latest: withoutSeats(showing), changes: [] };
  }

  if (listed) return { state: 'checked', latest: listed, changes: listChanges(showing, listed) };
  const nearest = findNearest(showing, snapshot.showings, minute);
  return { state: 'checked', latest: withoutSeats(showing), changes: ['gone'], nearest };
}

/** Compares a plan with a snapshot that is no older than it. */
export function checkShowings(plan: Plan, snapshot: FetchSnapshot | null, now: number): ShowingCheck[] {
  const minute = getMinutesInto(plan.date, now);
  return plan.showings.map((showing) => checkShowing(showing, snapshot, minute));
}

export function isGone({ changes }: ShowingCheck): boolean {
  return changes.includes('gone');
}

export function isUnchanged({ state, changes }: ShowingCheck): boolean {
  return state === 'checked' && changes.length === 0;
}

export function countChanged(checks: readonly ShowingCheck[]): number {
  return checks.filter(({ changes }) => changes.length > 0).length;
}

/** A film that now ends later can run into the next. */
export function hasOverlap(checks: readonly ShowingCheck[]): boolean {
  const showings = checks.filter((check) => !isGone(check)).map(({ latest }) => latest);
  return showings.slice(1).some(({ start }, index) => start < showings[index]!.end);
}
