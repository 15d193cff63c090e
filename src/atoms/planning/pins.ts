import type { Showing } from '@cinema/showtimes';
import { atom } from 'jotai';

import type { CinemaDay, FetchSnapshot, Pin } from '@/lib/models';
import { pinsFile } from '@/storage/tuningFiles';
import { sortByStart } from '@/utils/plans/spans';
import { replayEdit } from '@/utils/tuning/choiceEdits';
import { toPinKey, withoutSeats } from '@/utils/tuning/filmChoices';
import { followPin } from '@/utils/tuning/followPin';

import { createCollectionAtom } from '../stored';
import { currentDayAtom } from './plannerState';

const allPinsAtom = createCollectionAtom(pinsFile);

function listShowings(pins: Pin[], day: CinemaDay | null, isWithdrawn: boolean): Showing[] {
  const showings = pins.filter((pin) => pin.isWithdrawn === isWithdrawn).map(({ showing }) => showing);
  return sortByStart(
    showings.filter(({ cinemaId, date }) => cinemaId === day?.cinema.id && date === day.date),
  );
}

function toPins(showings: readonly Showing[]): Pin[] {
  return showings.map((showing) => ({ showing: withoutSeats(showing), isWithdrawn: false }));
}

/** The pinned showings of the current cinema and date, by their start. */
export const pinsAtom = atom((get) => listShowings(get(allPinsAtom), get(currentDayAtom), false));

/** Replaces the pins `before` with those `after`, of whichever day. Returns whether that was stored. */
export const editPinsAtom = atom(null, (_get, set, before: readonly Showing[], after: readonly Showing[]) =>
  set(allPinsAtom, (stored) => replayEdit(stored, toPins(before), toPins(after), toPinKey)),
);

/** Showings of the current day that left the timetable while pinned. Writing says that the person has seen them. */
export const withdrawnPinsAtom = atom(
  (get) => listShowings(get(allPinsAtom), get(currentDayAtom), true),
  (get, set) => {
    const seenIds: string[] = get(withdrawnPinsAtom).map(({ id }) => id);
    set(allPinsAtom, (pins) => pins.filter(({ showing }) => !seenIds.includes(showing.id)));
  },
);

export const followPinsAtom = atom(null, (_get, set, snapshot: FetchSnapshot) => {
  set(allPinsAtom, (pins) => pins.map((pin) => followPin(pin, snapshot, Date.now())));
});

export const prunePinsAtom = atom(null, (_get, set, openDate: string) => {
  set(allPinsAtom, (pins) => pins.filter(({ showing }) => showing.date >= openDate));
});
