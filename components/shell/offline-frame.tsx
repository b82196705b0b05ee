import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useOnline } from '@/hooks/use-online';

/** Puts the "Offline" banner above every screen, where it takes over the status bar's inset. */
export function OfflineFrame({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (online ? insets : { ...insets, top: 0 }), [insets, online]);

  return (
    <>
      {!online && (
        <View role="status" style={[styles.banner, { paddingTop: insets.top + space.sm }]}>
          <Icon name="cloud-off" size={16} />
          <Text variant="caption">{t('states.offline')}</Text>
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
    backgroundColor: colors.containerHigh,
  },
}));
