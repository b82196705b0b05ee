import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockDialog } from '@/components/blocks/block-dialog';
import { useBlockAction } from '@/components/blocks/use-block-action';
import { useReportAction } from '@/components/report/use-report-action';
import { useDeleteAccountAction } from '@/components/settings/use-delete-account-action';
import { Dialog, MenuSheet, type MenuAction } from '@/components/ui';
import { useDeleteProfile } from '@/hooks/profiles';
import { useOverlay, type Overlay } from '@/hooks/use-overlay';
import { toast } from '@/store/toasts';
import type { ProfileProps } from './profile-props';
import { useOwnActions } from './use-own-actions';

interface ProfileMenuProps extends ProfileProps {
  overlay: Overlay;
  share: MenuAction;
}

export function ProfileMenu(props: ProfileMenuProps): ReactNode {
  return props.profile.own ? <OwnersMenu {...props} /> : <VisitorsMenu {...props} />;
}

function VisitorsMenu({ profile, overlay, share }: ProfileMenuProps): ReactNode {
  const report = useReportAction('profile', profile.id);
  const blockDialog = useOverlay();
  const block = useBlockAction(profile.blocked ? profile.user_id : undefined, blockDialog.open);
  const name = profile.display_name;
  return (
    <>
      <MenuSheet overlay={overlay} title={name} actions={[share, report, block]} />
      <BlockDialog overlay={blockDialog} name={name} target={{ profileId: profile.id }} />
    </>
  );
}

function OwnersMenu({ profile, overlay, share }: ProfileMenuProps): ReactNode {
  const { t } = useTranslation();
  const { edit, addType } = useOwnActions(profile);
  const confirmation = useOverlay();
  const name = profile.display_name;
  const [remaining] = profile.other_profiles;
  const removal = useDeleteProfile(profile.id, () => {
    confirmation.close();
    toast.success(t('profile.removed', { name }));
    if (remaining) router.replace(`/profile/${remaining.id}`);
  });

  const remove: MenuAction = {
    icon: 'delete-outline',
    label: t('profile.remove'),
    destructive: true,
    onPress: confirmation.open,
  };
  const deleteAccount = useDeleteAccountAction();
  return (
    <>
      <MenuSheet
        overlay={overlay}
        title={name}
        actions={[edit, share, addType, remaining !== undefined && remove, deleteAccount]}
      />
      <Dialog
        overlay={confirmation}
        title={t('profile.removeTitle', { name })}
        message={t('profile.removeHint')}
        confirm={{ label: t('common.remove'), busy: removal.isPending, onPress: removal.mutate }}
        destructive
      />
    </>
  );
}
