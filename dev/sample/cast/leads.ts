import { TEST_LOGINS } from '../logins';
import type { Persona } from './persona';

export type Role = Pick<Persona, 'type' | 'city'> & Partial<Persona>;

const lucia = {
  city: 'Madrid',
  email: TEST_LOGINS.member.email,
  genres: ['indie', 'pop', 'rock'],
  instrument: 'guitar',
} satisfies Partial<Role>;
const andres = { city: 'Madrid', email: TEST_LOGINS.owner.email } satisfies Partial<Role>;

/** The profiles of the test logins. An account's first is the one that it acts as. */
export const LEADS: Role[] = [
  {
    ...lucia,
    type: 'musician',
    name: 'Lucía Ferrán',
    bio: 'Guitarrista y cantante. Escribo canciones en el metro y las termino con Los Vencejos. Disponible para grabaciones, sustituciones y cualquier jam que acabe tarde.',
  },
  {
    ...andres,
    type: 'rehearsal_space',
    name: 'Locales La Carbonera',
    bio: 'Una antigua carbonería convertida en locales con suelo flotante y aire acondicionado. Revisamos el equipo cada lunes y siempre hay café, cuerdas y baquetas en recepción.',
  },
  {
    ...andres,
    type: 'venue',
    name: 'Sala El Farol',
    bio: 'Música en directo de miércoles a domingo, a dos pasos de Antón Martín. Escenario bajo, público cerca y una prueba de sonido sin prisas. Escuchamos todas las maquetas que nos llegan.',
  },
  {
    ...andres,
    type: 'studio',
    name: 'Estudio Carbón',
    bio: 'Grabamos a los grupos como ensayan: todos a la vez y mirándose. Sala de madera, techos de cuatro metros y una colección de micros que no para de crecer.',
  },
  {
    ...lucia,
    type: 'band',
    name: 'Los Vencejos',
    bio: 'Guitarras con brillo, coros a tres voces y letras sobre volver a casa andando. Nuestro segundo disco, «Azoteas», sale este año.',
  },
  {
    ...lucia,
    type: 'teacher',
    name: 'Guitarra con Lucía',
    bio: 'Clases de guitarra para tocar las canciones que te gustan desde el primer día. Ocho años enseñando a peques, a mayores y a gente que jura que no tiene oído.',
  },
  {
    city: 'Madrid',
    email: TEST_LOGINS.shop.email,
    type: 'shop',
    name: 'La Púa de Oro',
    instrument: 'guitar',
    bio: 'Guitarras, bajos, amplis y pedales, nuevos y con historia. Todo sale ajustado de nuestro taller, y todo se puede probar en cabina al volumen que haga falta.',
  },
  { city: 'Madrid', email: TEST_LOGINS.admin.email, type: 'fan', name: 'Gonzalo Miralles' },
];

export function isLead({ email }: Persona): boolean {
  return LEADS.some((lead) => lead.email === email);
}
