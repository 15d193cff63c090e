import type { ComponentProps, ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme';

import { Glyph, type GlyphName } from '../text/Glyph';
import { Tappable } from './Tappable';

type GlyphButtonProps = ComponentProps<typeof Tappable> & {
  glyph: GlyphName;
  label: string;
  tone?: ColorToken;
};

export function GlyphButton({
  glyph,
  label,
  tone,
  className = '',
  ...props
}: GlyphButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} className={`items-center justify-center ${className}`} {...props}>
      <Glyph name={glyph} size={22} tone={tone} />
    </Tappable>
  );
}
