import { MINUTE_MS } from '@cinema/showtimes';
import { atom } from 'jotai';

import { FRESH_MINUTES } from '@/lib/limits';
import type { FetchSnapshot } from '@/lib/models';
import { type Failure, fetchShowings } from '@/services/backend';
import { readSnapshot, saveSnapshot, toSnapshotKey } from '@/storage/snapshotFiles';
import { extendFilmOrder } from '@/utils/snapshots/films';

import { nowAtom, openDateAtom } from '../clock';
import { cinemaAtom, dateAtom } from '../planning/plannerState';
import { writeOrReport } from '../stored';

type DayLoad = { key: string; snapshot: FetchSnapshot | null; isLoading: boolean; failure: Failure | null };

function isFresh({ fetchedAt }: FetchSnapshot, now: number): boolean {
  return Math.abs(now - Date.parse(fetchedAt)) < FRESH_MINUTES * MINUTE_MS;
}

export const lastLoadAtom = atom<DayLoad | null>(null);

const dayKeyAtom = atom((get) => toSnapshotKey(get(cinemaAtom)?.id ?? '', get(dateAtom)));

/** Null until the chosen cinema and date have been opened. */
export const dayLoadAtom = atom((get) =>
  get(lastLoadAtom)?.key === get(dayKeyAtom) ? get(lastLoadAtom) : null,
);

export const hasDayPassedAtom = atom((get) => get(dateAtom) < get(openDateAtom));
export const snapshotAtom = atom((get) =>
  get(hasDayPassedAtom) ? null : (get(dayLoadAtom)?.snapshot ?? null),
);

export const isStaleAtom = atom((get) => {
  const snapshot = get(snapshotAtom);
  return snapshot !== null && (get(dayLoadAtom)?.failure != null || !isFresh(snapshot, get(nowAtom)));
});

/** The only way that showings are requested. Opening uses a fresh snapshot; refreshing always asks. */
export const loadDayAtom = atom(null, async (get, set, reason: 'open' | 'refresh') => {
  const [cinema, date, key] = [get(cinemaAtom), get(dateAtom), get(dayKeyAtom)];
  if (!cinema || get(hasDayPassedAtom) || get(dayLoadAtom)?.isLoading) return;

  const earlier = get(dayLoadAtom)?.snapshot ?? readSnapshot(key);
  const isLoading = reason === 'refresh' || !earlier || !isFresh(earlier, Date.now());
  const load = { key, snapshot: earlier, isLoading, failure: null };
  set(lastLoadAtom, load);
  if (!isLoading) return;

  const fetched = await fetchShowings(cinema, date);

  // Another cinema or date was opened meanwhile.
  if (get(lastLoadAtom) !== load) return;
  if (fetched.failure !== null)
    return set(lastLoadAtom, { ...load, isLoading: false, failure: fetched.failure });

  const filmOrder = extendFilmOrder(earlier?.filmOrder ?? [], fetched.value.showings);
  const snapshot = { ...fetched.value, cinemaId: cinema.id, date, filmOrder };
  set(lastLoadAtom, { ...load, isLoading: false, snapshot });
  writeOrReport(set, () => saveSnapshot(snapshot));
});
