import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, PixelRatio, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { SHARED_IMAGE_PIXELS } from '@/lib/layout';
import type { Plan } from '@/lib/models';
import { shareView } from '@/services/sharing';
import { createFileName } from '@/utils/sharing/fileName';

import { Poster } from './Poster';

type PosterShareProps = { plan: Plan; onDone: (hasWorked: boolean) => void };

/** Lays the poster out off screen, one device pixel to an image pixel, and shares it once. */
export function PosterShare({ plan, onDone }: PosterShareProps): ReactElement {
  const wording = useWording();
  const poster = useRef<View>(null);
  const hasStarted = useRef(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (hasStarted.current || !poster.current) return;
    hasStarted.current = true;
    shareView(poster.current, nativeEvent.layout, createFileName(plan, wording)).then(
      () => onDone(true),
      () => onDone(false),
    );
  }

  // From the bottom, so that its height adds nothing to the scroll view around it.
  return (
    <View aria-hidden pointerEvents="none" className="absolute -left-[4000px] bottom-0">
      <Poster
        ref={poster}
        plan={plan}
        width={SHARED_IMAGE_PIXELS / PixelRatio.get()}
        onLayout={handleLayout}
      />
    </View>
  );
}
