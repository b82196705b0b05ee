import type * as en from '../en';
import type { Translated } from '../translated';

export const feed: Translated<typeof en.feed> = {
  greeting: 'Qué bien oírte',
  empty: 'Sigue perfiles o haz tu primera publicación',
  suggestions: 'Perfiles que seguir',
};
