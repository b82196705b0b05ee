import type { ProfileType } from '../profiles/types';
import type { Term } from './term';

// prettier-ignore
export const TYPE_NAMES: Readonly<Record<ProfileType, Term>> = {
  musician: ['Musician or singer', 'Músico o cantante', 'musician', 'músico', 'instrumentalist', 'instrumentista', 'soloist', 'solista'],
  band: ['Band', 'Grupo', 'banda', 'group', 'grupo musical', 'grupo de música'],
  duo: ['Duo', 'Dúo', 'duet', 'dueto'],
  dj: ['DJ', 'DJ', 'disc jockey', 'deejay', 'pinchadiscos', 'discomóvil'],
  orchestra: ['Orchestra', 'Orquesta'],
  charanga: ['Brass street band', 'Charanga', 'brass band', 'street band', 'txaranga', 'xaranga', 'fanfarria'],
  rehearsal_space: ['Rehearsal space', 'Local de ensayo', 'rehearsal room', 'rehearsal studio', 'practice room', 'practice space', 'sala de ensayo', 'estudio de ensayo', 'rehearsal', 'ensayo'],
  venue: ['Concert venue', 'Sala de conciertos', 'venue', 'music venue', 'live music venue', 'concert hall', 'local de conciertos', 'sala de música en directo'],
  studio: ['Recording studio', 'Estudio de grabación', 'studio', 'estudio', 'music studio', 'estudio de sonido'],
  shop: ['Music shop', 'Tienda de música', 'music store', 'shop', 'store', 'tienda', 'instrument shop', 'tienda de instrumentos'],
  training_centre: ['Music training centre', 'Escuela de música', 'training centre', 'training center', 'teaching centre', 'music school', 'school', 'music academy', 'academy', 'conservatory', 'escuela', 'academia', 'academia de música', 'conservatorio', 'centro de formación', 'centro de formación musical'],
  luthier: ['Luthier', 'Luthier', 'lutier', 'luthería', 'instrument maker', 'instrument repair', 'guitarrero', 'reparación de instrumentos'],
  teacher: ['Private teacher', 'Profesor particular', 'teacher', 'music teacher', 'tutor', 'profesor', 'profesora', 'profesora particular', 'profe', 'private lessons', 'clases particulares'],
  sound_lighting: ['Sound and lighting', 'Sonido e iluminación', 'sound and lighting company', 'sound company', 'pa hire', 'empresa de sonido', 'sonido y luces', 'alquiler de sonido'],
  fan: ['Fan', 'Fan', 'music lover', 'melómano', 'melómana'],
};

/** For headings over several profiles of a type. */
export const TYPE_PLURALS: Readonly<Record<ProfileType, Term>> = {
  musician: ['Musicians and singers', 'Músicos y cantantes'],
  band: ['Bands', 'Grupos'],
  duo: ['Duos', 'Dúos'],
  dj: ['DJs', 'DJ'],
  orchestra: ['Orchestras', 'Orquestas'],
  charanga: ['Brass street bands', 'Charangas'],
  rehearsal_space: ['Rehearsal spaces', 'Locales de ensayo'],
  venue: ['Concert venues', 'Salas de conciertos'],
  studio: ['Recording studios', 'Estudios de grabación'],
  shop: ['Music shops', 'Tiendas de música'],
  training_centre: ['Training centres', 'Escuelas de música'],
  luthier: ['Luthiers', 'Luthieres'],
  teacher: ['Private teachers', 'Profesores particulares'],
  sound_lighting: ['Sound and lighting', 'Sonido e iluminación'],
  fan: ['Fans', 'Fans'],
};
