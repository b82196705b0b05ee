import type * as en from '../en';
import type { Translated } from '../translated';

export const lessons: Translated<typeof en.lessons> = {
  title: 'Clases',
  lead: 'Encuentra a tu profe',
  adverts: 'Anuncios de clases',
  advertise: 'Anunciarme',
  subject: 'Materia',
  popular: 'Materias populares',
  mode: 'Modalidad',
  askPrice: 'Precio a consultar',
  messageTeacher: 'Escribir al profesor',
  empty: 'Aún no hay clases',
  emptyHint: '¿Das clases? Anunciarte aquí es gratis.',
  noMatch: 'Ninguna clase coincide',
  noMatchHint: 'Prueba con clases en línea o con otra ciudad.',
};
