import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Shelf, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import type { ProfileProps } from './profile-props';

/** The member's other types. They replace this screen, so Back does not retrace them all. */
export function OtherProfiles({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  if (profile.other_profiles.length === 0) return null;

  return (
    <Shelf title={t(profile.own ? 'profile.ownOthers' : 'profile.others')}>
      {profile.other_profiles.map((other) => (
        <Touchable
          key={other.id}
          onPress={() => router.replace(`/profile/${other.id}`)}
          style={styles.other}
        >
          <Avatar profile={other} />
          <View style={styles.words}>
            <Text variant="label" numberOfLines={1}>
              {other.display_name}
            </Text>
            <Text variant="caption" weight="regular" tone="muted" numberOfLines={1}>
              {formats.type(other.type)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Shelf>
  );
}

const useStyles = themedStyles((colors) => ({
  other: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: 20,
    backgroundColor: colors.containerLow,
  },
  words: { maxWidth: 180 },
}));
