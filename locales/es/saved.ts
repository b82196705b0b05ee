import type * as en from '../en';
import type { Translated } from '../translated';

export const saved: Translated<typeof en.saved> = {
  title: 'Guardados',
  add: 'Guardar {{name}}',
  remove: 'Quitar {{name}} de Guardados',
  removed: 'Has quitado {{name}} de Guardados',
  undo: 'Deshacer',
  empty: 'Aún no has guardado nada',
  emptyHint: 'Toca el marcador de un sitio para tenerlo aquí. Solo tú ves esta lista.',
  discover: 'Descubrir sitios',
};
