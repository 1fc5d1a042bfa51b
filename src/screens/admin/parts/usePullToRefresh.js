import { useState } from 'react';
import { useRefreshAdminData } from '../../../data/admin/useAdminQuery.js';

/** Returns the `refreshing` and `onRefresh` props of a list or a RefreshControl. */
export function usePullToRefresh() {
  const refreshAdminData = useRefreshAdminData();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refreshAdminData();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
