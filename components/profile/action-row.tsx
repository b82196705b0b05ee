import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockedNotice } from '@/components/blocks/blocked-notice';
import { OpenLine } from '@/components/discover/open-line';
import { Button, IconButton } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { themedStyles } from '@/contexts/theme';
import { useFollow } from '@/hooks/follows';
import { useActAs } from '@/hooks/profiles';
import { translucent } from '@/utils/colors';
import { FollowCounts } from './follow-counts';
import type { ProfileProps } from './profile-props';
import { useMainActions } from './use-main-actions';
import { useOwnActions } from './use-own-actions';

export function ActionRow({ profile }: ProfileProps): ReactNode {
  const styles = useStyles();
  const [, ...others] = useMainActions(profile);
  return (
    <View style={styles.block}>
      <View>
        <OpenLine profile={profile} />
        <FollowCounts profile={profile} />
      </View>
      {profile.blocked && <BlockedNotice blockedUserId={profile.user_id} />}
      <View style={styles.buttons}>
        {profile.own && <OwnersButton profile={profile} />}
        {!profile.own && !profile.blocked && <FollowButton profile={profile} />}
        {others.map((action) => (
          <IconButton key={action.label} look="neutral" style={styles.neutral} {...action} />
        ))}
      </View>
    </View>
  );
}

function FollowButton({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isFollowing, toggle } = useFollow(profile);
  return (
    <Button
      look={isFollowing ? 'neutral' : 'tonal'}
      icon={isFollowing ? 'check' : 'person-add'}
      label={t(isFollowing ? 'profile.following' : 'profile.follow')}
      onPress={toggle}
      style={[styles.wide, isFollowing && styles.neutral]}
    />
  );
}

function OwnersButton({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const actAs = useActAs();
  const { addType } = useOwnActions(profile);
  const switchTo = {
    icon: 'swap-horiz',
    label: t('profile.actAs'),
    onPress: () => actAs(profile.id),
  } as const;
  const action = useActingProfile().id === profile.id ? addType : switchTo;
  return action && <Button look="neutral" style={[styles.wide, styles.neutral]} {...action} />;
}

const useStyles = themedStyles((colors) => ({
  block: { gap: space.xs, paddingHorizontal: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { flexGrow: 1, maxWidth: '100%' },
  // Translucent, so that it takes on the tint that the cover casts behind it.
  neutral: { backgroundColor: translucent(colors.outline, 0.22) },
}));
