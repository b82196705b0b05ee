import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/store/session';
import { useWaitingLink, type SharedPath } from '@/store/waiting-link';

const SHARED_PATH = /\/(post|profile)\/[0-9a-f-]{36}/;

export function useKeepLinkUntilSignIn(): void {
  const url = useLinkingURL();
  useEffect(() => {
    const path = SHARED_PATH.exec(url ?? '')?.[0];
    if (path && !useSession.getState().token) useWaitingLink.setState({ path: path as SharedPath });
  }, [url]);
}

export function useOpenWaitingLink(): void {
  useEffect(() => {
    const { path } = useWaitingLink.getState();
    if (!path) return;
    useWaitingLink.setState({ path: null });
    router.push(path);
  }, []);
}
