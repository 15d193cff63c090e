import type { MouseEvent } from 'react';

import type { Tap } from './readTap';

const DRAG_POINTS = 16;

let down: PointerEvent | undefined;
let isDrag = false;

// A gesture captures the pointer, so its drag ends in a click on whatever it began on.
function handlePointerUp({ target, pointerId, x, y }: PointerEvent): void {
  const distance = down ? Math.hypot(x - down.x, y - down.y) : 0;
  isDrag = distance > DRAG_POINTS && (target as Element).hasPointerCapture(pointerId);
}

document.addEventListener('pointerdown', (event) => (down = event), true);
document.addEventListener('pointerup', handlePointerUp, true);

export function readTap({ detail, clientX, clientY, timeStamp }: MouseEvent): Tap | null {
  if (detail === 0) return null;

  // Not every browser's click says whether a finger made it, or counts a finger's taps.
  const clickCount = (down?.pointerType ?? 'mouse') === 'mouse' ? detail : undefined;
  return { x: clientX, y: clientY, time: timeStamp, clickCount, isDrag };
}
