import type { PlanQuery } from '@cinema/planner';
import type { Showing } from '@cinema/showtimes';

import type { Tuning } from '@/lib/models';

import type { Wording } from '../../wording';
import type { SearchDay } from '../searchDay';

export type Phrase = (wording: Wording) => string;

/** One way to change the tuning, and how its button reads. */
export type Change = { label: Phrase; apply: (tuning: Tuning) => Partial<Tuning> };

/** One thing that a rule holds the plans to. */
export type Limit = {
  /** How it reads. Null where it is only a switch that is off. */
  label: Phrase | null;

  /** The ways to loosen it, gentlest first. */
  ladder: Change[];

  /** Gives it a removable chip under the toolbar, and a place in Home's summary. */
  clear?: Change['apply'];

  /** What Results has to say while it is in force. */
  notice?: Phrase;
};

export type Rule = {
  /** `query` is what the rules before it have asked for. */
  addToQuery: (tuning: Tuning, day: SearchDay, query: PlanQuery) => Partial<PlanQuery>;

  /** None while the rule is off. */
  listLimits: (tuning: Tuning, day: SearchDay) => Limit[];
};

export function createChange(label: Phrase, patch: Partial<Tuning>): Change {
  return { label, apply: () => patch };
}

/** A limit with a chip. Its ladder ends in its removal. */
export function createRemovable(label: Phrase, removal: Change, gentler: Change[] = []): Limit {
  return { label, ladder: [...gentler, removal], clear: removal.apply };
}

export function dropShowings(
  { showings }: SearchDay,
  { droppedShowingIds = [] }: PlanQuery,
  isDropped: (showing: Showing) => boolean,
): Partial<PlanQuery> {
  return { droppedShowingIds: [...droppedShowingIds, ...showings.filter(isDropped).map(({ id }) => id)] };
}
