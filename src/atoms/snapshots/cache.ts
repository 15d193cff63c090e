import { atom } from 'jotai';

import { deleteCacheFiles } from '@/storage/files/cacheRoom';
import { deleteSnapshotsBefore } from '@/storage/snapshotFiles';
import { attempt } from '@/utils/attempt';

import { cinemaListsAtom, readCinemaLists } from '../cinemas/cinemaLists';
import { writeOrReport } from '../stored';
import { toastAtom } from '../toast';
import { dayLoadsAtom } from './dayLoads';

export const clearCacheAtom = atom(null, (_get, set) => {
  if (!writeOrReport(set, deleteCacheFiles)) return;
  set(dayLoadsAtom);
  set(cinemaListsAtom, readCinemaLists());
  set(toastAtom, { key: 'settings.cacheCleared' });
});

// A file that will not go now goes at the next start.
export const pruneCacheAtom = atom(null, (_get, _set, openDate: string) => {
  attempt(() => deleteSnapshotsBefore(openDate));
});
