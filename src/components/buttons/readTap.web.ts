import type { MouseEvent } from 'react';

import type { Tap } from './readTap';

// Not every browser's click says whether a finger made it, or counts a finger's taps.
let isMouse = true;
document.addEventListener('pointerdown', ({ pointerType }) => (isMouse = pointerType === 'mouse'), true);

export function readTap({ detail, clientX, clientY, timeStamp }: MouseEvent): Tap | null {
  if (detail === 0) return null;
  return { x: clientX, y: clientY, time: timeStamp, clickCount: isMouse ? detail : undefined };
}
