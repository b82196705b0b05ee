import type { ProfileType } from '@tarima/contract';
import { nth } from '../../../scripts/lib/random';
import type { Look } from '../art/portraits';
import type { Town } from './towns';

/** For each type: names between commas, or how many people there are to name. All are invented. */
type Directory = Partial<Record<ProfileType, string | number>>;

export const DIRECTORIES: Record<Town, Directory> = {
  Madrid: {
    rehearsal_space:
      'La Nave del Ruido, Locales Cuatro por Cuatro, El Búnker de Abajo, Ensayos Vallekas Sur, Caja de Truenos, Sótano Sonoro, Locales La Claqueta, Box Doce, Fábrica de Ecos, Locales Contratiempo, La Colmena Eléctrica',
    venue:
      'Sala Acústica, Café Calderilla, Teatro Las Candilejas, Club Medianoche, Sala Vértice, La Gramola Roja, Terraza Poniente, Auditorio Los Olmos, Sala Tragaluz',
    studio:
      'Estudios Cinta Azul, La Pecera Sonora, Válvula y Bobina, Toma Única, Estudio Alcanfor, Cuarto de Máster',
    shop: 'Guitarras El Traste, Pianos Albéniz Norte, Parche y Baqueta, Vientos del Rastro, Voltio Sintes',
    training_centre:
      'Escuela La Corchea, Aula Síncopa, Taller de Músicas Almendro, Pequeño Compás, Centro Musical Atril',
    luthier:
      'Guitarras Olmedo Prieto, Violines Casilda Rey, Taller La Viruta, Vientos Zapatilla y Corcho',
    sound_lighting: 'Foco Norte, Decibelio Eventos, Truss y Vatio',
    band: 'Marea Lunar, Neón Castizo, Tarde de Perros, Las Interinas, Cobalto Club, Domingo Raro, Patio de Luces, Línea Circular',
    duo: 'Sal y Cobre, Dos de Octubre, Luna y Media',
    dj: 'DJ Cometa Roja, Nuria Voltaje, Selector Chotis',
    orchestra: 'Camerata del Olivar, Big Band Viaducto, Orquesta Gran Verbena',
    charanga: 'Charanga El Desafine, Los del Bombo Roto',
    musician: 11,
    teacher: 6,
    fan: 6,
  },
  Getafe: {
    rehearsal_space: 'Hangar Sur Ensayos, Locales El Motor',
    venue: 'Sala Hélice',
    band: 'Polígono Sur 9',
    musician: 1,
  },
  'Alcalá de Henares': {
    rehearsal_space: 'Locales La Cigüeña',
    training_centre: 'Escuela Soportales',
    charanga: 'Charanga Los Sanchos',
    fan: 1,
  },
  Barcelona: {
    rehearsal_space:
      'Bucs La Xemeneia, Assaig Vapor Vell, Soterrani 22, Bucs Tramuntana, La Capsa Sorda',
    venue: 'Sala Llampec, Teatre La Llanterna, Club Salnitre, Bar La Sardina Blava',
    studio: 'Estudis Ona Curta, Terrat Sound, La Bobina Groga',
    shop: 'Guitarres Sis Cordes, Modular Sintes BCN',
    training_centre: 'Escola El Faristol, Taller Contrapunt',
    luthier: 'Violins Roure i Avet',
    sound_lighting: 'Llum i So Garbí',
    band: 'Gats de Terrat, Vermut Sónico, Panot, Última Golondrina',
    duo: 'Mar i Fusta',
    dj: 'Laia Frecuencia, DJ Rompeolas',
    orchestra: 'Simfònica del Rec',
    musician: 5,
    teacher: 3,
    fan: 2,
  },
  Valencia: {
    rehearsal_space: "Locales La Traca, Bucs de l'Horta, Nave Azahar",
    venue: 'Sala Pólvora Fina, Terraza La Dársena, Café Rosa dels Vents',
    studio: 'Estudios Arrozal, Llevant Mastering',
    shop: 'Vientos La Boquilla, Guitarras Malva',
    training_centre: 'Escola La Lira Nova',
    luthier: 'Vientos Ferrer Alcover',
    sound_lighting: 'Sonido Mascletà',
    band: 'Naranja Amarga Club, Los Fartons, Gota Fría 82',
    duo: 'Brisa y Caña',
    dj: 'DJ Ruta Lenta',
    orchestra: 'Unió de Vents del Marjal',
    charanga: 'Xaranga El Tro Gros, Xaranga La Socarrada',
    musician: 3,
    teacher: 2,
    fan: 2,
  },
  Sevilla: {
    rehearsal_space: 'Locales El Corralón, Ensayos La Calor, Nave Compás',
    venue: 'Patio del Jazmín, Sala Azulejo, Teatro La Veleta',
    studio: 'Estudios Albero, Cal y Cinta',
    shop: 'Guitarras La Cejilla, Percusión El Repique',
    training_centre: 'Escuela Doce Tiempos',
    luthier: 'Guitarras Hermanos Cazalla',
    sound_lighting: 'Farolillo Producciones',
    band: 'Velador Eléctrico, Sombra y Búcaro, Cuarenta Grados',
    duo: 'Canela y Clavo',
    dj: 'Rocío Subgrave',
    orchestra: 'Camerata del Arenal',
    charanga: 'Charanga Los Rebujitos',
    musician: 3,
    teacher: 2,
    fan: 2,
  },
  Bilbao: {
    rehearsal_space: 'Burdina Lokalak, Locales La Grúa, Zarata Gela',
    venue:
      'Sala Sirimiri, Dique Seco Club, Itsasadar Aretoa, Taberna Hiru Soka, Sala Gabarra, Teatro La Sirga',
    studio: 'Oihartzun Estudioa, Estudios Marea Viva',
    shop: 'Gitarrak Nervión',
    training_centre: 'Doinu Berri Eskola',
    luthier: 'Violines Egurra',
    sound_lighting: 'Argi Soinu Norte',
    band: 'Euri Beltza, Alto Horno 3, Galerna Eléctrica',
    duo: 'Bi Ahots',
    dj: 'DJ Titanio',
    orchestra: 'Big Band de la Ría',
    charanga: 'Txaranga Zalaparta',
    musician: 3,
    teacher: 2,
    fan: 2,
  },
  Barakaldo: { venue: 'Sala La Fundición Vieja', rehearsal_space: 'Ezkerralde Boxes' },
  Getxo: { venue: 'Sala Itsasargi, Auditorio El Abra', teacher: 1 },
  Zaragoza: {
    rehearsal_space: 'Locales El Cierzo',
    venue: 'Sala Adoquín',
    studio: 'Estudios Ebro Bajo',
    shop: 'Guitarras Mudéjar',
    band: 'Viento de Cara',
    charanga: 'Charanga El Cachirulo Loco',
    musician: 1,
    teacher: 1,
  },
  Granada: {
    rehearsal_space: 'Ensayos La Vega',
    venue: 'Sala Aljibe Hondo',
    luthier: 'Guitarras Ciprés y Cedro',
    training_centre: 'Aula del Darro',
    band: 'Nieve en Agosto',
    musician: 1,
    fan: 1,
  },
  'Santiago de Compostela': {
    venue: 'Sala Orballo',
    studio: 'Estudios Pedra Mollada',
    band: 'Choiva Miúda',
    orchestra: 'Orquesta Verbena Atlántica',
    musician: 1,
  },
  'Santa Cruz de Tenerife': {
    venue: 'Terraza Los Alisios',
    rehearsal_space: 'Locales Malpaís',
    band: 'Panza de Burro Beat',
    charanga: 'Fanfarria Los Calimas',
    fan: 1,
  },
  London: {
    rehearsal_space:
      'Arch Nine Rehearsals, The Noise Yard, Lockside Practice Rooms, Third Rail Rooms',
    venue: "Molly's Cellar, The Tin Lantern, Marlowe Street Hall, The Copper Heron",
    studio: 'Slow Tape Studios, Gasholder Sound',
    shop: 'Fretwell Guitars, Rimshot Drums',
    training_centre: 'Eastway Music School',
    luthier: 'Ashby & Crane Violins',
    sound_lighting: 'Gaffer & Gel',
    band: 'Night Bus Choir, Paper Foxes, Velvet Allotment, Zone Three',
    duo: 'Wren & Harlow',
    dj: 'DJ Low Tide, Mina Strobe',
    orchestra: 'Canalside Camerata',
    musician: 4,
    teacher: 3,
    fan: 3,
  },
};

/** First names alternate between women's and men's. */
const CASTILIAN = {
  first:
    'Marta Javier Irene Pablo Carmen Diego Alba Sergio Noelia Hugo Paula Rubén Elena Samuel Inés Óscar Amina Mateo Clara Iván Daniela Tomás',
  last: 'Arribas Belmonte Cifuentes Dueñas Escudero Frías Galán Hidalgo Izquierdo Lozano Maroto Naranjo Olmedo Pardo Quirós Roldán Salcedo Tejada Urbina Valcárcel Zamora Benali Cuesta',
};

const LOCAL_NAMES: Partial<Record<Town, typeof CASTILIAN>> = {
  Barcelona: {
    first: 'Laia Oriol Mireia Pau Núria Arnau Txell Biel Aina Roger',
    last: 'Bosch Canals Fontanet Grau Masdeu Oliva Prats Rovira Sabaté Tort Vidal',
  },
  Bilbao: {
    first: 'Ane Unai Maialen Iker Nerea Gorka Irati Asier',
    last: 'Arana Elorza Goiri Ibarra Larrea Mendieta Olano Uriarte Zubia',
  },
  London: {
    first: 'Maya Callum Imogen Theo Priya Marcus Niamh Idris Freya Owen',
    last: 'Adeyemi Birch Calloway Desai Ellery Finch Garrity Holt Okafor Penrose Whitlock',
  },
};

export function lookOf(serial: number): Look {
  return serial % 2 === 0 ? 'woman' : 'man';
}

/** The two lists differ in length by one, so a name is slow to come round again. */
export function personName(town: Town, serial: number): string {
  const { first, last } = LOCAL_NAMES[town] ?? CASTILIAN;
  return `${nth(first.split(' '), serial)} ${nth(last.split(' '), serial * 5)}`;
}
