import type * as en from '../en';
import type { Translated } from '../translated';

export const links: Translated<typeof en.links> = {
  copied: 'Enlace copiado',
  notShared: 'No se ha podido compartir el enlace',
  notOpened: 'Ninguna aplicación de este dispositivo puede abrirlo',
};
