import type * as en from '../en';
import type { Translated } from '../translated';

export const comments: Translated<typeof en.comments> = {
  title: 'Comentarios',
  empty: 'Aún no hay comentarios. Anímate a escribir el primero.',
  add: 'Añade un comentario',
  as: 'Comentas como {{name}}',
  byAuthor: 'Comentario de {{name}}',
  delete: 'Eliminar comentario',
  deleteTitle: '¿Eliminar este comentario?',
};
