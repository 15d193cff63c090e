import isEqual from 'fast-deep-equal';
import { atom, type Setter, type WritableAtom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { JsonFile } from '@/storage/files/jsonFile';
import { attempt } from '@/utils/attempt';

import { toastAtom } from './toast';

type Store<T> = Pick<JsonFile<T>, 'read' | 'save'>;

/** Runs a write and shows its failure. Returns whether it worked. */
export function writeOrReport(set: Setter, write: () => void): boolean {
  const isWritten = attempt(write);
  if (!isWritten) set(toastAtom, { key: 'storage.writeFailed' });
  return isWritten;
}

/** A setting takes effect even if it cannot be stored, so a full disk never stops the planner. */
export function createPreferenceAtom<T>(store: Store<T>, createDefault: () => T): WritableAtom<T, [T], void> {
  const valueAtom = atomWithLazy(() => store.read() ?? createDefault());
  return atom(
    (get) => get(valueAtom),
    (get, set, value: T) => {
      if (isEqual(value, get(valueAtom))) return;
      set(valueAtom, value);
      writeOrReport(set, () => store.save(value));
    },
  );
}

/** A collection shows only what is stored, and each change starts from the file, which another tab may have changed. */
export function createCollectionAtom<T>(
  store: Store<T[]>,
): WritableAtom<T[], [(items: T[]) => T[]], boolean> {
  const itemsAtom = atomWithLazy(() => store.read() ?? []);
  return atom(
    (get) => get(itemsAtom),
    (get, set, change: (items: T[]) => T[]) =>
      writeOrReport(set, () => {
        const stored = store.read() ?? get(itemsAtom);
        const items = change(stored);
        if (!isEqual(items, stored)) store.save(items);
        if (!isEqual(items, get(itemsAtom))) set(itemsAtom, items);
      }),
  );
}
