import type { ProfileType } from '@tarima/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ProfileValues } from '@/utils/profile-values';
import { deviceStorage } from './device-storage';

interface FormDraft {
  /** What has been entered and not saved. */
  values?: ProfileValues;
  /** The idempotency key of its first save, once that has been tried. */
  sentAs?: string;
}

/** How far one account has come in Profile Setup. */
export interface Setup {
  types: ProfileType[];
  /** The type whose form is open. Null while types are being chosen. */
  current: ProfileType | null;
  /** Begun without any profile: the rest of the app waits until it is finished. */
  isFirst: boolean;
  forms: Partial<Record<ProfileType, FormDraft>>;
}

const NOT_BEGUN: Setup = { types: [], current: null, isFirst: false, forms: {} };

/** By account, so that the next person on this phone sees nothing of it. */
export const useSetups = create<Partial<Record<string, Setup>>>()(
  persist(() => ({}), { name: 'tarima.setup', storage: deviceStorage() }),
);

export function setupOf(userId: string): Setup {
  return useSetups.getState()[userId] ?? NOT_BEGUN;
}

export function useSetup<Part>(userId: string, select: (setup: Setup) => Part): Part {
  return useSetups((setups) => select(setups[userId] ?? NOT_BEGUN));
}

export function changeSetup(userId: string, changes: Partial<Setup>): void {
  useSetups.setState({ [userId]: { ...setupOf(userId), ...changes } });
}

export function changeFormDraft(userId: string, type: ProfileType, changes: FormDraft): void {
  const { forms } = setupOf(userId);
  changeSetup(userId, { forms: { ...forms, [type]: { ...forms[type], ...changes } } });
}

export function dropSetup(userId: string): void {
  useSetups.setState({ [userId]: undefined });
}
