import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE_MS = 150;

/** Fades in as it appears. A file of its own keeps Reanimated out of the web app's start-up. */
export function FadingBox(props: ViewProps): ReactElement {
  return <Animated.View entering={FadeIn.duration(FADE_MS)} {...props} />;
}
