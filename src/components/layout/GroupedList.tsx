import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { MARGIN } from '@/lib/layout';

import { List } from './List';
import { ListCell } from './ListCell';
import { SectionTitle } from './SectionTitle';

const CONTENT_STYLE = { paddingHorizontal: MARGIN, paddingBottom: MARGIN };

// By default a new list draws two rows at a time, and lays itself out after each pair.
const FIRST_ROWS = { initialDrawBatchSize: 20 };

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
  const entries = groups.flatMap(({ title, items }): Entry<T>[] => [
    title,
    ...items.map((item, index) => ({ item, isFirst: index === 0, isLast: index === items.length - 1 })),
  ]);

  return (
    <List
      subject={query}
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
      overrideProps={FIRST_ROWS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
