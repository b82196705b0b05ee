import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space } from '@/constants/layout';
import { InSheet } from '@/contexts/in-sheet';
import { themedStyles } from '@/contexts/theme';
import { useBackKey } from '@/hooks/use-back-key';
import { useLatest } from '@/hooks/use-latest';
import type { Overlay } from '@/hooks/use-overlay';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface SheetProps {
  overlay: Pick<Overlay, 'isOpen' | 'close'>;
  title: string;
  /** Keeps the title for screen readers alone. */
  untitled?: boolean;
  /** Fills the window, with `header` and `footer` pinned. Otherwise the sheet fits its content. */
  tall?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

const FULL_HEIGHT = ['100%'];

/**
 * A bottom sheet. Its content is drawn at the app's root, so a screen's own contexts (its form,
 * its route) do not reach it: pass what it needs as props.
 */
export function Sheet({
  overlay,
  title,
  untitled = false,
  tall = false,
  header,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  // The library's animation callbacks can hold an `onDismiss` from an earlier render.
  const latestOverlay = useLatest(overlay);
  const [dismissalCount, setDismissalCount] = useState(0);

  useBackKey(overlay.isOpen, overlay.close);
  useEffect(() => {
    if (overlay.isOpen === isPresented.current) return;
    isPresented.current = overlay.isOpen;
    Keyboard.dismiss();
    if (overlay.isOpen) modal.current?.present();
    else modal.current?.dismiss();
  }, [overlay.isOpen, dismissalCount]);

  function handleDismissed(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    latestOverlay.current.close();
    // Presents the sheet again if `close` only asked for confirmation.
    setDismissalCount((count) => count + 1);
  }

  const head = (
    <>
      {!untitled && (
        <View style={styles.head}>
          <Text variant="title" role="heading" aria-level={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={overlay.close} />
        </View>
      )}
      {header}
    </>
  );
  const dialog = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: overlay.close,
  } as const;

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismissed}
      stackBehavior="push"
      // Over-drag adds padding below the sheet, into which a browser could scroll its title away.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableDynamicSizing={!tall}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      topInset={insets.top + space.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH.readable) / 2) }}
    >
      <InSheet value>
        {tall ? (
          <View {...dialog} style={styles.fill}>
            {head}
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {children}
            </BottomSheetScrollView>
            <Footer>{footer}</Footer>
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View {...dialog}>
              {head}
              {children}
              <Footer>{footer}</Footer>
            </View>
          </BottomSheetScrollView>
        )}
      </InSheet>
    </BottomSheetModal>
  );
}

/** Reads the inset where the sheet is drawn: under a docked player, its screen's inset is zero. */
function Footer({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().ground]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  ground: {
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.raised,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 12,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  footer: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.md },
  fill: { flex: 1 },
}));
