import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackOptions(): StackNavigationOptions {
  // Without the flex, a long screen grows the web page instead of scrolling.
  return { headerShown: false, cardStyle: { flex: 1 }, ...(useReducedMotion() && { animation: 'none' }) };
}
