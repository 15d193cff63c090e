import { attempt } from '@/utils/attempt';

import { setCopyAside } from './asideCopies';
import { deleteFile } from './disk';
import { type FileCopy, readCopy, writeCopy } from './fileCopies';
import { type FileFormat, getVersion } from './fileFormat';
import { isCacheFile } from './isCacheFile';
import type { JsonFile } from './jsonFile';
import { reportProblem } from './problems';

/**
 * Nothing replaces a file atomically on a phone, so each file has two copies with a sequence number.
 * The older copy is always changed first: at every moment one of the two is whole and current.
 */
export function defineCopyPair<T>(name: string, format: FileFormat<T>): JsonFile<T> {
  const version = getVersion(format);

  // Only what people made is worth the space of a lasting second copy.
  const isMirrored = !isCacheFile(name);

  function readOlderThenNewer(): [FileCopy<T>, FileCopy<T>] {
    const a = readCopy(`${name}.a.json`, format);
    const b = readCopy(`${name}.b.json`, format);
    return a.sequence <= b.sequence ? [a, b] : [b, a];
  }

  function setFaultsAside(copies: FileCopy<T>[]): void {
    const hasWholeCopy = copies.some(({ sequence }) => sequence > 0);
    for (const { name, fault } of copies) {
      if (!fault) continue;
      reportProblem({ topic: format.topic, cause: fault === 'damaged' && hasWholeCopy ? 'restored' : fault });
      setCopyAside(name);
    }
  }

  function prepareChange(): [FileCopy<T>, FileCopy<T>] {
    const copies = readOlderThenNewer();
    setFaultsAside(copies);
    return copies;
  }

  return {
    read() {
      const [older, newer] = readOlderThenNewer();
      attempt(() => {
        setFaultsAside([older, newer]);
        if (isMirrored && older.sequence < newer.sequence)
          writeCopy(older.name, version, newer.sequence, newer.data);
      });
      return newer.data ?? null;
    },
    save(data) {
      const [older, newer] = prepareChange();
      writeCopy(older.name, version, newer.sequence + 1, data);

      // The data is stored by now, and the next read mends a second copy that failed.
      attempt(() =>
        isMirrored ? writeCopy(newer.name, version, newer.sequence + 1, data) : deleteFile(newer.name),
      );
    },
    delete() {
      for (const copy of prepareChange()) deleteFile(copy.name);
    },
  };
}
