import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { pressOnSpace } from './pressOnSpace';

type TappableProps = Omit<PressableProps, 'onPress'> & { onPress: () => void; ref?: Ref<View> };

/** The base of every control: a role, a 44 pt target and a pressed state. */
export function Tappable({ role = 'button', className = '', ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...pressOnSpace(role, props.onPress)}
      {...props}
    />
  );
}
