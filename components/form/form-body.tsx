import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from '@/components/ui';
import { space } from '@/constants/layout';
import { Reveal } from '@/contexts/reveal';
import { themedStyles } from '@/contexts/theme';

/**
 * The rest of a screen that holds a form. The fields scroll, the footer stays pinned, and both the
 * footer and the focused field keep above the keyboard.
 */
export function FormBody({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const fields = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const reveal = useCallback((field: View): void => {
    if (!fields.current) return;
    field.measureLayout(fields.current, (_left, top) => {
      scroller.current?.scrollTo({ y: Math.max(0, top - space.lg) });
    });
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight - bottom + space.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fields} collapsable={false} style={styles.fields}>
          <Reveal value={reveal}>{children}</Reveal>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom + space.md }]}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fields: { gap: 20, padding: space.md, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.background,
  },
}));
