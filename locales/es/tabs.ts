import type * as en from '../en';
import type { Translated } from '../translated';

export const tabs: Translated<typeof en.tabs> = {
  feed: 'Inicio',
  discover: 'Descubrir',
  marketplace: 'Mercado',
  chats: 'Chats',
  you: 'Tú',
};
