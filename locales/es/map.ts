import type * as en from '../en';
import type { Translated } from '../translated';

export const map: Translated<typeof en.map> = {
  pin: 'Punto',
  origin: 'Desde dónde buscas',
  cluster: '{{count}} resultados aquí. Acercar',
  sharedMarker: '{{name}} y {{others}} más',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
};
