import type { Showing } from '@cinema/showtimes';
import { atom } from 'jotai';

import type { Plan } from '@/lib/models';
import { addToCalendar } from '@/services/calendar';
import { calendarEntriesFile } from '@/storage/calendarFiles';
import { holdsShowing, joinShowingIds } from '@/utils/plans/planKey';
import { type CalendarResult, createFilmEvents } from '@/utils/sharing/calendarEvents';
import { createFileName } from '@/utils/sharing/fileName';
import type { Wording } from '@/utils/wording';

import { createCollectionAtom } from '../stored';
import { toastAtom } from '../toast';

/** What has to be explained after an attempt. */
export type CalendarProblem =
  | { kind: 'duplicate'; showings: Showing[] }
  | { kind: Exclude<CalendarResult['outcome'], 'added' | 'downloaded'> };

/** What to do about showings that were added before, with this plan or another. */
export type Repeats = 'ask' | 'skip' | 'add';

type Request = { plan: Plan; wording: Wording; repeats: Repeats };

const entriesAtom = createCollectionAtom(calendarEntriesFile);
const isAddingAtom = atom(false);

export const addPlanToCalendarAtom = atom(
  null,
  async (get, set, { plan, wording, repeats }: Request): Promise<CalendarProblem | null> => {
    // A tap while the last one is still being added.
    if (get(isAddingAtom)) return null;
    const wasAdded = (id: string): boolean =>
      get(entriesAtom).some(({ planKey }) => holdsShowing(planKey, id));
    const repeated = plan.showings.filter(({ id }) => wasAdded(id));
    if (repeats === 'ask' && repeated.length > 0) return { kind: 'duplicate', showings: repeated };

    const events = createFilmEvents(plan, wording).filter(
      ({ showingId }) => repeats === 'add' || !wasAdded(showingId),
    );
    set(isAddingAtom, true);
    const { outcome, added, calendarName } = await addToCalendar(
      events,
      createFileName(plan, wording),
    ).finally(() => set(isAddingAtom, false));

    const isDone = outcome === 'added' || outcome === 'downloaded';
    if (calendarName) set(toastAtom, { key: 'calendar.addedTo', values: { calendar: calendarName } });
    else if (isDone) set(toastAtom, { key: `calendar.${outcome}` });
    if (added.length > 0) {
      const planKey = joinShowingIds(added.map(({ showingId }) => showingId));
      set(entriesAtom, (entries) => [...entries, { planKey, eventIds: added.map(({ eventId }) => eventId) }]);
    }
    return isDone ? null : { kind: outcome };
  },
);
