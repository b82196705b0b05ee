import type { ProfileType } from '@tarima/contract';
import type { InBothLanguages } from './persona';

const PRAISE_FOR_ACTS: InBothLanguages = {
  es: [
    'Directo impecable. Nadie se quedó sentado.',
    'Puntualidad, buen trato y un repertorio muy cuidado.',
    'Compartimos cartel y fue un gustazo. Repetiremos.',
    'En persona suena todavía mejor que grabado.',
    'Nos salvó la fiesta con dos días de aviso.',
  ],
  en: [
    'Had the whole room by the second song.',
    'On time, easy to work with and properly good.',
    'Even better live than on record.',
  ],
};

const PRAISE: Partial<Record<ProfileType, InBothLanguages>> = {
  rehearsal_space: {
    es: [
      'La batería está afinada y los amplis no zumban. Parece poco, pero no lo es.',
      'Llevamos un año ensayando aquí y no se oye al grupo de al lado.',
      'Nos hicieron hueco la víspera de un bolo. Trato de diez.',
      'Limpio, fresco en verano y fácil para descargar.',
      'La mejor relación calidad-precio que hemos encontrado en {city}.',
      'Se me rompió una cuerda y tenían en recepción. Así da gusto.',
    ],
    en: [
      'The kit is in tune and nothing buzzes.',
      'You cannot hear the band next door, which is a first.',
      'Fitted us in the night before a gig.',
    ],
  },
  venue: {
    es: [
      'Por monitores se oía todo. Da gusto tocar así.',
      'Liquidaron la taquilla esa misma noche y sin sorpresas.',
      'Público que viene a escuchar y un equipo encantador.',
      'De lo mejor de {city} para ver un concierto de cerca.',
      'Prueba de sonido a la hora y camerino de verdad.',
    ],
    en: [
      'Best monitor mix of the tour.',
      'Paid on the night, with no surprises.',
      'A crowd that comes to listen.',
    ],
  },
  studio: {
    es: [
      'Cinco temas en dos días y suenan enormes.',
      'Entendieron lo que buscábamos a la primera.',
      'La sala de baterías es una maravilla.',
      'Mezclas entregadas antes de plazo y con mucha paciencia.',
    ],
    en: [
      'Five songs in two days, and they sound huge.',
      'Understood what we were after straight away.',
    ],
  },
  shop: {
    es: [
      'Me dejaron probar una hora sin ninguna presión.',
      'Me recomendaron el modelo más barato porque era el que necesitaba.',
      'Lo que no tienen te lo consiguen en dos días.',
    ],
    en: [
      'Let me play for an hour with no hard sell.',
      'Talked me into the cheaper one, and they were right.',
    ],
  },
  luthier: {
    es: [
      'Me devolvieron otro instrumento. Nunca había afinado así.',
      'Presupuesto claro y plazo cumplido.',
      'La reparación ni se ve. Manos de oro.',
    ],
    en: ['It came back a different instrument.', 'You cannot see the repair at all.'],
  },
  training_centre: {
    es: [
      'Mi hija sale de clase cantando.',
      'Empecé a los cincuenta y ya toco en un combo.',
      'Profesorado excelente y muy buen ambiente.',
    ],
    en: ['My daughter comes out singing.', 'Started at fifty, and now I am in a band.'],
  },
  teacher: {
    es: [
      'He avanzado más en tres meses que en años por mi cuenta.',
      'Explica la teoría de forma que por fin se entiende.',
      'Aprobé la prueba de acceso a la primera.',
    ],
    en: ['More progress in a term than in years alone.', 'Makes theory make sense.'],
  },
  sound_lighting: {
    es: [
      'Montaje rápido y ni un acople en toda la noche.',
      'Empezó a llover y lo tenían todo previsto.',
    ],
    en: ['Quick to rig, and not a squeak of feedback.'],
  },
};

export const RESERVATIONS: InBothLanguages = {
  es: [
    'Bien en general, aunque costó cuadrar la fecha.',
    'Correcto. Tardaron un par de días en contestar.',
    'Cumple, pero empezamos con media hora de retraso.',
  ],
  en: [
    'Fine overall, though finding a date took a while.',
    'Decent, but we started half an hour late.',
  ],
};

export function praiseFor(type: ProfileType): InBothLanguages {
  return PRAISE[type] ?? PRAISE_FOR_ACTS;
}
