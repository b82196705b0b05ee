import type { TicketInput } from '@tarima/contract';

interface SampleTicket extends TicketInput {
  readonly author: string;
  readonly ageHours: number;
  readonly reply?: string;
  readonly isClosed?: boolean;
}

export const TICKETS: SampleTicket[] = [
  {
    author: 'Sala Sirimiri',
    ageHours: 27,
    subject: 'Nuestra sala sale en otra calle',
    message:
      'En el mapa aparecemos a dos manzanas de la puerta y los grupos se pierden con la furgoneta. ¿Cómo lo corregimos?',
  },
  {
    author: 'Chollos Backline',
    ageHours: 9,
    subject: '¿Por qué está suspendida mi cuenta?',
    message: 'Pido una señal por adelantado porque el material está en un almacén fuera de España.',
  },
  {
    author: 'Paper Foxes',
    ageHours: 2,
    subject: 'Can two of us run the band profile?',
    message: 'Our drummer books the gigs and I do the posts. Do we have to share one password?',
  },
  {
    author: 'Lucía Ferrán',
    ageHours: 70,
    subject: '¿Cuánto tarda la revisión?',
    message: 'Quiero anunciar un concierto para este viernes y no sé si llegará a tiempo.',
    reply: 'Revisamos todo cada día, y los conciertos más cercanos van primero. ¡Envíalo ya!',
  },
  {
    author: 'Estudios Albero',
    ageHours: 160,
    subject: 'No me llega el código',
    message: 'He pedido dos veces el código para confirmar el correo y no aparece.',
    reply: 'Mira en la carpeta de correo no deseado. Cada código vale 15 minutos.',
    isClosed: true,
  },
];
