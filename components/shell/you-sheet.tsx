import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FollowCounts } from '@/components/profile/follow-counts';
import { useOwnActions } from '@/components/profile/use-own-actions';
import { Avatar, Button, Menu, RatingLine, Sheet, Text, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile, useMe } from '@/contexts/member';
import { useProfile } from '@/hooks/profiles';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';
import { ProfileSwitch } from './profile-switch';

type YouSheetProps = Pick<SheetProps, 'overlay'>;

export function YouSheet({ overlay }: YouSheetProps): ReactNode {
  const { t } = useTranslation();
  const { addType } = useOwnActions(useActingProfile());
  const isAdmin = useMe().user.role === 'admin';
  return (
    <Sheet overlay={overlay} title={t('tabs.you')} untitled>
      <ActingProfile overlay={overlay} />
      <ProfileSwitch />
      <Menu
        overlay={overlay}
        actions={[
          addType,
          {
            label: t('saved.title'),
            icon: 'bookmark-border',
            onPress: () => router.push('/saved'),
          },
          {
            label: t('marketplace.mine.title'),
            icon: 'inventory-2',
            onPress: () => router.push('/my-listings'),
          },
          { label: t('settings.title'), icon: 'settings', onPress: () => router.push('/settings') },
          isAdmin && {
            label: t('admin.title'),
            icon: 'admin-panel-settings',
            onPress: () => router.push('/admin'),
          },
        ]}
      />
    </Sheet>
  );
}

function ActingProfile({ overlay }: YouSheetProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const acting = useActingProfile();
  // Others change its counts, so it is read again when the sheet opens.
  const profile = useProfile(acting.id).data ?? acting;
  const { edit } = useOwnActions(profile);

  const leaveFor = (go: () => void) => (): void => {
    overlay.close();
    go();
  };

  return (
    <View style={styles.acting}>
      <Avatar profile={profile} size={128} />
      <View style={styles.words}>
        <Text variant="title" role="heading" aria-level={2} centered>
          {profile.display_name}
        </Text>
        <Text variant="detail" tone="muted" centered>
          {dotted(formats.type(profile.type), profile.city)}
        </Text>
        <View style={styles.counts}>
          <FollowCounts profile={profile} centered onLeave={overlay.close} />
          <RatingLine profile={profile} />
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('profile.view')}
          onPress={leaveFor(() => router.push(`/profile/${profile.id}`))}
          style={styles.view}
        />
        <Button
          look="outlined"
          label={t('common.edit')}
          onPress={leaveFor(edit.onPress)}
          style={styles.edit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  acting: { alignItems: 'center', padding: space.md, paddingBottom: space.lg },
  words: { alignSelf: 'stretch', marginTop: space.md, marginBottom: space.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  view: { flexGrow: 3 },
  edit: { flexGrow: 1 },
});
