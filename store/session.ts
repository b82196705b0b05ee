import type { Session } from '@tarima/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { vault } from './vault';

interface SignIn {
  token: string | null;
  userId: string | null;
  /** The profile that the member chose to act as. Until they choose, it is their oldest. */
  profileId: string | null;
}

const SIGNED_OUT: SignIn = { token: null, userId: null, profileId: null };

export const useSession = create<SignIn>()(
  persist(() => SIGNED_OUT, { name: 'tarima.session', storage: createJSONStorage(() => vault) }),
);

export function beginSession({ token, user }: Session): void {
  useSession.setState({ token, userId: user.id, profileId: null });
}

export function endSession(): void {
  useSession.setState(SIGNED_OUT);
}

export function actAs(profileId: string | null): void {
  useSession.setState({ profileId });
}
