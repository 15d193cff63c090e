import { atom } from 'jotai';

import { deleteCacheFiles, deleteSnapshotsBefore } from '@/storage/cacheFiles';
import { attempt } from '@/utils/attempt';

import { cinemaListsAtom, readCinemaLists } from './cinemaLists';
import { toastAtom } from './notices';
import { lastLoadAtom } from './snapshot';
import { writeOrReport } from './stored';

export const clearCacheAtom = atom(null, (_get, set) => {
  if (!writeOrReport(set, deleteCacheFiles)) return;
  set(lastLoadAtom, null);
  set(cinemaListsAtom, readCinemaLists());
  set(toastAtom, { key: 'settings.cacheCleared' });
});

// A file that will not go now goes at the next start.
export const pruneCacheAtom = atom(null, (_get, _set, openDate: string) => {
  attempt(() => deleteSnapshotsBefore(openDate));
});
