import type { ReactElement } from 'react';

import { AppText } from '../text/AppText';

type SectionTitleProps = { children: string };

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="note"
      tone="secondary"
      className="px-4 pb-1.5 pt-3 font-semibold"
    >
      {children}
    </AppText>
  );
}
