import type { ProfileType } from '@tarima/contract';
import { nth } from '../../../scripts/lib/random';
import { about, type InBothLanguages, type Persona } from './persona';

const OPENINGS: Record<ProfileType, InBothLanguages> = {
  rehearsal_space: {
    es: [
      'Locales insonorizados y climatizados en {district}, con carga y descarga en la puerta.',
      'Lo montamos en {year} porque no encontrábamos dónde ensayar, y aquí seguimos.',
      'Salas amplias, con ventilación de verdad y acústica tratada. Llegas, enchufas y tocas.',
      'Una antigua imprenta en {district} por la que hoy pasan cuarenta grupos a la semana.',
      'Gestionado por músicos: parches nuevos, cables que funcionan y un patio para el descanso.',
    ],
    en: [
      'Soundproofed rooms in {district}, a short roll from the loading bay.',
      'Run by musicians since {year}: fresh drum heads, working cables and proper ventilation.',
      'Treated rooms under the railway, where nobody has ever asked a band to turn down.',
    ],
  },
  venue: {
    es: [
      'Programamos {genre} y lo que nos emocione, en {district}, desde {year}.',
      'Se ve y se oye bien desde cualquier rincón. Camerino con ducha y cena para los grupos.',
      'La casa de la escena de {city}: primeras giras, presentaciones de disco y alguna leyenda de paso.',
      'Un espacio independiente en {district} con más de cien conciertos al año.',
    ],
    en: [
      'Independent live music in {district} since {year}, with a soft spot for {genre}.',
      'Good sightlines, a warm room and a hot meal for every touring band.',
    ],
  },
  studio: {
    es: [
      'Previos de válvulas, luz natural y ninguna prisa, en {district}.',
      'De la maqueta al disco terminado. Más de doscientas referencias desde {year}.',
      'Un estudio pequeño con una sala que suena enorme. Nos gusta grabar en directo.',
      'Analógico cuando suma, digital cuando ahorra tiempo.',
    ],
    en: [
      'A daylight studio in {district} with a live room that flatters drums.',
      'Tape when it helps and plug-ins when it does not, since {year}.',
    ],
  },
  shop: {
    es: [
      'Especialistas en {instrument} desde {year}. Te atiende gente que toca.',
      'La tienda de barrio en {district} donde se puede probar todo.',
      'Pocas marcas, bien elegidas, y cada instrumento revisado antes de salir.',
    ],
    en: ['{district}’s {instrument} specialists since {year}. Everything is there to be played.'],
  },
  training_centre: {
    es: [
      'Música moderna y clásica en {district}, con grupos reducidos y combos desde el primer curso.',
      'Enseñamos tocando: cada trimestre acaba en un escenario de verdad.',
      'Profesorado en activo y aulas con luz natural. Abiertos desde {year}.',
    ],
    en: ['Small classes in {district}, and a real gig at the end of every term.'],
  },
  luthier: {
    es: [
      'Taller artesano especializado en {instrument}, en {district} desde {year}.',
      'Segunda generación en el banco de trabajo. Presupuesto antes de tocar nada.',
      'Del ajuste de un instrumento de estudio al rescate del que tocaba tu abuelo.',
    ],
    en: ['A two-bench workshop in {district}. We always quote before we start.'],
  },
  sound_lighting: {
    es: [
      'Sonido y luces para salas, plazas y festivales, con base en {city}.',
      'Montamos, probamos y recogemos a la hora. En la carretera desde {year}.',
    ],
    en: ['Sound, lights and calm crew for anything from a wedding to a field.'],
  },
  teacher: {
    es: [
      'Doy clases de {instrument} desde {year}, con un plan a la medida de cada persona.',
      'Titulación superior en {instrument} y mucha paciencia. Preparo pruebas de acceso.',
      'Clases de {instrument} en {district}: técnica, oído y el repertorio que tú elijas.',
    ],
    en: [
      'I have taught {instrument} since {year}, from first notes to diploma.',
      'Relaxed, well-planned {instrument} lessons in {district}.',
    ],
  },
  musician: {
    es: [
      'Lo mío: {instrument} y {genre}, aunque me apunto a casi todo.',
      'En los escenarios de {city} desde {year}. Leo, improviso y llego puntual.',
      'De día, oficina; de noche, {instrument}. Vivo en {district} y tengo coche.',
      'Vengo del conservatorio y me quedé en las jams.',
      'Directo, estudio y sustituciones de última hora. Me aprendo un repertorio en una semana.',
    ],
    en: [
      'Mostly {genre}, always {instrument}. Based in {district}.',
      'Gigging since {year}. I read, I improvise and I turn up early.',
    ],
  },
  band: {
    es: [
      'Hacemos {genre} en {city} desde {year}. Dos discos, una furgoneta y muchas ganas.',
      'Nos conocimos en un local en {district} y todavía no hemos bajado el volumen.',
      'Canciones para bailar con la cabeza en otra parte.',
      'Empezamos tocando en cumpleaños y se nos fue de las manos.',
      'Un directo de hora y media, sin pausas y con mucho {genre}.',
    ],
    en: [
      'Loud, tuneful {genre} from {district}.',
      'Formed in {year} over a shared amp. Two records and one van so far.',
    ],
  },
  duo: {
    es: [
      'Dos voces, una guitarra y un repertorio de {genre} que cabe en cualquier rincón.',
      'Música de cerca para ceremonias, patios y teatros pequeños.',
    ],
    en: ['Close harmonies and quiet songs for rooms that listen.'],
  },
  dj: {
    es: [
      'Sesiones largas de {genre}, en vinilo siempre que se puede.',
      'En las cabinas de {city} desde {year}. Leo la pista antes que la lista.',
    ],
    en: [
      'Long {genre} sets, on vinyl where the decks allow.',
      'Keeping {district} up late since {year}.',
    ],
  },
  orchestra: {
    es: [
      'Fundada en {city} en {year}, con temporada propia y giras de verano.',
      'Varias generaciones en los mismos atriles y un programa nuevo cada trimestre.',
    ],
    en: ['A player-led ensemble that brings big music to small places.'],
  },
  charanga: {
    es: [
      'Metales, bombo y cero vergüenza. De la diana al último bar desde {year}.',
      'Si hay una calle, hay un pasacalles. Salimos de {city} adonde nos llamen.',
      'Del pasodoble al éxito del verano sin parar a respirar.',
    ],
    en: ['Brass, drums and no shame at all.'],
  },
  fan: {
    es: [
      'Siempre en primera fila, a la izquierda.',
      'Colecciono entradas y discos de {genre}.',
      'Un concierto a la semana, como mínimo.',
    ],
    en: [
      'Usually near the front, always there for the support act.',
      'Collector of ticket stubs and {genre} records.',
    ],
  },
};

const INVITATIONS: InBothLanguages = {
  es: [
    'Cualquier duda, por el chat.',
    'Agenda abierta para esta temporada.',
    '',
    'Respuesta en el día, salvo que haya bolo.',
    'English spoken.',
    '',
    'Fechas y precios, por mensaje.',
  ],
  en: ['Send a message for dates.', '', 'Now booking for the season.', 'Se habla español.'],
};

export function bioOf(persona: Persona): string {
  const { type, language, rank, bio } = persona;
  const invitation = type === 'fan' ? '' : nth(INVITATIONS[language], rank);
  return bio ?? about(persona, `${nth(OPENINGS[type][language], rank)} ${invitation}`);
}
