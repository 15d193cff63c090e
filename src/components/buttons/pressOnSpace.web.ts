import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

// react-native-web answers Space only on buttons.
export function pressOnSpace(role: Role, onPress: () => void): object | null {
  if (role === 'button') return null;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (event.currentTarget.ariaDisabled !== 'true') onPress();
    },
  };
}
