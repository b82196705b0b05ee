import type * as en from '../en';
import type { Translated } from '../translated';

export const feed: Translated<typeof en.feed> = {
  greeting: 'Nos alegra oírte',
  empty: 'Sigue perfiles o haz tu primera publicación',
  suggestions: 'Perfiles para seguir',
};
