import { create } from 'zustand';

export type SharedPath = `/${'post' | 'profile'}/${string}`;

/** A shared post or profile that someone opened before signing in. */
export const useWaitingLink = create<{ path: SharedPath | null }>(() => ({ path: null }));
