import type { CSSProperties, JSXElementConstructor } from 'react';
import { type TextStyle, View, type ViewProps } from 'react-native';

type SharedKey = Exclude<keyof TextStyle & keyof CSSProperties, 'cursor' | 'userSelect'>;

/** The styles that a phone and a browser both know. */
type SharedStyle = Pick<TextStyle, SharedKey> & Pick<CSSProperties, SharedKey>;

export type BoxProps = Pick<
  ViewProps,
  'children' | 'className' | 'testID' | 'role' | 'aria-hidden' | 'aria-label'
> & {
  style?: SharedStyle;
};

/** A view that only lays out. One that is measured or handles events stays a `View`. */
export const Box: JSXElementConstructor<BoxProps> = View;
