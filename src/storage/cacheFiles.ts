import { CHAINS } from '@cinema/showtimes';

import { getCinemaListFile } from './cinemaFiles';
import { deleteAllSnapshots } from './snapshotFiles';

export function deleteCacheFiles(): void {
  deleteAllSnapshots();
  for (const chain of CHAINS) getCinemaListFile(chain).delete();
}
