import { addDays, getSeoulDate } from '@cinema/showtimes';
import { atom } from 'jotai';

import { STRIP_DAYS } from '@/lib/limits';
import { type CinemaDay, DEFAULT_STATE, type PlannerState } from '@/lib/models';
import { plannerStateFile } from '@/storage/tuningFiles';

import { todayAtom } from '../clock';
import { createPreferenceAtom } from '../stored';

const storedStateAtom = createPreferenceAtom<PlannerState>(plannerStateFile, () => ({
  ...DEFAULT_STATE,
  date: getSeoulDate(Date.now()),
}));

export const plannerStateAtom = atom(
  (get) => get(storedStateAtom),
  (get, set, patch: Partial<PlannerState>) => set(storedStateAtom, { ...get(storedStateAtom), ...patch }),
);

export const cinemaAtom = atom((get) => get(plannerStateAtom).cinema);
export const dateAtom = atom((get) => get(plannerStateAtom).date);

/** Null until a cinema is chosen. */
export const currentDayAtom = atom((get): CinemaDay | null => {
  const cinema = get(cinemaAtom);
  return cinema && { cinema, date: get(dateAtom) };
});

export const stripDatesAtom = atom((get) =>
  Array.from({ length: STRIP_DAYS }, (_, days) => addDays(get(todayAtom), days)),
);

/** Home's date. The stored one stays until Plan is pressed, so results that are open at midnight stay too. */
export const stripDateAtom = atom((get) =>
  get(stripDatesAtom).includes(get(dateAtom)) ? get(dateAtom) : get(todayAtom),
);
