import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Screen, ScreenScroll } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { NavigationRail } from './navigation-rail';
import { useWideLayout } from './use-wide-layout';

/** Guards every console page. The server checks the role again on each request. */
export function AdminNavigator(): ReactNode {
  const isAdmin = useMe().user.role === 'admin';
  const isWide = useWideLayout();
  if (!isAdmin) return <AccessDenied />;

  return (
    <View style={styles.layout}>
      {isWide && <NavigationRail />}
      <View style={styles.page}>
        <Stack screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'default' }} />
      </View>
    </View>
  );
}

function AccessDenied(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll centered>
        <BlankSlate
          icon="lock-outline"
          title={t('admin.refused.title')}
          hint={t('admin.refused.hint')}
          action={{ label: t('admin.leave'), onPress: () => router.dismissTo('/') }}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
});
