import { dialString, type Profile } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui';
import { useStartConversation } from '@/hooks/conversations';
import { openLink } from '@/services/open-link';
import { useOwnActions } from './use-own-actions';

export function call(phone: string): void {
  openLink(`tel:${dialString(phone)}`);
}

/** The first is the square button beside the name. The others stand beside Follow. */
export function useMainActions(profile: Profile): Required<Action>[] {
  const { t } = useTranslation();
  const { edit } = useOwnActions(profile);
  const { start } = useStartConversation();
  if (profile.own) return [edit];

  const { phone, website } = profile.details;
  const actions: Required<Action>[] = [];
  if (profile.contact_in_app && !profile.blocked) {
    actions.push({
      icon: 'chat',
      label: t('chat.start'),
      onPress: () => start({ profileId: profile.id }),
    });
  }
  if (phone) actions.push({ icon: 'call', label: t('profile.call'), onPress: () => call(phone) });
  if (website) {
    actions.push({
      icon: 'language',
      label: t('profile.website'),
      onPress: () => openLink(website),
    });
  }
  return actions;
}
