// In a browser it has to hear the first pointer go down, before any press loads it.
import './readTap';

import type { ReactElement } from 'react';

import { PlainButton, type PlainButtonProps } from '../elements/PlainButton';
import { acceptPress } from './presses';

type TappableProps = Omit<PlainButtonProps, 'onPress'> & {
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
    <PlainButton
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={(event) => acceptPress(event, meaning) && onPress()}
      {...props}
    />
  );
}
