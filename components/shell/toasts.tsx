import { useEffect, type ReactNode } from 'react';
import { toast, Toaster } from 'sonner-native';
import { Icon } from '@/components/ui';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { themedStyles, useTheme } from '@/contexts/theme';
import { drainToastQueue, useToastQueue, type ToastRequest } from '@/store/toasts';

const ICONS = {
  success: <Icon name="check-circle" size={20} tone="success" />,
  error: <Icon name="error" size={20} tone="error" />,
  info: <Icon name="info" size={20} tone="primary" />,
};

function showToast({ variant, message, description, action }: ToastRequest): void {
  const button = action && {
    label: action.label,
    onClick(): void {
      toast.dismiss(toastId);
      action.onClick();
    },
  };
  const toastId = toast[variant](message, { description, action: button });
}

export function Toasts(): ReactNode {
  const styles = useStyles();
  const { requests } = useToastQueue();
  useEffect(() => drainToastQueue().forEach(showToast), [requests]);

  return (
    <Toaster
      theme={useTheme().dark ? 'dark' : 'light'}
      icons={ICONS}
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
