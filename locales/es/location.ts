import type * as en from '../en';
import type { Translated } from '../translated';

export const location: Translated<typeof en.location> = {
  denied: 'Tarima no tiene permiso para usar tu ubicación',
  blocked: 'La ubicación está desactivada para Tarima en los ajustes',
  off: 'La ubicación está desactivada en este dispositivo',
  no_fix: 'No hemos podido encontrar tu posición',
  allowInBrowser:
    'Permite la ubicación para este sitio en los ajustes del navegador y vuelve a intentarlo',
};
