import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { IconName } from './icons';

export interface LinkGroup {
  readonly title: ParseKeys;
  readonly links: readonly { icon: IconName; title: ParseKeys; detail?: ParseKeys; href: Href }[];
}

export const NOTIFICATION_LINKS: LinkGroup = {
  title: 'notifications.settings.group',
  links: [
    {
      icon: 'notifications',
      title: 'notifications.title',
      detail: 'notifications.settings.detail',
      href: '/settings/notifications',
    },
    { icon: 'block', title: 'blocks.title', detail: 'blocks.detail', href: '/settings/blocked' },
  ],
};

export const HELP_LINKS: LinkGroup = {
  title: 'settings.about',
  links: [
    { icon: 'support-agent', title: 'support.title', detail: 'support.detail', href: '/support' },
    { icon: 'gavel', title: 'settings.terms', href: '/legal/terms' },
    { icon: 'shield', title: 'settings.privacy', href: '/legal/privacy' },
    { icon: 'favorite', title: 'settings.credits', href: '/legal/credits' },
  ],
};
