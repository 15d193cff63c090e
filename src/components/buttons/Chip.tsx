import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { Tappable } from './Tappable';

type ChipProps = ComponentProps<typeof Tappable> & {
  label: string;
  isOn?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;

  /** Ends a long label with an ellipsis. */
  isOneLine?: boolean;
};

export function Chip({
  label,
  isOn = false,
  leading,
  trailing,
  isOneLine,
  role = 'button',
  className = '',
  ...props
}: ChipProps): ReactElement {
  const look = isOn ? 'border-accent bg-tint' : 'border-divider bg-card';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      className={`justify-center py-1 ${className}`}
      {...props}
    >
      <Box
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-2.5 py-1 ${look}`}
      >
        {leading}
        <AppText
          variant="control"
          numberOfLines={isOneLine ? 1 : undefined}
          tone={isOn ? 'accent' : 'label'}
          className={`shrink text-center ${isOn ? 'font-semibold' : 'font-normal'}`}
        >
          {label}
        </AppText>
        {trailing}
      </Box>
    </Tappable>
  );
}
