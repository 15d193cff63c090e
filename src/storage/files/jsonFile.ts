import { attempt } from '@/utils/attempt';

import { listAsideCopies } from './asideCopies';
import { defineCopyPair } from './copyPair';
import { deleteFile, listFiles } from './disk';
import { type FileCopy, readCopy } from './fileCopies';
import type { FileFormat } from './fileFormat';

const COPY_ENDING = /\.[ab]\.json$/;

export type JsonFile<T> = {
  /** Null when nothing readable is stored. Never throws. */
  read: () => T | null;

  /** Throws when the data was not stored; the old contents are then still whole. */
  save: (data: T) => void;
  delete: () => void;
};

/** A stored value. Reading it brings back what an older release of the app had to set aside. */
export function defineJsonFile<T>(name: string, format: FileFormat<T>): JsonFile<T> {
  const { join = (_returned, since) => since } = format;
  const pair = defineCopyPair(name, format);

  /** The set-aside copies that can be read now, the most often saved first. */
  function readReturned(): FileCopy<T>[] {
    return listAsideCopies()
      .filter(({ file }) => file === name)
      .map((aside) => readCopy(aside.name, format))
      .filter(({ sequence }) => sequence > 0)
      .sort((a, b) => b.sequence - a.sequence);
  }

  function deleteReturned(): void {
    for (const copy of readReturned()) deleteFile(copy.name);
  }

  return {
    read() {
      const since = pair.read();
      const returned = readReturned().map(({ data }) => data!);
      if (returned.length === 0) return since;

      const latestFirst: T[] = since === null ? returned : [since, ...returned];
      const joined = latestFirst.reduce((later, earlier) => join(earlier, later));

      // They go only once what they held is stored.
      attempt(() => {
        pair.save(joined);
        deleteReturned();
      });
      return joined;
    },
    save: pair.save,
    delete() {
      deleteReturned();
      pair.delete();
    },
  };
}

/** The keys of the stored files named `<family>.<key>`. */
export function listFileKeys(family: string): string[] {
  const names: string[] = [];

  // A browser that blocks storage has no files, and the app still plans.
  attempt(() => names.push(...listFiles()));
  const keys = names
    .filter((name) => COPY_ENDING.test(name))
    .map((name) => name.replace(COPY_ENDING, ''))
    .concat(listAsideCopies().map(({ file }) => file))
    .filter((file) => file.startsWith(`${family}.`))
    .map((file) => file.slice(family.length + 1));
  return [...new Set(keys)];
}
