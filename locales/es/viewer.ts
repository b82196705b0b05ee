import type * as en from '../en';
import type { Translated } from '../translated';

export const viewer: Translated<typeof en.viewer> = {
  title: 'Fotos',
  photo: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
};
