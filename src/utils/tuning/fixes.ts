import { applyChange, type Change, type Ladder } from './changes';
import type { Tuning } from './query';

const MAX_FIXES = 3;

/** What one tap changes, and the tuning that it leads to. */
export type Fix = { changes: Change[]; tuning: Tuning };

type Check = (changes: Change[]) => boolean;

function findSingleChanges(ladders: Ladder[], works: Check): Change[] {
  const found: Change[] = [];
  for (const ladder of ladders) {
    const step = ladder.find((change) => works([change]));
    if (step && found.push(step) === MAX_FIXES) break;
  }
  return found;
}

/** Loosens everything, then takes back as much of each change as still gives plans, the last ladder first. */
function findCombinedChanges(ladders: Ladder[], works: Check): Change[] {
  const chosen = ladders.map((ladder) => ladder.slice(-1));
  if (!works(chosen.flat())) return [];
  for (let index = ladders.length - 1; index >= 0; index--) {
    for (const step of [[], ...ladders[index]!.map((change) => [change])]) {
      chosen[index] = step;
      if (works(chosen.flat())) break;
    }
  }
  return chosen.flat();
}

/** Up to three single changes, or else one combination, each checked to give plans. */
export function findFixes(tuning: Tuning, ladders: Ladder[], givesPlans: (tuning: Tuning) => boolean): Fix[] {
  const toFix = (changes: Change[]): Fix => ({ changes, tuning: changes.reduce(applyChange, tuning) });
  const works: Check = (changes) => givesPlans(toFix(changes).tuning);

  const singles = findSingleChanges(ladders, works);
  if (singles.length > 0) return singles.map((change) => toFix([change]));
  const combined = findCombinedChanges(ladders, works);
  return combined.length > 0 ? [toFix(combined)] : [];
}
