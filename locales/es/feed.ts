import type * as en from '../en';
import type { Translated } from '../translated';

export const feed: Translated<typeof en.feed> = {
  greeting: 'Nos alegra oírte',
  empty: 'Sigue perfiles o haz tu primera publicación',
  firstPostHint: 'Con una foto, un tema o tu próxima fecha te encontrará la gente de tu zona.',
  firstPost: 'Crear una publicación',
  suggestions: 'Perfiles para seguir',
};
