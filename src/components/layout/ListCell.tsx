import type { ReactElement, ReactNode } from 'react';

import { Box } from '../elements/Box';
import { Divider } from './Divider';

type ListCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a group in a virtualised list, where no view wraps the whole group. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  return (
    <Box
      className={`overflow-hidden bg-card ${isFirst ? 'rounded-t-group' : ''} ${isLast ? 'rounded-b-group' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </Box>
  );
}
