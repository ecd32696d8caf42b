import {useState} from 'react';

/** The `refreshing` and `onRefresh` props of a list. The spinner shows only after a pull, not for a background refresh. */
export function usePullToRefresh(refreshData: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh() {
    setRefreshing(true);
    refreshData().finally(() => setRefreshing(false));
  }

  return {refreshing, onRefresh: handleRefresh};
}
