import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

type ListCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a group in a virtualised list, where no view wraps the whole group. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  return (
    <View
      className={`overflow-hidden bg-card ${isFirst ? 'rounded-t-group' : ''} ${isLast ? 'rounded-b-group' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
