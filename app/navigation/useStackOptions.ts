import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const OPTIONS: StackNavigationOptions = {
  headerShown: false,

  // In the other mode, a browser lays each screen out again to let the page itself scroll.
  headerMode: 'float',

  // Left unset, iOS's swipe back would go off with the animation.
  gestureEnabled: Platform.OS === 'ios',

  // Without the flex, a long screen grows the web page instead of scrolling.
  cardStyle: { flex: 1 },

  // In a detached screen every card measures zero, and FlashList would render all 500.
  detachPreviousScreen: false,
};

export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? { ...OPTIONS, animation: 'none' } : OPTIONS;
}
