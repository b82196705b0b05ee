import type * as en from '../en';
import type { Translated } from '../translated';

export const ratings: Translated<typeof en.ratings> = {
  title: 'Valoraciones',
  count_one: '{{total}} valoración',
  count_other: '{{total}} valoraciones',
  stars_one: '{{stars}} estrella',
  stars_other: '{{stars}} estrellas',
  loadFailed: 'No se han cargado las últimas valoraciones.',
  none: 'Aún no hay valoraciones',
  noneHint: '¿Habéis tocado, trabajado o hecho algún trato? Cuenta cómo fue.',
  noneOwnHint: 'Comparte tu perfil con quienes han trabajado contigo para que lo valoren.',
  rate: 'Valorar',
  rateNamed: 'Valora a {{name}}',
  yours: 'Tu valoración',
  text: '¿Qué tal fue? (opcional)',
  shownAs: 'Los miembros lo verán con el nombre {{name}}.',
  edit: 'Editar tu valoración',
  remove: 'Quitar tu valoración',
  removeTitle: '¿Quitar tu valoración?',
};
