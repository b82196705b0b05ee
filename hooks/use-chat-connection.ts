import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { useSession } from '@/store/session';
import { useAccount } from './account';
import { useChatListeners } from './use-chat-listeners';
import { useForeground } from './use-foreground';
import { useOnline } from './use-online';

/** Keeps the socket open while the server is reachable, and closes it on unmount. */
export function useChatConnection(userId: string): void {
  const { chat } = useServices();
  const token = useSession((session) => session.token);
  const listeners = useChatListeners(userId);
  const isOnline = useOnline();
  // The offline copy would overwrite what events had changed before it was restored.
  const isRestoring = useIsRestoring();
  const isForeground = useForeground();
  // The server refuses a suspended account's handshake, after which Socket.IO stops retrying.
  const isSuspended = useAccount().data === 'suspended';

  // Declared first, so that on mount it does not interrupt the connection opened below.
  useEffect(() => {
    if (isForeground && !isSuspended) chat.reconnect();
  }, [chat, isForeground, isSuspended]);

  useEffect(() => {
    if (!token || !isOnline || isRestoring) return;
    chat.connect(token, listeners);
    return () => chat.disconnect();
  }, [chat, isOnline, isRestoring, listeners, token]);
}
