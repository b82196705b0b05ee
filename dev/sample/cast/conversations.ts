import type { PostKind } from '@tarima/contract';
import { rehearsalRoom } from '../../../scripts/artwork/scenes/rooms';
import { stockPicture, type SampleFile } from '../files';

interface Conversation {
  readonly from: string;
  readonly to: string;
  /** The kind of the recipient's post that it is about. */
  readonly about?: PostKind;
  /** Of its last message, in minutes. */
  readonly age: number;
  /** Whether the last turn is still to be read. */
  readonly unread?: boolean;
  /** The two take turns, each sending one or more messages. */
  readonly turns: (string | SampleFile)[][];
}

export const CONVERSATIONS: Conversation[] = [
  {
    from: 'Lucía Ferrán',
    to: 'Locales La Carbonera',
    age: 6,
    unread: true,
    turns: [
      ['¡Hola! ¿Tenéis sala para cinco esta noche, de 21:00 a 23:00?'],
      [
        'Hola, Lucía. Queda libre la Roja, con batería y los dos amplis.',
        stockPicture(rehearsalRoom, 0),
      ],
      ['Qué buena pinta. ¿Hay que llevar platos?'],
      ['No hace falta, os dejamos un juego.', 'Son 12 € la hora. ¿Os la guardo?'],
    ],
  },
  {
    from: 'Sala Acústica',
    to: 'Los Vencejos',
    age: 48,
    unread: true,
    turns: [
      ['Hemos escuchado el adelanto de «Azoteas» y nos encanta. ¿Os apetece presentarlo aquí?'],
      ['¡Muchísimo! ¿Qué condiciones tenéis?'],
      ['A taquilla, 80/20 para el grupo, con técnico y cena. Os paso fechas mañana.'],
    ],
  },
  {
    from: 'Neón Castizo',
    to: 'Lucía Ferrán',
    about: 'marketplace',
    age: 190,
    turns: [
      ['Buenas, ¿sigue disponible el pedal?'],
      ['Sí, y lo puedes probar cuando quieras.'],
      ['¿Lo dejarías en 40?'],
      ['Hecho, si vienes tú a Malasaña 🙂'],
    ],
  },
  {
    from: 'Lucía Ferrán',
    to: 'La Púa de Oro',
    about: 'marketplace',
    age: 1500,
    turns: [
      ['Hola, ¿me puedo pasar mañana a echarle un vistazo?'],
      ['Claro. Te reservamos la cabina a las seis.'],
      ['Perfecto, ¡gracias!'],
    ],
  },
  {
    from: 'Dos de Octubre',
    to: 'Guitarra con Lucía',
    about: 'lesson',
    age: 3100,
    turns: [
      ['Canto en un dúo y quiero empezar a acompañarme. ¿Tienes hueco los martes?'],
      ['A las 18:00, sí. Trae dos canciones que te gusten y empezamos por ahí.'],
      ['¡Allí estaré!'],
    ],
  },
  {
    from: 'Lucía Ferrán',
    to: 'Guitarras Olmedo Prieto',
    age: 6000,
    turns: [
      ['Mi acústica trastea a partir del séptimo traste. ¿Le podéis echar un ojo?'],
      ['Suena a cambio de humedad. Tráela y en tres días la tienes.'],
    ],
  },
  {
    from: 'Paper Foxes',
    to: 'Los Vencejos',
    age: 13_000,
    turns: [
      ['Hola from London! Fancy a gig swap? You host us, we host you.'],
      ['We would love that. Send us your dates!'],
    ],
  },
  {
    from: 'Marea Lunar',
    to: 'Sala El Farol',
    age: 35,
    unread: true,
    turns: [
      [
        'Hola, somos cuatro y presentamos disco.',
        '¿Os queda algún viernes libre el mes que viene?',
      ],
    ],
  },
  {
    from: 'Las Interinas',
    to: 'Estudio Carbón',
    about: 'offer',
    age: 900,
    turns: [
      ['¿La oferta vale también en fin de semana?'],
      ['Los domingos, sí. Venid con la canción bien ensayada y sobra tiempo.'],
    ],
  },
  {
    from: 'Cobalto Club',
    to: 'La Púa de Oro',
    age: 75,
    unread: true,
    turns: [['¿Aceptáis un bajo como parte del pago?']],
  },
];
