import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { useOnline } from '@/hooks/use-online';

/** The `refreshControl` of a list or a scrolling screen. Its spinner appears below `topInset`. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
  topInset = 0,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [pulled, setPulled] = useState(false);
  // A read waits for as long as there is no connection, and the spinner must not.
  const isOnline = useOnline();

  async function refresh(): Promise<void> {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  return (
    <RefreshControl
      refreshing={pulled && isOnline}
      onRefresh={refresh}
      progressViewOffset={topInset}
      tintColor={colors.primary}
      colors={[colors.onPrimary]}
      progressBackgroundColor={colors.primary}
    />
  );
}
