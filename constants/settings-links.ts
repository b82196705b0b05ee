import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { IconName } from './icons';

export interface LinkGroup {
  readonly title: ParseKeys;
  readonly links: readonly { icon: IconName; title: ParseKeys; detail?: ParseKeys; href: Href }[];
}

export const HELP_LINKS: LinkGroup = {
  title: 'settings.about',
  links: [
    { icon: 'support-agent', title: 'support.title', detail: 'support.detail', href: '/support' },
    { icon: 'gavel', title: 'settings.terms', href: '/legal/terms' },
    { icon: 'shield', title: 'settings.privacy', href: '/legal/privacy' },
    { icon: 'favorite', title: 'settings.credits', href: '/legal/credits' },
  ],
};
