import { create } from 'zustand';

interface ToastOptions {
  description?: string;
  /** Pressing it also dismisses the toast. */
  action?: { label: string; onClick: () => void } | false | null;
}

export interface ToastRequest extends ToastOptions {
  variant: 'success' | 'error' | 'info';
  message: string;
}

/** The toast library loads after the first screen, so requests wait here until it takes them. */
export const useToastQueue = create<{ requests: ToastRequest[] }>(() => ({ requests: [] }));

function createEnqueuer(variant: ToastRequest['variant']) {
  return (message: string, options?: ToastOptions): void =>
    useToastQueue.setState(({ requests }) => ({
      requests: [...requests, { variant, message, ...options }],
    }));
}

export const toast = {
  success: createEnqueuer('success'),
  error: createEnqueuer('error'),
  info: createEnqueuer('info'),
};

export function drainToastQueue(): ToastRequest[] {
  const { requests } = useToastQueue.getState();
  if (requests.length > 0) useToastQueue.setState({ requests: [] });
  return requests;
}
