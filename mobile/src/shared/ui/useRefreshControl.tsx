import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/shared/theme/ThemeProvider';

/** Returns a list's `refreshControl`. It shows progress for a pull, not for a background refetch. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
  isEnabled = true,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // Disabling the control would also hide the progress of a running refresh.
      enabled={isEnabled || isRefreshing}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
