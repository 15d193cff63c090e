import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { acceptPress } from '@/components/buttons/presses';

/** A sheet's last button lies over the tabs, which must not take its second tap. */
export function TabButton({ onPress, ...props }: BottomTabBarButtonProps): ReactElement {
  return (
    <PlatformPressable
      {...props}
      onPress={(event) => acceptPress(event as GestureResponderEvent) && onPress?.(event)}
    />
  );
}
