import { atom, type Getter, type PrimitiveAtom } from 'jotai';
import { atomWithLazy, atomWithRefresh } from 'jotai/utils';
import memoize from 'lodash.memoize';

import type { CinemaDay, FetchSnapshot } from '@/lib/models';
import { type Failure, fetchShowings } from '@/services/backend';
import { readSnapshot, saveSnapshot, toSnapshotKey } from '@/storage/snapshotFiles';
import { attempt } from '@/utils/attempt';
import { createSnapshot } from '@/utils/snapshots/createSnapshot';
import { isFresh } from '@/utils/snapshots/isFresh';

import { openDateAtom } from '../clock';
import { followPinsAtom } from '../planning/pins';

export const UNOPENED: DayLoad = { snapshot: null, isOpened: false, isLoading: false, failure: null };

/** `snapshot` is the newest on the device, whether or not the day was opened since the app started. */
export type DayLoad = {
  snapshot: FetchSnapshot | null;
  isOpened: boolean;
  isLoading: boolean;
  failure: Failure | null;
};

/** An atom for each cinema-day. Writing forgets them all. */
export const dayLoadsAtom = atomWithRefresh(() =>
  memoize((key: string) => atomWithLazy((): DayLoad => ({ ...UNOPENED, snapshot: readSnapshot(key) }))),
);

export function getDayLoadAtom(get: Getter, { cinema, date }: CinemaDay): PrimitiveAtom<DayLoad> {
  return get(dayLoadsAtom)(toSnapshotKey(cinema.id, date));
}

// One write, so that no screen sees the new showings with the old pins.
const showSnapshotAtom = atom(null, (_get, set, loadAtom: PrimitiveAtom<DayLoad>, load: DayLoad) => {
  set(loadAtom, load);
  if (load.snapshot) set(followPinsAtom, load.snapshot);
});

/** The only way that showings are requested. Opening uses a fresh snapshot; refreshing always asks. */
export const loadCinemaDayAtom = atom(null, async (get, set, day: CinemaDay, reason: 'open' | 'refresh') => {
  const loadAtom = getDayLoadAtom(get, day);
  if (day.date < get(openDateAtom) || get(loadAtom).isLoading) return;

  const earlier = get(loadAtom).snapshot;
  const isLoading = reason === 'refresh' || !earlier || !isFresh(earlier, Date.now());
  const opened = { ...UNOPENED, snapshot: earlier, isOpened: true };
  set(loadAtom, { ...opened, isLoading });
  if (!isLoading) return;

  const { failure, reading } = await fetchShowings(day, earlier?.fetchedAt);
  if (!reading) return set(loadAtom, { ...opened, failure });

  const snapshot = createSnapshot(day, reading, earlier);
  set(showSnapshotAtom, loadAtom, { ...opened, snapshot, failure });

  // Nothing is lost without the file: the day is fetched again after a restart.
  attempt(() => saveSnapshot(snapshot));
});
