import type { Member } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProfileLink } from '@/components/profile/profile-link';
import { Button, Sheet, Text, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useRestoreUser, useSuspendUser } from '@/hooks/admin';
import { useFormats } from '@/hooks/use-formats';
import { toast } from '@/store/toasts';
import { RecentActions } from '../actions/recent-actions';
import { openSuspensionPrompt } from '../decision-prompts';
import { formatMemberName, SuspendedTag } from './member-row';

interface MemberSheetProps extends Pick<SheetProps, 'overlay'> {
  member: Member;
}

/** An account's profiles and suspension history, with the button that changes its status. */
export function MemberSheet({ member, overlay }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOwnAccount = useMe().user.id === member.id;
  const isSuspended = member.status === 'suspended';
  const StatusButton = isSuspended ? RestoreButton : SuspendButton;

  return (
    <Sheet
      overlay={overlay}
      title={formatMemberName(member, t)}
      footer={!isOwnAccount && <StatusButton member={member} overlay={overlay} />}
    >
      <View style={styles.account}>
        {member.email !== null && (
          <Text variant="detail" selectable>
            {member.email}
          </Text>
        )}
        <Text variant="detail" tone="muted">
          {t('admin.members.joined', { date: formats.date(member.created_at) })}
        </Text>
        {isSuspended && <SuspendedTag />}
      </View>
      {member.profiles.map((profile) => (
        <ProfileLink
          key={profile.id}
          profile={profile}
          isSuspended={isSuspended}
          onNavigate={overlay.close}
        />
      ))}
      <RecentActions title={t('admin.actions.history')} targetId={member.id} />
    </Sheet>
  );
}

function SuspendButton({ member, overlay }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const suspension = useSuspendUser();
  const { id } = member;

  function startSuspension(): void {
    overlay.close();
    openSuspensionPrompt(formatMemberName(member, t), (reason) =>
      suspension.mutateAsync({ params: { id }, body: { reason } }),
    );
  }

  return (
    <Button
      look="danger"
      icon="pause"
      label={t('admin.suspension.action')}
      onPress={startSuspension}
    />
  );
}

function RestoreButton({ member, overlay }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const restoration = useRestoreUser();

  function handleSuccess(): void {
    overlay.close();
    toast.success(t('admin.suspension.restored'));
  }

  return (
    <Button
      icon="play-arrow"
      label={t('admin.suspension.restore')}
      busy={restoration.isPending}
      onPress={() =>
        restoration.mutate({ params: { id: member.id }, body: {} }, { onSuccess: handleSuccess })
      }
    />
  );
}

const styles = StyleSheet.create({
  account: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
});
