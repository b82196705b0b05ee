import { Linking } from 'react-native';
import { i18n } from '@/locales/i18n';
import { toast } from '@/store/toasts';

/** Hands an address to another app, or to a new tab. A tablet may have no app for `tel:`. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => toast.error(i18n.t('links.notOpened')));
}
