import { attempt } from '@/utils/attempt';

import { listAsideCopies, setCopyAside } from './asideCopies';
import { deleteFile, listFiles } from './disk';
import { type FileCopy, readCopy, writeCopy } from './fileCopies';
import { type FileFormat, getVersion } from './fileFormat';
import { reportProblem } from './problems';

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
export function defineJsonFile<T>(name: string, format: FileFormat<T>): JsonFile<T> {
  const { topic, join = (_returned, since) => since } = format;
  const version = getVersion(format);

  // Only what people made is worth the space of a lasting second copy.
  const isMirrored = topic !== 'cache';

  function readOlderThenNewer(): [FileCopy<T>, FileCopy<T>] {
    const a = readCopy(`${name}.a.json`, format);
    const b = readCopy(`${name}.b.json`, format);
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

  function writeCopies(data: T): void {
    const [older, newer] = prepareChange();
    writeCopy(older.name, version, newer.sequence + 1, data);

    // The data is stored by now, and the next read mends a second copy that failed.
    attempt(() =>
      isMirrored ? writeCopy(newer.name, version, newer.sequence + 1, data) : deleteFile(newer.name),
    );
  }

  function readAndMend(): T | null {
    const [older, newer] = readOlderThenNewer();
    attempt(() => {
      setFaultsAside([older, newer]);
      if (isMirrored && older.sequence < newer.sequence)
        writeCopy(older.name, version, newer.sequence, newer.data);
    });
    return newer.data ?? null;
  }

  /** Copies that an older app set aside, and that this one can read. */
  function readReturned(): FileCopy<T>[] {
    return listAsideCopies()
      .filter(({ file }) => file === name)
      .map((aside) => readCopy(aside.name, format))
      .filter(({ sequence }) => sequence > 0)
      .sort((a, b) => b.sequence - a.sequence);
  }

  function deleteCopies(copies: FileCopy<T>[]): void {
    for (const copy of copies) deleteFile(copy.name);
  }

  const file: JsonFile<T> = {
    read() {
      const [returned, since] = [readReturned()[0]?.data, readAndMend()];
      if (returned === undefined) return since;
      const joined = since === null ? returned : join(returned, since);
      attempt(() => file.save(joined));
      return joined;
    },
    save(data) {
      writeCopies(data);
      attempt(() => deleteCopies(readReturned()));
    },
    delete: () => deleteCopies([...readReturned(), ...prepareChange()]),
  };
  return file;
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
