import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SaveButton } from '@/components/discover/save-button';
import { IconButton, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useOverlay } from '@/hooks/use-overlay';
import { useShare } from '@/hooks/use-share';
import { goBack } from '@/services/navigation';
import { coverOf } from './cover';
import { ProfileMenu } from './profile-menu';
import type { ProfileProps } from './profile-props';

/** Buttons that float on the cover, and become a `solid` bar with the name once that is gone. */
export function ProfileBar({ profile, solid }: ProfileProps & { solid: boolean }): ReactNode {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  const menu = useOverlay();
  const share = useShare();
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(solid ? 1 : 0, { duration: 160 }) }));
  const look = solid
    ? ({ look: 'plain', tone: 'onArtwork' } as const)
    : ({ look: 'onArtwork' } as const);
  const shareAction = {
    icon: 'share',
    label: t('common.share'),
    onPress: () => share({ title: profile.display_name, path: `/profile/${profile.id}` }),
  } as const;

  return (
    <View style={[styles.bar, !solid && styles.seeThrough, { paddingTop }]}>
      <Animated.View style={[styles.ground, { backgroundColor: coverOf(profile).tint }, fade]} />
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} {...look} />
      <Text
        variant="section"
        tone="onArtwork"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        aria-hidden
        style={styles.name}
      >
        {solid && profile.display_name}
      </Text>
      {/* The menu has it too, so it gives its room to the name. */}
      {!solid && <IconButton {...shareAction} {...look} />}
      {!profile.own && <SaveButton profile={profile} {...look} />}
      <IconButton icon="more-vert" label={t('common.more')} onPress={menu.open} {...look} />
      <ProfileMenu profile={profile} overlay={menu} share={shareAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  seeThrough: { pointerEvents: 'box-none' },
  ground: { position: 'absolute', inset: 0 },
  name: { flex: 1 },
});
