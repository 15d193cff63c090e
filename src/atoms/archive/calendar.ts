import { atom } from 'jotai';

import type { Plan } from '@/lib/models';
import { addToCalendar } from '@/services/calendar';
import { calendarEntriesFile } from '@/storage/calendarFiles';
import { toPlanKey } from '@/utils/plans/planKey';
import { type CalendarResult, createFilmEvents } from '@/utils/sharing/calendarEvents';
import type { Wording } from '@/utils/wording';

import { createCollectionAtom } from '../stored';
import { toastAtom } from '../toast';

/** What has to be explained after an attempt. */
export type CalendarProblem = 'duplicate' | Exclude<CalendarResult['outcome'], 'added' | 'downloaded'>;

type Request = { plan: Plan; wording: Wording; isRepeatConfirmed: boolean };

const entriesAtom = createCollectionAtom(calendarEntriesFile);
const isAddingAtom = atom(false);

export const addPlanToCalendarAtom = atom(
  null,
  async (get, set, { plan, wording, isRepeatConfirmed }: Request): Promise<CalendarProblem | null> => {
    // The second tap of a double tap.
    if (get(isAddingAtom)) return null;
    const planKey = toPlanKey(plan);
    if (!isRepeatConfirmed && get(entriesAtom).some((entry) => entry.planKey === planKey)) return 'duplicate';

    set(isAddingAtom, true);
    const { outcome, eventIds } = await addToCalendar(createFilmEvents(plan, wording)).finally(() =>
      set(isAddingAtom, false),
    );
    const isDone = outcome === 'added' || outcome === 'downloaded';
    if (isDone) set(toastAtom, { key: `calendar.${outcome}` });
    if (eventIds.length > 0) set(entriesAtom, (entries) => [...entries, { planKey, eventIds }]);
    return isDone ? null : outcome;
  },
);
