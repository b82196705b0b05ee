import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, RowGroup, Spinner } from '@/components/ui';
import { useDownloadData } from '@/hooks/account-data';
import { useSignOut, useSignOutEverywhere } from '@/hooks/sign-in';
import { useOverlay } from '@/hooks/use-overlay';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const download = useDownloadData();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const confirmation = useOverlay();

  return (
    <>
      <RowGroup
        title={t('settings.session')}
        rows={[
          {
            icon: 'logout',
            title: t('settings.signOut'),
            trailing: signOut.isPending && <Spinner />,
            onPress: signOut.mutate,
          },
          {
            icon: 'devices',
            title: t('account.everywhere.title'),
            trailing: null,
            onPress: confirmation.open,
          },
        ]}
      />
      <RowGroup
        title={t('account.data.title')}
        rows={[
          {
            icon: 'download',
            title: t('account.data.download'),
            detail: t('account.data.downloadDetail'),
            trailing: download.isPending && <Spinner />,
            onPress: download.mutate,
          },
          {
            icon: 'delete-outline',
            title: t('account.deletion.title'),
            destructive: true,
            onPress: () => router.push('/delete-account'),
          },
        ]}
      />
      <Dialog
        overlay={confirmation}
        title={t('account.everywhere.title')}
        message={t('account.everywhere.message')}
        confirm={{
          label: t('settings.signOut'),
          busy: signOutEverywhere.isPending,
          onPress: () => signOutEverywhere.mutate(undefined, { onSettled: confirmation.close }),
        }}
      />
    </>
  );
}
