import { fireEvent } from '@testing-library/react-native';

let timestamp = 0;

/** Presses as a phone does, `afterMs` after the last tap. Testing Library's own presses have no place or time. */
export function tap(control, { afterMs = 1000, x = 0, hasTouch = true } = {}) {
  timestamp += afterMs;
  const nativeEvent = hasTouch ? { changedTouches: [{ pageX: x, pageY: 0, timestamp }] } : {};
  fireEvent.press(control, { currentTarget: Object.assign(control, { isConnected: true }), nativeEvent });
}
