import type { Listing } from '@tarima/contract';
import { CEDAR, CHARCOAL, IVORY, MAPLE, STEEL } from '../../../scripts/artwork/palettes';
import type { Good } from '../art/goods';

const RED = '#c5302b';
const BLUE = '#2456a6';
const SURF_GREEN = '#63bfae';
const GREEN = '#2f9558';
const ORANGE = '#ec7a23';
const GOLD = '#d9a02c';

type Terms = Partial<Pick<Listing, 'condition' | 'rent_period' | 'state'>>;

const NEW: Terms = { condition: 'new' };

/** Used, available and for sale, unless its terms say otherwise. */
export type Item = readonly [
  Good,
  finish: string,
  price: number,
  title: string,
  text: string,
  terms?: Terms,
];

/** By seller. */
export const STOCK: Record<string, Item[]> = {
  'La Púa de Oro': [
    [
      'electric',
      SURF_GREEN,
      789,
      'Fender Player Stratocaster verde surf',
      'Ajustada en nuestro taller, con funda y tres años de garantía.',
      NEW,
    ],
    [
      'arched',
      '#c2401f',
      1850,
      'Gibson Les Paul Standard de 2012',
      'Trastes al 90 % y estuche original. Alguna marca de hebilla.',
    ],
    [
      'combo',
      CHARCOAL,
      25,
      'Amplificador a válvulas de 30 W',
      'Para bolos y grabaciones. Se entrega con funda y pedal.',
      { rent_period: 'day' },
    ],
    ['pedal', GREEN, 89.9, 'Pedal de overdrive', 'El verde de toda la vida, con true bypass.', NEW],
    ['bass', IVORY, 429, 'Bajo Squier Precision blanco', 'Ligero, cómodo y con mucho cuerpo.', NEW],
    [
      'acoustic',
      MAPLE,
      245,
      'Guitarra acústica Yamaha FG800',
      'Tapa maciza de abeto. De exposición, sin una marca.',
      { state: 'reserved' },
    ],
    [
      'stack',
      CHARCOAL,
      940,
      'Cabezal Marshall con pantalla 4×12',
      'Válvulas nuevas. Solo recogida en tienda.',
      { state: 'sold' },
    ],
  ],
  'Lucía Ferrán': [
    [
      'pedal',
      ORANGE,
      45,
      'Pedal de distorsión',
      'Con caja y velcro. Lo vendo porque ya no me cabe en la pedalera.',
    ],
  ],
  'Pianos Albéniz Norte': [
    [
      'piano',
      CHARCOAL,
      65,
      'Piano vertical Yamaha U1',
      'Con opción a compra. Incluye transporte y primera afinación.',
      { rent_period: 'month' },
    ],
    [
      'metronome',
      CEDAR,
      54.5,
      'Metrónomo mecánico de madera',
      'De 40 a 208 pulsos, con campana.',
      NEW,
    ],
  ],
  'Parche y Baqueta': [
    [
      'kit',
      BLUE,
      899,
      'Batería Tama de cinco piezas con platos',
      'Bombo de 22", herrajes y sillín incluidos.',
      NEW,
    ],
    [
      'snare',
      STEEL,
      380,
      'Caja Ludwig de aluminio 14×5',
      'De los ochenta, con bordonera y parches nuevos.',
    ],
  ],
  'Vientos del Rastro': [
    [
      'saxophone',
      GOLD,
      32,
      'Saxo alto de estudio',
      'Revisado y con boquilla nueva. Ideal para el primer curso.',
      { rent_period: 'month' },
    ],
    [
      'trumpet',
      GOLD,
      520,
      'Trompeta Yamaha en si bemol',
      'Pistones rápidos, sin golpes. Con estuche.',
    ],
  ],
  'Voltio Sintes': [
    [
      'synth',
      CHARCOAL,
      579,
      'Sintetizador analógico de cuatro voces',
      'Con secuenciador y osciloscopio. Ven a probarlo.',
      NEW,
    ],
    [
      'headphones',
      RED,
      139,
      'Auriculares cerrados de estudio',
      'Cable desmontable y almohadillas de repuesto.',
      NEW,
    ],
  ],
  'Guitarras Olmedo Prieto': [
    [
      'acoustic',
      CEDAR,
      3200,
      'Guitarra clásica de concierto, cedro y palosanto',
      'Hecha a mano y barnizada a muñequilla.',
      NEW,
    ],
  ],
  'Violines Casilda Rey': [
    [
      'violin',
      CEDAR,
      2400,
      'Violín alemán 4/4, hacia 1920',
      'Restaurado en el taller. Se puede probar una semana.',
    ],
  ],
  'Estudio Carbón': [
    [
      'mic',
      BLUE,
      310,
      'Micrófono de condensador de gran diafragma',
      'Siempre en estudio y sin humo. Con araña y maleta.',
    ],
  ],
  'Foco Norte': [
    [
      'speakers',
      STEEL,
      60,
      'Equipo de voces de 1.000 W',
      'Dos cajas activas, mesa, trípodes y cables.',
      { rent_period: 'day' },
    ],
  ],
  'DJ Cometa Roja': [
    ['turntable', RED, 640, 'Giradiscos Technics SL-1200', 'Pitch calibrado y aguja nueva.'],
  ],
  'Tarde de Perros': [
    ['combo', ORANGE, 330, 'Combo Orange de 15 W', 'Ha hecho dos giras y está mejor que nosotros.'],
  ],
  'Guitarres Sis Cordes': [
    [
      'electric',
      RED,
      259,
      'Guitarra eléctrica Yamaha Pacifica roja',
      'La mejor primera guitarra que conocemos.',
      NEW,
    ],
    [
      'bass',
      BLUE,
      690,
      'Bajo Fender Precision azul',
      'Hecho en México en 2018, con cuerdas planas.',
    ],
  ],
  'Modular Sintes BCN': [
    [
      'synth',
      RED,
      95,
      'Teclado de escenario',
      'Con soporte, pedal y funda con ruedas.',
      { rent_period: 'week' },
    ],
  ],
  'Violins Roure i Avet': [
    [
      'violin',
      '#cf8440',
      18,
      'Violín 3/4 de estudio',
      'Con arco y estuche. Se cambia de talla sin coste.',
      { rent_period: 'month' },
    ],
  ],
  'Vientos La Boquilla': [
    [
      'clarinet',
      CHARCOAL,
      870,
      'Clarinete Buffet de granadillo',
      'Zapatillas y corchos recién cambiados.',
    ],
  ],
  'Xaranga El Tro Gros': [
    [
      'tuba',
      GOLD,
      1450,
      'Tuba en do, cuatro pistones',
      'Con las abolladuras justas de diez Fallas. Afina muy bien.',
    ],
  ],
  'Guitarras Hermanos Cazalla': [
    [
      'acoustic',
      '#efb04f',
      2650,
      'Guitarra flamenca de ciprés',
      'Acción baja y respuesta seca, para acompañar al baile.',
      NEW,
    ],
  ],
  'Bi Ahots': [
    ['accordion', RED, 1100, 'Acordeón de 80 bajos', 'Fuelle estanco y correas nuevas.'],
  ],
  'Gitarrak Nervión': [
    [
      'arched',
      GOLD,
      560,
      'Epiphone Les Paul Goldtop',
      'Mástil grueso, como las de los cincuenta.',
      NEW,
    ],
  ],
  'Fretwell Guitars': [
    [
      'electric',
      CHARCOAL,
      1150,
      '1996 American Stratocaster, black',
      'Honest wear, fresh frets and its original case.',
    ],
    ['pedal', '#7d5bd0', 129, 'Analogue delay pedal', 'Warm repeats, up to 600 ms.', NEW],
  ],
  'Rimshot Drums': [
    ['snare', CEDAR, 295, 'Maple snare, 14×6.5', 'Fat and dry, with die-cast hoops.', NEW],
  ],
  'Gaffer & Gel': [
    [
      'speakers',
      GOLD,
      180,
      'PA for up to 200 people',
      'Delivered anywhere inside the M25.',
      { rent_period: 'week' },
    ],
  ],
};
