import type { z } from 'zod';

import { attempt } from '@/utils/attempt';

import { deleteFile, listFiles } from './disk';
import { type FileCopy, readCopy, setCopyAside, writeCopy } from './fileCopies';
import { reportProblem, type StorageTopic } from './problems';

const COPY_ENDING = /\.[ab]\.json$/;

export type JsonFile<T> = {
  /** Null when nothing readable is stored. Never throws. */
  read: () => T | null;

  /** Throws when the data was not stored; the old contents are then still whole. */
  save: (data: T) => void;
  delete: () => void;
};

/**
 * Nothing replaces a file atomically on a phone, so each file has two copies with a sequence number.
 * The older copy is always changed first: at every moment one of the two is whole and current.
 */
export function defineJsonFile<T>(name: string, topic: StorageTopic, schema: z.ZodType<T>): JsonFile<T> {
  // Only what people made is worth the space of a lasting second copy.
  const isMirrored = topic !== 'cache';

  function readOlderThenNewer(): [FileCopy<T>, FileCopy<T>] {
    const a = readCopy(`${name}.a.json`, schema);
    const b = readCopy(`${name}.b.json`, schema);
    return a.sequence <= b.sequence ? [a, b] : [b, a];
  }

  function setFaultsAside(copies: FileCopy<T>[]): void {
    const hasWholeCopy = copies.some(({ sequence }) => sequence > 0);
    for (const { name, fault } of copies) {
      if (!fault) continue;
      reportProblem({ topic, cause: fault === 'damaged' && hasWholeCopy ? 'restored' : fault });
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
        if (isMirrored && older.sequence < newer.sequence) writeCopy(older.name, newer.sequence, newer.data);
      });
      return newer.data ?? null;
    },
    save(data) {
      const [older, newer] = prepareChange();
      writeCopy(older.name, newer.sequence + 1, data);

      // The data is stored by now, and the next read mends a second copy that failed.
      attempt(() => (isMirrored ? writeCopy(newer.name, newer.sequence + 1, data) : deleteFile(newer.name)));
    },
    delete() {
      for (const copy of prepareChange()) deleteFile(copy.name);
    },
  };
}

/** The keys of the stored files named `<family>.<key>`. */
export function listFileKeys(family: string): string[] {
  const names: string[] = [];

  // A browser that blocks storage has no files, and the app still plans.
  attempt(() => names.push(...listFiles()));
  const keys = names
    .filter((name) => name.startsWith(`${family}.`) && COPY_ENDING.test(name))
    .map((name) => name.slice(family.length + 1).replace(COPY_ENDING, ''));
  return [...new Set(keys)];
}
