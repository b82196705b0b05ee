import type * as en from '../en';
import type { Translated } from '../translated';

export const chat: Translated<typeof en.chat> = {
  title: 'Chats',
  lead: {
    allRead: 'Estás al día',
    unread_one: '{{count}} mensaje sin leer',
    unread_other: '{{count}} mensajes sin leer',
  },
  empty: {
    title: 'Aún no tienes chats',
    hint: 'Escribe a un grupo, a un local o a quien vende algo desde su perfil o su publicación.',
    action: 'Buscar a alguien',
  },
  start: 'Mensaje',
  deletedAccount: 'Cuenta eliminada',
  unavailableAccount: 'Cuenta no disponible',
  noMessages: 'Aún no hay mensajes',
  ownPreview: 'Tú: {{text}}',
  photo: 'Foto',
  unavailable: 'Contenido no disponible',
  writingAs: 'Escribes como {{name}}',
  viewProfile: 'Ver perfil',
  firstMessage: {
    title: 'Saluda',
    hint: 'Los demás miembros no pueden ver esta conversación.',
  },
  today: 'Hoy',
  yesterday: 'Ayer',
  messages: 'Mensajes',
  input: 'Escribe un mensaje',
  placeholder: 'Mensaje',
  attach: 'Enviar una foto',
  openPhoto: 'Abrir la foto',
  jumpToLatest: 'Ir al último mensaje',
  about: 'Sobre {{title}}',
  removeTopic: 'Enviar sin esta tarjeta',
  status: {
    sending: 'Enviando',
    sent: 'Enviado',
    read: 'Leído',
    failed: 'No enviado',
  },
  openLink: 'Abrir {{url}}',
};
