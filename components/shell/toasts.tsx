import { useEffect, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Toaster } from '@/components/ui/toaster';
import { drainToastQueue, useToastQueue, type ToastRequest } from '@/store/toasts';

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
  const { requests } = useToastQueue();
  useEffect(() => drainToastQueue().forEach(showToast), [requests]);

  return <Toaster />;
}
