import { attempt } from '@/utils/attempt';

import { deleteFile, listFiles } from './disk';
import { isCacheFile } from './isCacheFile';

export function deleteCacheFiles(): void {
  listFiles().filter(isCacheFile).forEach(deleteFile);
}

/** Runs a write to `name`. While it fails, the cache gives way: the furthest dates first, then the cinema lists. */
export function writeWithRoom(name: string, write: () => void): void {
  if (isCacheFile(name)) return write();
  if (attempt(write)) return;

  for (const cached of listFiles().filter(isCacheFile).sort().reverse()) {
    deleteFile(cached);
    if (attempt(write)) return;
  }
  throw new Error(`${name} could not be written, even with the cache emptied.`);
}
