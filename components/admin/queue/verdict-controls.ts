import { PRESET_REASONS, type PresetReason } from '@tarima/contract';
import type { Shortcuts } from '@/hooks/use-shortcuts';

/** What the phone's bar, the wide window's panel and the keyboard can do with the current post. */
export interface VerdictControls {
  /** True just after a verdict, so that a double tap cannot decide the next post unseen. */
  isCoolingDown: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  approve: () => void;
  reject: (reason: PresetReason) => void;
  openRejectionPrompt: () => void;
  selectPrevious: () => void;
  selectNext: () => void;
}

export const SHORTCUT_KEYS = { approve: 'a', reject: 'r', previous: 'k', next: 'j' } as const;

export function getReasonShortcutKey(reason: PresetReason): string {
  return String(PRESET_REASONS.indexOf(reason) + 1);
}

export function buildShortcuts(controls: VerdictControls): Shortcuts {
  const reasonShortcuts = PRESET_REASONS.map(
    (reason) => [getReasonShortcutKey(reason), () => controls.reject(reason)] as const,
  );
  return {
    [SHORTCUT_KEYS.approve]: controls.approve,
    [SHORTCUT_KEYS.reject]: controls.openRejectionPrompt,
    [SHORTCUT_KEYS.previous]: controls.selectPrevious,
    [SHORTCUT_KEYS.next]: controls.selectNext,
    ...Object.fromEntries(reasonShortcuts),
  };
}
