import { SEARCH_TEXT_LIMIT } from '@tarima/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, ScreenStatusBar, SearchField } from '@/components/ui';
import { space } from '@/constants/layout';
import { themedStyles, useTheme } from '@/contexts/theme';

export const BANNER_RADIUS = 36;
export const USUAL_FOLD_HEIGHT = 116;

interface BannerProps {
  text: string;
  onType: (text: string) => void;
  onSubmit: () => void;
  onLeave: () => void;
  /** During a search only the field shows, however the page is scrolled. */
  isFolded: boolean;
  scrolled: SharedValue<number>;
  /** The height of the children, which hang over the page until it is scrolled. */
  foldHeight: number;
  onFoldHeight: (height: number) => void;
}

/** The search field under a head that folds away. The field stays mounted, and so keeps the focus. */
export function Banner({
  text,
  onType,
  onSubmit,
  onLeave,
  isFolded,
  scrolled,
  foldHeight,
  onFoldHeight,
  children,
}: PropsWithChildren<BannerProps>): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const forced = useDerivedValue(() => withTiming(isFolded ? 1 : 0, { duration: 200 }));
  const folded = useDerivedValue(() => clamp(scrolled.get() / foldHeight, forced.get(), 1));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: -folded.get() * foldHeight }],
  }));
  const fade = useAnimatedStyle(() => ({ opacity: clamp(1.2 - 1.6 * folded.get(), 0, 1) }));

  return (
    <Animated.View style={[styles.banner, { paddingTop: top, marginBottom: -foldHeight }, slide]}>
      <ScreenStatusBar style={dark ? 'dark' : 'light'} />
      {isFolded ? (
        <View style={{ height: foldHeight }} />
      ) : (
        <Animated.View
          // In a browser, a tab that is out of sight measures nothing.
          onLayout={({ nativeEvent }) => onFoldHeight(nativeEvent.layout.height || foldHeight)}
          style={fade}
        >
          {children}
        </Animated.View>
      )}
      <View style={[styles.line, isFolded && styles.foldedLine]}>
        {isFolded && (
          <IconButton
            icon="arrow-back"
            tone="onPrimary"
            label={t('discover.leave')}
            onPress={onLeave}
          />
        )}
        <SearchField
          label={t('discover.field')}
          value={text}
          onChangeText={onType}
          onSubmitEditing={onSubmit}
          maxLength={SEARCH_TEXT_LIMIT.max}
          boxStyle={styles.field}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    zIndex: 1,
    borderBottomLeftRadius: BANNER_RADIUS,
    borderBottomRightRadius: BANNER_RADIUS,
    backgroundColor: colors.primary,
  },
  line: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  foldedLine: { paddingLeft: space.sm },
  field: { flex: 1, backgroundColor: colors.background },
}));
