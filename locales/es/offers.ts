import type * as en from '../en';
import type { Translated } from '../translated';

export const offers: Translated<typeof en.offers> = {
  title: 'Ofertas',
  validUntil: 'Válida hasta el {{date}}',
  expired: 'Caducó el {{date}}',
  noExpiry: 'Sin fecha de fin',
};
