import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useGuardedLayout } from '@/hooks/useGuardedLayout';

type OrderedCellProps = ViewProps & { index: number };

/** A phone's screen reader goes by position, so its cells need no ordering. */
export function OrderedCell({ index, onLayout, ...props }: OrderedCellProps): ReactElement {
  return <View onLayout={useGuardedLayout(index, onLayout)} {...props} />;
}
