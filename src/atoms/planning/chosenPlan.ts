import { atom } from 'jotai';

import type { Plan, Tuning } from '@/lib/models';

import { snapshotAtom } from '../snapshots/currentDay';
import { tuningAtom } from './tuning';

const choiceAtom = atom<{ plan: Plan; tuning: Tuning } | null>(null);

/** The plan that was tapped, with its latest seats. It lasts until the tuning changes or a showing is withdrawn. */
export const chosenPlanAtom = atom(
  (get): Plan | null => {
    const choice = get(choiceAtom);
    if (choice?.tuning !== get(tuningAtom)) return null;
    const current = get(snapshotAtom)?.showings ?? [];
    const showings = choice.plan.showings.flatMap(
      ({ id, end }) => current.find((other) => other.id === id && other.end === end) ?? [],
    );
    return showings.length === choice.plan.showings.length ? { ...choice.plan, showings } : null;
  },
  (get, set, plan: Plan | null) => set(choiceAtom, plan && { plan, tuning: get(tuningAtom) }),
);
