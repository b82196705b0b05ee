import type { Language } from '@tarima/contract';

const en = {
  byAuthor: (name: string): string => `A post by ${name}`,
  picture: (position: number, count: number): string => `Picture ${position} of ${count}`,
  tickets: 'Tickets',
  cancelled: 'Cancelled',
  past: 'Already held',
  expired: 'Expired',
  until: (date: string): string => `Until ${date}`,
  lessons: (subject: string): string => `Lessons: ${subject}`,
  per: { hour: 'an hour', day: 'a day', week: 'a week', month: 'a month' },
  mode: { online: 'Online', in_person: 'In person', both: 'Online or in person' },
  deal: { sale: 'For sale', rent: 'For rent' },
  condition: { new: 'New', used: 'Used' },
  state: { available: '', reserved: 'Reserved', sold: 'Sold' },
};

const es: typeof en = {
  byAuthor: (name) => `Una publicación de ${name}`,
  picture: (position, count) => `Imagen ${position} de ${count}`,
  tickets: 'Entradas',
  cancelled: 'Cancelado',
  past: 'Ya celebrado',
  expired: 'Caducada',
  until: (date) => `Hasta el ${date}`,
  lessons: (subject) => `Clases: ${subject}`,
  per: { hour: 'la hora', day: 'al día', week: 'a la semana', month: 'al mes' },
  mode: { online: 'En línea', in_person: 'Presencial', both: 'En línea o presencial' },
  deal: { sale: 'En venta', rent: 'En alquiler' },
  condition: { new: 'Nuevo', used: 'Usado' },
  state: { available: '', reserved: 'Reservado', sold: 'Vendido' },
};

export const POST_TEXTS: Record<Language, typeof en> = { en, es };
