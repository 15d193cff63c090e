import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { MARGIN } from '@/lib/layout';

import { ListCell } from './ListCell';
import { LIST_PROPS } from './listProps';
import { SectionTitle } from './SectionTitle';

const CONTENT_STYLE = { paddingHorizontal: MARGIN, paddingBottom: MARGIN };

type Entry<T> = string | { item: T; isFirst: boolean; isLast: boolean };

type GroupedListProps<T> = Pick<FlashListProps<unknown>, 'ListHeaderComponent' | 'ListEmptyComponent'> & {
  groups: readonly { title: string; items: readonly T[] }[];
  getKey: (item: T) => string;
  renderItem: (item: T) => ReactElement;

  /** What was searched for; when it changes, the list goes back to its top. */
  query?: string;
};

/** A virtualised list of titled groups. */
export function GroupedList<T>({
  groups,
  getKey,
  renderItem,
  query,
  ...props
}: GroupedListProps<T>): ReactElement {
  const list = useRef<FlashListRef<Entry<T>>>(null);

  const entries = groups.flatMap(({ title, items }): Entry<T>[] => [
    title,
    ...items.map((item, index) => ({ item, isFirst: index === 0, isLast: index === items.length - 1 })),
  ]);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : getKey(entry.item))}
      getItemType={(entry) => typeof entry}
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <SectionTitle>{entry}</SectionTitle>
        ) : (
          <ListCell isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </ListCell>
        )
      }
      contentContainerStyle={CONTENT_STYLE}
      {...LIST_PROPS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"

      {...props}
    />
  );
}
