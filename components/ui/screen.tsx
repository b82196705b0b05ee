import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

interface ScreenProps {
  width?: keyof typeof COLUMN_WIDTH;
  /** Lets a cover or a banner run under the status bar. It then minds the inset itself. */
  bleed?: boolean;
}

/** The ground of every screen: clear of the status bar, and a centred column in a wide window. */
export function Screen({
  width = 'readable',
  bleed = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: bleed ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.ground, safeArea]}>
      <View style={[styles.column, { maxWidth: COLUMN_WIDTH[width] }]}>{children}</View>
    </View>
  );
}

/** A screen's scrolling body, with its side margins and room for the home bar. */
export function ScreenScroll({
  centered = false,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { centered?: boolean }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.body,
        centered && styles.centered,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  body: { gap: space.lg, paddingTop: space.sm, paddingHorizontal: space.md },
}));
