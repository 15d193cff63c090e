import type { Showing } from '@cinema/showtimes';
import { atom } from 'jotai';

import type { Plan, Tuning } from '@/lib/models';
import { sortByStart } from '@/utils/plans/spans';
import { findListed } from '@/utils/snapshots/findListed';

import { createSteadyAtom } from '../steady';
import { toastAtom } from '../toast';
import { planMakerAtom } from './searchDay';
import { tuningAtom } from './tuning';

const choiceAtom = atom<{ plan: Plan; rules: Tuning; pins: Tuning['pins'] } | null>(null);

// Pins also change from inside the plan, and when a Refresh moves or withdraws one.
const rulesAtom = createSteadyAtom((get): Tuning => ({ ...get(tuningAtom), pins: [] }));

/** The plan that was tapped, as it was then. It lasts until a rule changes or a showing outside it is pinned. */
export const chosenPlanAtom = atom(
  (get): Plan | null => {
    const choice = get(choiceAtom);
    if (choice?.rules !== get(rulesAtom)) return null;
    const known = [...choice.plan.showings, ...choice.pins];
    return get(tuningAtom).pins.every((pin) => findListed(pin, known)) ? choice.plan : null;
  },
  (get, set, plan: Plan | null) =>
    set(choiceAtom, plan && { plan, rules: get(rulesAtom), pins: get(tuningAtom).pins }),
);

/** The chosen plan is open in the side pane, so folding turns it into a screen. */
export const isInPaneAtom = atom(false);

/** Makes a plan of these showings the chosen one, with Undo. */
export const changePlanAtom = atom(null, (get, set, showings: readonly Showing[]) => {
  const [before, makePlan] = [get(choiceAtom), get(planMakerAtom)];
  if (!before || !makePlan) return;
  const plan = makePlan({ showings: sortByStart(showings) });
  set(chosenPlanAtom, plan);
  set(toastAtom, {
    key: showings.length < before.plan.showings.length ? 'changing.leftOut' : 'changing.replaced',
    onUndo: () => get(chosenPlanAtom) === plan && set(chosenPlanAtom, before.plan),
  });
});
