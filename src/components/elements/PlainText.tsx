import type { JSXElementConstructor, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { BoxProps } from './Box';

type PhoneProps = Pick<TextProps, 'allowFontScaling' | 'lineBreakStrategyIOS' | 'maxFontSizeMultiplier'> & {
  ref?: Ref<Text>;
};

export type PlainTextProps = PhoneProps &
  Pick<BoxProps, 'children' | 'className' | 'style' | 'role'> &
  Pick<TextProps, 'id' | 'aria-hidden' | 'aria-live'> & { 'aria-level'?: number; numberOfLines?: number };

export const PlainText: JSXElementConstructor<PlainTextProps> = Text;
