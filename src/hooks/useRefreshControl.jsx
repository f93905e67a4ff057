import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Returns a `refreshControl` that spins only during a pull, not during a background refetch. */
export function useRefreshControl(refetch) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
