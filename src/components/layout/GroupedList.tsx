import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { LIST_PROPS, MARGIN } from '@/lib/layout';

import { ListCell } from './ListCell';
import { SectionTitle } from './SectionTitle';

const CONTENT_STYLE = { paddingHorizontal: MARGIN, paddingBottom: MARGIN };

type Entry<T> = string | { item: T; isFirst: boolean; isLast: boolean };

type GroupedListProps<T> = Pick<FlashListProps<unknown>, 'ListHeaderComponent' | 'ListEmptyComponent'> & {
  groups: readonly { title: string; items: readonly T[] }[];
  getKey: (item: T) => string;
  renderItem: (item: T) => ReactElement;
};

/** A virtualised list of titled groups. */
export function GroupedList<T>({ groups, getKey, renderItem, ...props }: GroupedListProps<T>): ReactElement {
  const entries = useMemo(
    () =>
      groups.flatMap(({ title, items }): Entry<T>[] => [
        title,
        ...items.map((item, index) => ({ item, isFirst: index === 0, isLast: index === items.length - 1 })),
      ]),
    [groups],
  );

  return (
    <FlashList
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
      automaticallyAdjustKeyboardInsets
      {...props}
    />
  );
}
