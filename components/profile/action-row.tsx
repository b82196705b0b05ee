import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OpenLine } from '@/components/discover/open-line';
import { Button, IconButton } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { useFollow } from '@/hooks/follows';
import { useActAs } from '@/hooks/profiles';
import { FollowCounts } from './follow-counts';
import type { ProfileProps } from './profile-props';
import { useMainActions } from './use-main-actions';
import { useOwnActions } from './use-own-actions';

export function ActionRow({ profile }: ProfileProps): ReactNode {
  const [, ...others] = useMainActions(profile);
  return (
    <View style={styles.block}>
      <View style={styles.standing}>
        <FollowCounts profile={profile} />
        <OpenLine profile={profile} />
      </View>
      <View style={styles.buttons}>
        {profile.own && <OwnersButton profile={profile} />}
        {!profile.own && !profile.blocked && <FollowButton profile={profile} />}
        {others.map((action) => (
          <IconButton key={action.label} look="neutral" {...action} />
        ))}
      </View>
    </View>
  );
}

function FollowButton({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const { isFollowing, toggle } = useFollow(profile);
  return (
    <Button
      look={isFollowing ? 'neutral' : 'tonal'}
      icon={isFollowing ? 'check' : 'person-add'}
      label={t(isFollowing ? 'profile.following' : 'profile.follow')}
      onPress={toggle}
      style={styles.wide}
    />
  );
}

function OwnersButton({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const actAs = useActAs();
  const { addType } = useOwnActions(profile);
  const switchTo = {
    icon: 'swap-horiz',
    label: t('profile.actAs'),
    onPress: () => actAs(profile.id),
  } as const;
  const action = useActingProfile().id === profile.id ? addType : switchTo;
  return action && <Button look="neutral" style={styles.wide} {...action} />;
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingHorizontal: space.md },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 1 },
});
