import type { GestureResponderEvent, HostInstance } from 'react-native';

import { readTap, type Tap } from './readTap';

// From one lift of the finger to the next.
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 24;

/** The label tells a list's recycled control from the one that it was a moment ago. */
type Meaning = { label?: string; isRepeatable?: boolean };

let last: { control: HostInstance | undefined; label: string | undefined; tap: Tap | null } | undefined;

function isSecondTap(first: Tap, { x, y, time, clickCount }: Tap): boolean {
  if (clickCount !== undefined) return clickCount === 2;
  return time - first.time < DOUBLE_TAP_MS && Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP_POINTS;
}

/** One gesture does one thing: the second tap of a double tap counts only as a repeat of the first. */
export function acceptPress(
  event: GestureResponderEvent | undefined,
  { label, isRepeatable }: Meaning = {},
): boolean {
  const tap = readTap(event);
  if (tap?.isDrag) return false;

  const control = event?.currentTarget;
  const isRepeat = isRepeatable && control === last?.control && label === last?.label;
  if (tap && last?.tap && isSecondTap(last.tap, tap) && !isRepeat) return false;

  last = { control, label, tap };
  return true;
}

export function getLastPressed(): HostInstance | undefined {
  return last?.control;
}
