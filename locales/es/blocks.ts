import type * as en from '../en';
import type { Translated } from '../translated';

export const blocks: Translated<typeof en.blocks> = {
  title: 'Personas bloqueadas',
  detail: 'No pueden escribirte ni seguirte',
  block: 'Bloquear',
  unblock: 'Desbloquear',
  unblockNamed: 'Desbloquear a {{name}}',
  confirmTitle: '¿Bloquear a {{name}}?',
  confirmHint:
    'No podréis escribiros, seguiros, valoraros ni ver vuestras publicaciones desde ninguno de vuestros perfiles. Puedes deshacerlo en Ajustes.',
  blocked: 'Has bloqueado a {{name}}',
  blockedByYou: 'Has bloqueado a este usuario',
  empty: {
    title: 'No has bloqueado a nadie',
    hint: 'Para bloquear a alguien, abre el menú de su perfil o de vuestro chat.',
  },
};
