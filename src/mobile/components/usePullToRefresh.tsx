import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '@/mobile/theme';

/** The control spins only for a pull, and not for refreshes that happen in the background. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={palette.muted}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
