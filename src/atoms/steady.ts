import isEqual from 'fast-deep-equal';
import { type Atom, atom, type Getter } from 'jotai';
import { selectAtom } from 'jotai/utils';

/** A derived atom that keeps its object while the value is the same, so nothing after it runs again. */
export function createSteadyAtom<T>(
  read: (get: Getter) => T,
  isSame: (a: T, b: T) => boolean = isEqual,
): Atom<T> {
  return selectAtom(atom(read), (value) => value, isSame);
}
