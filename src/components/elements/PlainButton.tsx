import type { JSXElementConstructor, Ref } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, type View } from 'react-native';

import type { BoxProps } from './Box';

type PhoneProps = Pick<
  PressableProps,
  | 'accessibilityActions'
  | 'accessibilityHint'
  | 'accessibilityLargeContentTitle'
  | 'accessibilityShowsLargeContentViewer'
  | 'accessibilityValue'
  | 'onAccessibilityAction'
>;

export type PlainButtonProps<Host = View, Event = GestureResponderEvent> = PhoneProps &
  BoxProps &
  Pick<PressableProps, 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected'> & {
    ref?: Ref<Host>;
    'aria-describedby'?: string;
    disabled?: boolean;
    onPress: (event: Event) => void;
  };

export const PlainButton: JSXElementConstructor<PlainButtonProps> = Pressable;
