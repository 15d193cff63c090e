import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';

import { OrderedCell } from './OrderedCell';

// New data never shifts the scroll.
const KEEP_OFFSET = { disabled: true };

const SCROLLED_DRAW_DISTANCE = 60;

/** When `subject` changes, the list goes back to its top. */
type ListProps<T> = FlashListProps<T> & { subject: unknown };

/** Each change redraws every row that is drawn, so none is drawn ahead until the list is scrolled. */
export function List<T>({ subject, ...props }: ListProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={KEEP_OFFSET}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : 0}
      CellRendererComponent={OrderedCell}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      {...props}
    />
  );
}
