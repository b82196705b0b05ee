import type * as en from '../en';
import type { Translated } from '../translated';

export const outbox: Translated<typeof en.outbox> = {
  title: 'Borradores',
  draft: 'Borrador',
  offline: 'Guardada como borrador. Se enviará cuando vuelvas a tener conexión',
  waitingForConnection: 'Borrador, a la espera de conexión',
  waiting: 'En cola para enviarse',
  sending: 'Enviando…',
  uploading: 'Subiendo {{name}}',
  sent: 'Enviada a revisión',
  published: 'Ya está publicada',
  notSent: 'Sin enviar',
  failureToast: 'Tu publicación no se ha enviado',
  fileMissing: 'Este archivo ya no está disponible. Quítalo o añádelo de nuevo',
  fix: 'Corregir',
  discard: 'Descartar borrador',
  discardTitle: '¿Descartar este borrador?',
  discardMessage: 'Su texto y sus archivos no se enviarán.',
};
