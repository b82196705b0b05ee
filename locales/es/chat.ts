import type * as en from '../en';
import type { Translated } from '../translated';

export const chat: Translated<typeof en.chat> = {
  lead: {
    default: 'Bolos, locales y equipo',
    unread_one: '{{count}} mensaje sin leer',
    unread_other: '{{count}} mensajes sin leer',
  },
  empty: {
    title: 'Aún no tienes chats',
    hint: 'Escribe a un grupo, a un local o a quien vende algo desde su perfil o su publicación.',
    action: 'Buscar a alguien',
  },
  start: 'Enviar mensaje',
  deletedAccount: 'Cuenta eliminada',
  unavailableAccount: 'Cuenta no disponible',
  noMessages: 'Aún no hay mensajes',
  privacyHint: 'Los demás miembros no pueden ver esta conversación.',
  ownPreview: 'Tú: {{text}}',
  draftPreview: 'Borrador: {{text}}',
  photo: 'Foto',
  unavailable: 'Mensaje no disponible',
  writingAs: 'Escribes como {{name}}',
  viewProfile: 'Ver perfil',
  today: 'Hoy',
  yesterday: 'Ayer',
  messages: 'Mensajes',
  loadMore: 'Cargar más mensajes',
  input: 'Escribe un mensaje',
  placeholder: 'Mensaje',
  attach: 'Enviar una foto',
  openPhoto: 'Abrir la foto',
  jumpToLatest: 'Ir al último mensaje',
  about: 'Sobre {{title}}',
  removeTopic: 'Quitar esta tarjeta',
  status: {
    sending: 'Enviando',
    sent: 'Enviado',
    read: 'Leído',
    failed: 'No enviado',
  },
  openLink: 'Abrir {{url}}',
};
