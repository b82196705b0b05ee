import type { ParseKeys } from 'i18next';
import type { IconName } from './icons';

export interface Tab {
  /** The route's file under `app/(member)/(tabs)`. */
  readonly route: string;
  readonly label: ParseKeys;
  readonly icon: IconName;
}

export const TABS: readonly Tab[] = [
  { route: 'index', label: 'tabs.feed', icon: 'home' },
  { route: 'discover', label: 'tabs.discover', icon: 'explore' },
  { route: 'marketplace', label: 'tabs.marketplace', icon: 'storefront' },
  { route: 'chats', label: 'tabs.chats', icon: 'forum' },
];
