import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile, useMe } from '@/contexts/member';
import { themedStyles } from '@/contexts/theme';
import { useActAs } from '@/hooks/profiles';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';

/** Chooses the acting profile, for a member who has more than one. */
export function ProfileSwitch(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { profiles } = useMe();
  const acting = useActingProfile();
  const actAs = useActAs();
  if (profiles.length < 2) return null;

  return (
    <View style={styles.block}>
      <Text variant="caption" tone="muted" centered>
        {t('profile.actingAs')}
      </Text>
      <View role="radiogroup" aria-label={t('profile.actingAs')} style={styles.profiles}>
        {profiles.map((profile) => {
          const isActing = profile.id === acting.id;
          const type = formats.type(profile.type);
          return (
            <Touchable
              key={profile.id}
              role="radio"
              aria-checked={isActing}
              aria-label={dotted(profile.display_name, type)}
              onPress={() => actAs(profile.id)}
              style={styles.profile}
            >
              <View style={[styles.ring, isActing && styles.acting]}>
                <Avatar profile={profile} />
              </View>
              <Text
                variant="caption"
                tone={isActing ? 'primary' : 'muted'}
                centered
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
              >
                {type}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  profiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.sm },
  profile: { width: 88, alignItems: 'center', gap: space.xs },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: 17 },
  acting: { borderColor: colors.primary },
}));
