import { attempt } from '@/utils/attempt';

import { writeWithRoom } from './cacheRoom';
import { listFiles, renameFile } from './disk';

const ASIDE_NAME = /^aside\.\d+\.(.+)\.[ab]\.json$/;

// Listed once, since every read asks.
let known: AsideCopy[] | null = null;

/** `file` is the name of the file that it is a copy of. */
type AsideCopy = { name: string; file: string };

/** The latest first. */
export function listAsideCopies(): AsideCopy[] {
  attempt(() => {
    known ??= listFiles()
      .filter((name) => ASIDE_NAME.test(name))
      .sort()
      .reverse()
      .map((name) => ({ name, file: name.replace(ASIDE_NAME, '$1') }));
  });
  return known ?? [];
}

export function setCopyAside(name: string): void {
  known = null;

  // A browser renames by copying.
  writeWithRoom(name, () => renameFile(name, `aside.${Date.now()}.${name}`));
}
