import type { Tuning } from '@/lib/models';

import { givesPlans } from './query';
import { listLimits, type RuleLimit } from './rules';
import type { Change } from './rules/rule';
import type { SearchDay } from './searchDay';

const MAX_FIXES = 3;

type Step = Change & { limit: RuleLimit };
type Check = (steps: Step[]) => boolean;

/** What one tap changes, and the tuning that it leads to. */
export type Fix = { steps: Step[]; tuning: Tuning };

function findSingleSteps(ladders: Step[][], works: Check): Step[] {
  const found: Step[] = [];
  for (const ladder of ladders) {
    // Most ladders are not the cause, and their last step shows that in one search.
    const step = works(ladder.slice(-1)) && ladder.find((gentler) => works([gentler]));
    if (step && found.push(step) === MAX_FIXES) break;
  }
  return found;
}

/** Loosens everything, then takes back as much of each step as still gives plans, the last ladder first. */
function findCombinedSteps(ladders: Step[][], works: Check): Step[] {
  const chosen = ladders.map((ladder) => ladder.slice(-1));
  if (!works(chosen.flat())) return [];
  for (let index = ladders.length - 1; index >= 0; index--) {
    for (const steps of [[], ...ladders[index]!.map((step) => [step])]) {
      chosen[index] = steps;
      if (works(chosen.flat())) break;
    }
  }
  return chosen.flat();
}

/** Up to three single changes, or else one combination, each checked to give plans. */
export function findFixes(tuning: Tuning, day: SearchDay): Fix[] {
  const toFix = (steps: Step[]): Fix => ({
    steps,
    tuning: steps.reduce((changed, { apply }) => Object.assign(changed, apply(changed)), { ...tuning }),
  });
  const works: Check = (steps) => givesPlans(toFix(steps).tuning, day);

  // Where only the count hides the plans, the must-sees do all fit.
  const doMustSeesFit = tuning.countFilter !== 'all' && givesPlans({ ...tuning, countFilter: 'all' }, day);
  const ladders = listLimits(tuning, day)
    .filter(({ rule }) => rule !== 'onlyMustSees' || tuning.onlyMustSees || !doMustSeesFit)
    .filter(({ ladder }) => ladder.length > 0)
    .map((limit) => limit.ladder.map((change) => ({ ...change, limit })));

  const singles = findSingleSteps(ladders, works);
  if (singles.length > 0) return singles.map((step) => toFix([step]));
  const combined = findCombinedSteps(ladders, works);
  return combined.length > 0 ? [toFix(combined)] : [];
}
