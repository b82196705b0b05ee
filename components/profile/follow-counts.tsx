import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';
import type { ProfileProps } from './profile-props';

interface FollowCountsProps extends ProfileProps {
  centered?: boolean;
  onLeave?: () => void;
}

/** "12 followers" and "3 following", each leading to its list. */
export function FollowCounts({ profile, centered = false, onLeave }: FollowCountsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const counts = [
    ['followers', profile.follower_count],
    ['following', profile.following_count],
  ] as const;

  return (
    <View style={[styles.counts, centered && styles.centered]}>
      {counts.map(([list, count]) => (
        <Touchable
          key={list}
          onPress={() => {
            onLeave?.();
            router.push(`/profile/${profile.id}/${list}`);
          }}
          style={styles.count}
        >
          <Text variant="detail" tone="muted">
            <Text variant="label" weight="bold">
              {formats.number(count)}
            </Text>
            {` ${t(`profile.counts.${list}`, { count })}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  centered: { justifyContent: 'center' },
  count: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
