import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '../text/AppText';
import { Tappable } from './Tappable';

type PillButtonProps = ComponentProps<typeof Tappable> & { label: string; isPrimary?: boolean };

export function PillButton({ label, isPrimary, className = '', ...props }: PillButtonProps): ReactElement {
  const look = isPrimary ? 'bg-accent py-3' : 'border border-accent bg-tint py-2';
  return (
    <Tappable
      className={`max-w-full items-center justify-center rounded-[26px] px-4 ${look} ${className}`}
      {...props}
    >
      <AppText
        variant={isPrimary ? 'figure' : 'control'}
        tone={isPrimary ? 'inverse' : 'accent'}
        className="text-center"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
