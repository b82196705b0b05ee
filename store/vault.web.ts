import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. The page's Content-Security-Policy keeps other scripts out. */
export const vault: StateStorage = localStorage;
