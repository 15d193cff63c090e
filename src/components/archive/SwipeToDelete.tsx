import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Box } from '../elements/Box';
import { Glyph } from '../text/Glyph';

const START_DISTANCE = 10;
const DELETE_DISTANCE = 100;
const SLIDE = { duration: 160 };

/** `onDelete` returns whether the row is gone. */
type SwipeToDeleteProps = { children: ReactNode; onDelete: () => boolean };

/** One gesture and one moving view: the library's Swipeable mounts two and six, for every row. */
export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps): ReactElement {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const [isSwiping, setIsSwiping] = useState(false);

  function handleSettled(isOut: boolean): void {
    if (isOut && onDelete()) return;
    offset.set(0);
    setIsSwiping(false);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(-START_DISTANCE)
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      const isOut = isReleased && translationX < -DELETE_DISTANCE;
      offset.set(
        withTiming(isOut ? -width : 0, SLIDE, (hasArrived) => {
          if (hasArrived) scheduleOnRN(handleSettled, isOut);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <Box className="absolute inset-0 items-end justify-center bg-warning pr-6">
            <Glyph name="trash" size={22} tone="inverse" />
          </Box>
        )}
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
