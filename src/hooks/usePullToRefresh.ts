import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

type PullProps = { refreshing: boolean; onRefresh: () => void };

/** iOS's spinner shifts the list when code starts it, and sticks on a covered screen. So only a pull shows it. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullProps {
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(useCallback(() => () => setRefreshing(false), []));

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: handleRefresh };
}
