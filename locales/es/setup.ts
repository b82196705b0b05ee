import type * as en from '../en';
import type { Translated } from '../translated';

export const setup: Translated<typeof en.setup> = {
  first: {
    title: '¿Cuál es tu papel en la música?',
    lead: 'Elige todo lo que encaje. Cada opción tendrá su propio perfil, y podrás añadir más.',
  },
  more: {
    title: 'Añade un perfil',
    lead: 'Cada tipo tiene sus propias publicaciones, seguidores y valoraciones.',
  },
  groups: {
    performers: 'Artistas',
    places: 'Sitios y servicios',
    audience: 'Entre el público',
  },
  chooseOne: 'Elige al menos uno',
  progress: '{{number}} de {{total}}',
  lead: 'Basta con un nombre.',
  placeLead: 'Empieza por su nombre y dónde está.',
  titles: {
    musician: 'Tú y tu música',
    band: 'Tu grupo',
    duo: 'Tu dúo',
    dj: 'Tú, a los platos',
    orchestra: 'Tu orquesta',
    charanga: 'Tu charanga',
    rehearsal_space: 'Tu local de ensayo',
    venue: 'Tu sala',
    studio: 'Tu estudio',
    shop: 'Tu tienda',
    training_centre: 'Tu escuela',
    luthier: 'Tu taller',
    teacher: 'Tus clases',
    sound_lighting: 'Tu sonido y tus luces',
    fan: 'Tú, como fan',
  },
  reuse: '¿Igual que {{name}}?',
  reuseContact: 'Contacto',
  next: 'Guardar y continuar',
  finish: 'Terminar',
  waitForPictures: 'Falta subir una foto. Espera o cancélala',
};
