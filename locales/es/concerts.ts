import type * as en from '../en';
import type { Translated } from '../translated';

export const concerts: Translated<typeof en.concerts> = {
  title: 'Conciertos',
  lead: 'Música en directo, día a día',
  announce: 'Anunciar',
  period: {
    tonight: 'Esta noche',
    weekend: 'Este finde',
  },
  dates: {
    title: 'Fechas',
    from: 'Desde',
    to: 'Hasta',
    fromDate: 'Desde el {{date}}',
    toDate: 'Hasta el {{date}}',
    reversed: 'Es anterior al primer día',
  },
  dayPattern: 'dddd, D [de] MMMM',
  dayAndYearPattern: 'dddd, D [de] MMMM [de] YYYY',
  today: 'Hoy',
  tomorrow: 'Mañana',
  venueTime: '{{time}}, hora de la sala',
  status: {
    cancelled: 'Cancelado',
    started: 'Ya ha empezado',
    past: 'Terminado',
  },
  tickets: 'Entradas',
  addToCalendar: 'Añadir al calendario',
  directions: 'Ver el mapa',
  venueProfile: 'Ver la sala',
  newDate: 'Añadir otra fecha',
  cancel: {
    action: 'Cancelar concierto',
    title: '¿Cancelar este concierto?',
    hint: 'Seguirá en la lista, marcado como cancelado, para que la gente se entere.',
  },
  reinstate: 'Deshacer la cancelación',
  keep: 'Mantenerlo',
  unlink: {
    action: 'Quitar de mi sala',
    title: '¿Quitarlo de tu sala?',
    hint: 'Dejará de salir en tu perfil, pero seguirá en Conciertos.',
  },
  upcoming: 'Próximos conciertos',
  empty: 'No hay conciertos a la vista',
  emptyHint: '¿Tocas pronto? Anuncia la fecha con su cartel.',
  noMatch: 'Ningún concierto coincide',
  noMatchHint: 'Prueba con otras fechas o con otra ciudad.',
};
