import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/theme';

/** Returns a themed `refreshControl` for a scroll view or a list. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.muted}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
