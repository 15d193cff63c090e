import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { acceptPress } from './presses';
import { pressOnSpace } from './pressOnSpace';

type TappableProps = Omit<PressableProps, 'onPress'> & {
  ref?: Ref<View>;

  /** Takes both taps of a double tap, as switches and checkboxes do. */
  isRepeatable?: boolean;
  onPress: () => void;
};

/** The base of every control: a role, a 44 pt target, a pressed state, and one action for one gesture. */
export function Tappable({
  role = 'button',
  className = '',
  isRepeatable,
  onPress,
  ...props
}: TappableProps): ReactElement {
  const isToggle = role === 'switch' || role === 'checkbox';
  const meaning = { label: props['aria-label'], isRepeatable: isRepeatable ?? isToggle };

  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={(event) => acceptPress(event, meaning) && onPress()}
      {...pressOnSpace(role, onPress)}
      {...props}
    />
  );
}
