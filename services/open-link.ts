import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { i18n } from '@/locales/i18n';

/** Hands an address to another app, or to a new tab. A tablet may have no app for `tel:`. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => toast.error(i18n.t('links.notOpened')));
}
