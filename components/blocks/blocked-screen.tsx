import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeerAvatar } from '@/components/chat/peer-avatar';
import { BlankSlate, Button, PagedList, Row, Screen, TopBar } from '@/components/ui';
import { useBlockedUsers, useUnblock, type BlockedUser } from '@/hooks/blocks';
import { useFormats } from '@/hooks/use-formats';

function BlockedRow({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const unblock = useUnblock();
  const name = user.profile?.display_name ?? t('chat.unavailableAccount');
  return (
    <Row
      leading={<PeerAvatar profile={user.profile} size={48} />}
      title={name}
      detail={formats.date(user.created_at)}
      action={
        <Button
          look="text"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockNamed', { name })}
          busy={unblock.isPending && unblock.variables === user.id}
          onPress={() => unblock.mutate(user.id)}
        />
      }
    />
  );
}

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  return (
    <Screen>
      <TopBar title={t('blocks.title')} />
      <PagedList
        query={blockedUsers}
        renderItem={(user) => <BlockedRow user={user} />}
        empty={
          <BlankSlate icon="block" title={t('blocks.empty.title')} hint={t('blocks.empty.hint')} />
        }
      />
    </Screen>
  );
}
