import type { Thread } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlockDialog } from '@/components/blocks/block-dialog';
import { useBlockAction } from '@/components/blocks/use-block-action';
import { IconButton, MenuSheet, Text, TopBar, Touchable, type MenuAction } from '@/components/ui';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useFormats } from '@/hooks/use-formats';
import { useOverlay } from '@/hooks/use-overlay';
import { getBlockedPeerId, getPeerName } from '@/utils/conversations';
import { PeerAvatar } from './peer-avatar';

/** A member with several profiles needs to know which one the peer sees. */
function useSubtitle({ own_profile, peer_profile }: Thread): string | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { profiles } = useMe();
  if (!peer_profile) return null;
  if (own_profile && profiles.length > 1) {
    return t('chat.writingAs', { name: own_profile.display_name });
  }
  return formats.describeProfile(peer_profile);
}

export function ThreadHeader({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const menu = useOverlay();
  const blockDialog = useOverlay();
  const blockAction = useBlockAction(getBlockedPeerId(thread, useMe().user.id), blockDialog.open);
  const subtitle = useSubtitle(thread);
  const name = getPeerName(thread, t);
  const peer = thread.peer_profile;

  const viewProfile: MenuAction | false = peer !== null && {
    icon: 'person',
    label: t('chat.viewProfile'),
    onPress: () => router.push(`/profile/${peer.id}`),
  };
  const identity = (
    <>
      <PeerAvatar profile={peer} size={40} />
      <View style={styles.text}>
        <Text variant="section" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            weight="regular"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <>
      <TopBar>
        {viewProfile ? (
          <Touchable role="link" onPress={viewProfile.onPress} style={styles.identity}>
            {identity}
          </Touchable>
        ) : (
          <View style={styles.identity}>{identity}</View>
        )}
        {!thread.peer_deleted && (
          <IconButton icon="more-vert" label={t('common.more')} onPress={menu.open} />
        )}
      </TopBar>
      <MenuSheet overlay={menu} title={name} actions={[viewProfile, blockAction]} />
      <BlockDialog overlay={blockDialog} name={name} target={{ conversationId: thread.id }} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
});
