import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStackNavigator,
  type StackNavigationOptions,
  TransitionPresets,
} from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackRoutes, TabRoutes } from './routes';

const OPTIONS: StackNavigationOptions = {
  headerShown: false,

  // Left unset, iOS's swipe back would go off with the animation.
  gestureEnabled: Platform.OS === 'ios',

  // In a detached screen every card measures zero, and FlashList would render all 500.
  detachPreviousScreen: false,
};

export const SHEET_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.BottomSheetAndroid,
  presentation: 'modal',
  gestureEnabled: true,
  cardOverlayEnabled: true,
  cardStyle: { backgroundColor: 'transparent' },
};

export const Stack = createStackNavigator<StackRoutes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();

export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? { ...OPTIONS, animation: 'none' } : OPTIONS;
}
