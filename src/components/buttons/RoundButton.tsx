import type { ComponentProps, ReactElement } from 'react';

import { GlyphButton } from './GlyphButton';

export function RoundButton(props: ComponentProps<typeof GlyphButton>): ReactElement {
  return <GlyphButton className="rounded-full bg-card" {...props} />;
}
