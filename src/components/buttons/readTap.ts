import type { GestureResponderEvent } from 'react-native';

/** `clickCount` is a mouse's own count, which follows the system's double-click speed. */
export type Tap = { x: number; y: number; time: number; clickCount?: number; isDrag?: boolean };

/** Null for a press by keyboard or screen reader, which has no touch. */
export function readTap(event?: GestureResponderEvent): Tap | null {
  const touch = event?.nativeEvent.changedTouches?.[0];
  return touch ? { x: touch.pageX, y: touch.pageY, time: touch.timestamp } : null;
}
