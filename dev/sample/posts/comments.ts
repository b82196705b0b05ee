import type { PostKind } from '@tarima/contract';
import type { InBothLanguages } from '../cast/persona';

const ON_RECORDINGS: InBothLanguages = {
  es: [
    'En bucle desde esta mañana.',
    'Ese cambio de acorde del final 😍',
    '¿Con qué lo habéis grabado? Suena muy cerca.',
    'Queremos la versión entera ya.',
  ],
  en: ['On repeat all morning.', 'That last chord change 😍'],
};

const ON_LINKS: InBothLanguages = {
  es: [
    'Guardado para el viaje de mañana.',
    'Justo lo que buscaba, gracias.',
    'Se lo paso al resto del grupo.',
  ],
  en: ['Saved for the journey home.', 'Just what I needed, thanks.'],
};

export const COMMENTS: Record<PostKind, InBothLanguages> = {
  photo: {
    es: [
      '¡Qué fotaza!',
      'Esa luz es una maravilla.',
      'Qué ganas de verlo en persona.',
      'Se nota el cariño que le ponéis 👏',
      'Enhorabuena, os lo habéis currado.',
    ],
    en: ['What a shot.', 'Look at that light!', 'Well deserved 👏'],
  },
  text: {
    es: [
      'Lo comparto con mi grupo.',
      'Te escribo por privado.',
      'Para estas cosas entro yo aquí.',
      '🙌🙌',
    ],
    en: ['Passing this on to the band.', 'Sent you a message.'],
  },
  concert: {
    es: [
      '¡Entradas compradas! Vamos cuatro.',
      'Allí estaremos, en primera fila.',
      '¿Habrá entradas en taquilla?',
      'El cartel es precioso. ¿Lo vendéis impreso?',
      'La última vez fue increíble.',
    ],
    en: ['Tickets booked!', 'Will there be any on the door?', 'Lovely poster.'],
  },
  marketplace: {
    es: [
      '¿Sigue disponible?',
      '¿Se puede probar esta semana?',
      'Conozco el modelo y a ese precio está muy bien.',
      '¿Hay opción de envío?',
    ],
    en: ['Is this still available?', 'Could I try it on Saturday?'],
  },
  lesson: {
    es: [
      'Muy recomendable: explica de maravilla.',
      '¿Queda algún hueco por las mañanas?',
      '¿A partir de qué edad?',
    ],
    en: ['Highly recommended.', 'Any morning slots?'],
  },
  offer: {
    es: [
      'Nos viene perfecto. Os escribimos.',
      '¿Hay que reservar con antelación?',
      'Aprovechadlo, que merece la pena.',
    ],
    en: ['Perfect timing.', 'Do we need to book ahead?'],
  },
  audio: ON_RECORDINGS,
  video: ON_RECORDINGS,
  link: ON_LINKS,
  playlist: ON_LINKS,
};
