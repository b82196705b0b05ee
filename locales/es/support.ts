import type * as en from '../en';
import type { Translated } from '../translated';

export const support: Translated<typeof en.support> = {
  title: 'Soporte',
  detail: 'Haz una pregunta o cuéntanos un problema',
  write: 'Escribir al equipo',
  lead: 'Cuéntanos qué ha pasado. Te avisaremos cuando respondamos.',
  subject: 'Asunto',
  message: 'Mensaje',
  sent: 'Enviado al equipo',
  empty: '¿En qué podemos ayudarte?',
  emptyHint: 'Aquí se guardan tus consultas y nuestras respuestas.',
  team: 'Equipo de Tarima',
  status: {
    open: 'En espera',
    answered: 'Respondida',
    closed: 'Cerrada',
  },
};
