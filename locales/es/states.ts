import type * as en from '../en';
import type { Translated } from '../translated';

export const states: Translated<typeof en.states> = {
  offline: 'Sin conexión',
  offlineTitle: 'No hay conexión',
  offlineHint: 'Se cargará en cuanto vuelva la conexión.',
  failed: 'No se ha podido cargar',
  gone: 'Aquí no hay nada',
  goBack: 'Volver',
  noSuchScreen: 'Este enlace no lleva a ninguna parte de Tarima.',
  crashTitle: 'Se ha roto una cuerda',
  crashHint: 'Algo ha fallado en la aplicación. Tus borradores están a salvo.',
  suspendedTitle: 'Tu cuenta está suspendida',
  suspendedHint: 'Tus perfiles y publicaciones están ocultos hasta que se restablezca.',
};
