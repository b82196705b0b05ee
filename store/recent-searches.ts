import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Wish } from '@/utils/search';
import { deviceStorage } from './device-storage';

const MOST_KEPT = 8;

interface RecentSearches {
  /** Whose they are. Nobody else on this device is shown them. */
  userId: string | null;
  wishes: readonly Wish[];
}

const NONE: RecentSearches = { userId: null, wishes: [] };

const useStore = create<RecentSearches>()(
  persist(() => NONE, { name: 'tarima.searches', storage: deviceStorage() }),
);

function wishesOf(userId: string, stored: RecentSearches): readonly Wish[] {
  return stored.userId === userId ? stored.wishes : NONE.wishes;
}

export function useRecentSearches(userId: string): readonly Wish[] {
  return useStore((stored) => wishesOf(userId, stored));
}

export function rememberSearch(userId: string, wish: Wish): void {
  const spelled = (search: Wish): string => JSON.stringify(search).toLowerCase();
  useStore.setState((stored) => {
    const others = wishesOf(userId, stored).filter((other) => spelled(other) !== spelled(wish));
    return { userId, wishes: [wish, ...others].slice(0, MOST_KEPT) };
  });
}

export function forgetSearches(): void {
  useStore.setState(NONE);
}
