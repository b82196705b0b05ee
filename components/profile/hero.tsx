import { tagName } from '@tarima/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork, Avatar, IconButton, RatingLine, Text } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { COLUMN_WIDTH, radius, space } from '@/constants/layout';
import { useTheme } from '@/contexts/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import { fadeInto } from '@/utils/colors';
import { dotted } from '@/utils/formats';
import { chooseNameVariant } from '@/utils/name-variant';
import { coverOf } from './cover';
import type { ProfileProps } from './profile-props';
import { useMainActions } from './use-main-actions';

/** How far below the status bar the words begin. The cover has melted away by then. */
export const NAME_DEPTH = 280;
export const TAGS_OVER_NAME = 4;
const UNDER_WORDS = 36;
/** Keeps the light status bar legible on a light cover. */
const STATUS_BAR_SCRIM = ['#00000080', '#00000000'] as const;
const AVATAR_SIZE = 72;
const ACTION_SIZE = 60;
const ACTION_GAP = 12;
const MAX_NAME_FONT_SCALE = 1.4;

export function Hero({ profile }: ProfileProps): ReactNode {
  const formats = useFormats();
  const language = useLanguage();
  const { dark } = useTheme();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const nameWidth =
    Math.min(width, COLUMN_WIDTH.readable) - 2 * space.md - ACTION_GAP - ACTION_SIZE;
  const nameScale = Math.min(useFontScale(), MAX_NAME_FONT_SCALE);
  const depth = top + NAME_DEPTH;
  const [primary] = useMainActions(profile);
  const { picture, tint } = coverOf(profile);
  const { id, type, display_name: name } = profile;
  const tags = profile.tags.slice(0, TAGS_OVER_NAME).map((tag) => tagName(tag, language));

  return (
    <View>
      <View
        style={[styles.hero, { paddingTop: depth, backgroundColor: tint }, !dark && styles.banner]}
      >
        <View style={[styles.cover, { height: depth + UNDER_WORDS }]}>
          <Artwork
            picture={picture}
            size="medium"
            seed={id}
            icon={TYPE_ICONS[type]}
            iconSize={104}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: top + space.xxl }} />
          <LinearGradient colors={fadeInto(tint)} style={styles.melt} />
        </View>
        {profile.avatar && (
          <View style={styles.avatar}>
            <Avatar profile={profile} size={AVATAR_SIZE} />
          </View>
        )}
        {tags.length > 0 && (
          <Text variant="label" tone="onArtwork">
            {dotted(...tags)}
          </Text>
        )}
        <View style={styles.foot}>
          <View style={styles.words}>
            <Text
              variant={chooseNameVariant(name, nameWidth / nameScale)}
              weight="bold"
              tone="onArtwork"
              role="heading"
              maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            >
              {name}
            </Text>
            <View style={styles.line}>
              <Text variant="detail" tone="onArtwork" style={styles.kind}>
                {formats.describeProfile(profile)}
              </Text>
              <RatingLine profile={profile} tone="onArtwork" />
            </View>
          </View>
          {primary && <IconButton look="filledOnArtwork" style={styles.primary} {...primary} />}
        </View>
      </View>
      {dark && (
        <LinearGradient
          colors={fadeInto(tint)}
          start={[0, 1]}
          end={[0, 0]}
          style={styles.afterglow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.md, paddingBottom: space.xs },
  // A deep colour fading into a light page turns muddy, so there it ends with an edge.
  banner: {
    marginBottom: 12,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radius.xxl,
    borderBottomRightRadius: radius.xxl,
  },
  cover: { position: 'absolute', top: 0, left: 0, right: 0, justifyContent: 'space-between' },
  melt: { height: 190, marginBottom: -1 },
  afterglow: { height: 240, marginBottom: -240, pointerEvents: 'none' },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE - 12,
    marginBottom: 12,
    borderRadius: AVATAR_SIZE / 4,
    boxShadow: '0 0 0 2px #ffffff40, 0 6px 20px #00000066',
  },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: ACTION_GAP },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  kind: { flexShrink: 1 },
  primary: { width: ACTION_SIZE, height: ACTION_SIZE, borderRadius: 20 },
});
