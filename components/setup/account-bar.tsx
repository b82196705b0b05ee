import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteAccountAction } from '@/components/settings/use-delete-account-action';
import { Mark } from '@/components/shell/mark';
import { Button, IconButton, MenuSheet } from '@/components/ui';
import { space } from '@/constants/layout';
import { useSignOut } from '@/hooks/sign-in';
import { useOverlay } from '@/hooks/use-overlay';

/** The account actions of a member who has no profile yet, and so cannot open Settings. */
export function AccountBar(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccountAction();
  const menu = useOverlay();

  return (
    <View style={styles.bar}>
      <Mark size={32} />
      <Button
        look="text"
        label={t('settings.signOut')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
        style={styles.signOut}
      />
      <IconButton icon="more-vert" label={t('common.more')} onPress={menu.open} />
      <MenuSheet
        overlay={menu}
        title={t('common.more')}
        actions={[
          {
            icon: 'support-agent',
            label: t('support.title'),
            onPress: () => router.push('/support'),
          },
          deleteAccount,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md + space.xs,
    paddingRight: space.xs,
  },
  signOut: { marginLeft: 'auto' },
});
