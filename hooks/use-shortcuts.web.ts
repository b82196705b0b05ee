import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLatest } from './use-latest';
import type { Shortcuts } from './use-shortcuts';

export const SUPPORTS_SHORTCUTS: boolean = true;

/** A held key, a browser shortcut, typing, and any key under a sheet or a dialog are ignored. */
function isShortcutEvent(event: KeyboardEvent): boolean {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  const isModalOpen = document.querySelector('[aria-modal="true"]') !== null;
  return !event.repeat && !hasModifier && !isTyping && !isModalOpen;
}

/** Binds single keys while the calling screen is focused. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const latestShortcuts = useLatest(shortcuts);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    function handleKeyDown(event: KeyboardEvent): void {
      const handler = isShortcutEvent(event) && latestShortcuts.current[event.key.toLowerCase()];
      if (!handler) return;
      event.preventDefault();
      handler();
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isFocused, latestShortcuts]);
}
