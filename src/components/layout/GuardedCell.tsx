import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type CellProps = ViewProps & { ref: Ref<View>; index: number };

/** FlashList throws, outside any error boundary, at a layout event for a row that the list has since lost. */
export function GuardedCell({ index, onLayout, ...props }: CellProps): ReactElement {
  const list = useFlashListContext();

  return <View onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} {...props} />;
}
