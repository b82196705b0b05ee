import type { ReactNode } from 'react';
import { Toaster as SonnerToaster } from 'sonner-native';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { themedStyles, useTheme } from '@/contexts/theme';
import { Icon } from './icon';

const ICONS = {
  success: <Icon name="check-circle" size={20} tone="success" />,
  error: <Icon name="error" size={20} tone="error" />,
  info: <Icon name="info" size={20} tone="primary" />,
};

/** Draws the current toasts. Not in ./index, which keeps sonner-native out of the first load. */
export function Toaster(): ReactNode {
  const styles = useStyles();
  return (
    <SonnerToaster
      theme={useTheme().dark ? 'dark' : 'light'}
      icons={ICONS}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionLabel,
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.containerHigh,
  },
  title: { ...TEXT_STYLES.label, fontWeight: 'normal', color: colors.text },
  description: { ...TEXT_STYLES.detail, color: colors.muted },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderWidth: 0,
    backgroundColor: colors.primary,
  },
  actionLabel: { ...TEXT_STYLES.label, fontWeight: 'normal', color: colors.onPrimary },
}));
