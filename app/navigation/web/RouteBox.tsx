import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/elements/Box';

type RouteBoxProps = { isOpen: boolean; className: string; children: ReactNode };

/** It keeps its size out of sight: without one, every card measures zero and a list draws them all. */
export function RouteBox({ isOpen, className, children }: RouteBoxProps): ReactElement {
  return (
    <Box aria-hidden={!isOpen} className={`absolute inset-0 z-0 overflow-hidden ${className}`}>
      {children}
    </Box>
  );
}
