import type { ProfileType } from '@tarima/contract';
import { nth, Random } from '../../../scripts/lib/random';
import { SLEEVES } from '../art/sleeves';
import { about, webAddress, type InBothLanguages } from '../cast/persona';
import { stockPicture } from '../files';
import type { Member } from '../load/loader';
import { CLIP, CLIP_COVER } from '../recordings/clip';
import { tune } from '../recordings/tunes';
import { withAuthors, type Draft } from './draft';

type Kind = 'audio' | 'video' | 'link' | 'playlist';

const SHARED: InBothLanguages<[ProfileType, Kind, text: string, linkTitle?: string]> = {
  es: [
    ['musician', 'audio', 'Una idea de esta mañana, antes del café. ¿Estrofa o estribillo?'],
    ['duo', 'audio', '«Agua de mayo», primera maqueta. Solo guitarra, grabada en la cocina.'],
    ['band', 'audio', 'Así empieza «Azoteas». El resto, muy pronto.'],
    ['teacher', 'audio', 'El arpegio de esta semana, a tempo lento para tocar encima.'],
    ['luthier', 'audio', 'Tapa de cedro, cuerdas recién puestas. Así suena con un día de vida.'],
    ['band', 'video', 'Ocho segundos del bis de anoche, desde la mesa de sonido.'],
    [
      'band',
      'link',
      'Nos han hecho nuestra primera entrevista y casi no se nos notan los nervios.',
      '{name}: «Ensayamos más de lo que dormimos»',
    ],
    [
      'studio',
      'link',
      'Lo que nos gustaría que supiera todo grupo antes de venir a grabar.',
      'Cómo preparar tu primera sesión de estudio',
    ],
    [
      'venue',
      'link',
      'Para los grupos que nos lo pedís: aquí está todo el equipo de la sala.',
      'Ficha técnica y plano de escenario',
    ],
    ['dj', 'link', 'La sesión del sábado, entera y sin cortes.', '{name}, tres horas en directo'],
    ['dj', 'playlist', 'Lo que suena en casa cuando no hay que hacer bailar a nadie.'],
    ['venue', 'playlist', 'Para ir calentando: canciones que queremos oír en nuestro escenario.'],
    ['musician', 'playlist', 'Para la furgoneta. Probada en la A-2.'],
  ],
  en: [
    ['duo', 'audio', 'A first sketch of “Towpath”, recorded on the boat.'],
    ['band', 'video', 'A few seconds of last night’s encore.'],
    [
      'studio',
      'link',
      'We wrote down how we get our drum sound.',
      'Three microphones and a good room',
    ],
    ['dj', 'playlist', 'What I brought back from a month in Spain.'],
  ],
};

const SONGS = [
  'Los Vencejos – Azoteas',
  'Marea Lunar – Pleamar',
  'Las Interinas – Contrato de verano',
  'Euri Beltza – Gaua',
  'Sal y Cobre – Agua de mayo',
  'Panot – Xamfrà',
  'Cuarenta Grados – A la fresca',
  'Paper Foxes – Last Train North',
  'Nieve en Agosto – Veleta',
  'Domingo Raro – Vermú',
];

/** Audio, video, link and playlist posts. */
export function draftListening(members: Member[]): Draft[] {
  return withAuthors(SHARED, members).map(([author, [, kind, text, title = '']], index) => {
    const body = about(author, text);
    const sleeve = stockPicture(nth(SLEEVES, index), index);
    switch (kind) {
      case 'audio':
        return { author, input: { kind, body }, files: [tune(index), sleeve] };
      case 'video':
        return { author, input: { kind, body }, files: [CLIP, CLIP_COVER] };
      case 'link': {
        const links = [{ url: webAddress(author, 'blog'), title: about(author, title) }];
        return { author, input: { kind, body, links }, files: index % 2 ? [] : [sleeve] };
      }
      case 'playlist': {
        const songs = new Random(author.name).some(SONGS, 5 + (index % 4));
        const links = songs.map((song) => ({
          url: `https://music.example.org/track/${SONGS.indexOf(song) + 1}`,
          title: song,
        }));
        return { author, input: { kind, body, links }, files: [sleeve] };
      }
    }
  });
}
