import type * as en from '../en';
import type { Translated } from '../translated';

export const controls: Translated<typeof en.controls> = {
  search: 'Buscar',
  searchOrAdd: 'Busca o escribe lo que quieras',
  useWords: 'Usar «{{words}}»',
  noMatch: 'No hay nada que se llame «{{words}}».',
  more: 'Más',
  choose: 'Elegir',
  clear: 'Borrar: {{label}}',
  less: 'Reducir: {{label}}',
  greater: 'Aumentar: {{label}}',
  readAs: 'Se entiende como {{amount}}',
  currency: 'Moneda',
  chooseTown: 'Elige una localidad',
  townSearch: 'Ciudad o pueblo',
  townUnlisted: 'Para un lugar que no está en la lista',
  townsFailed: 'No se han cargado las sugerencias.',
  townCredit: 'Localidades de GeoNames (CC BY 4.0)',
  library: 'Elegir de la galería',
  camera: 'Usar la cámara',
  cameraRefused: 'Tarima no tiene permiso para usar la cámara',
  openSettings: 'Abrir ajustes',
  unreadablePicture: 'Ese archivo no se puede leer como imagen',
};
