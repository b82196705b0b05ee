import type { ProfileType } from '@tarima/contract';
import dayjs from 'dayjs';
import { nth } from '../../../scripts/lib/random';
import { detailsOf } from '../cast/details';
import { about, type InBothLanguages } from '../cast/persona';
import { scenesOf } from '../cast/pictures';
import type { Member } from '../load/loader';
import { withAuthors, type Draft } from './draft';

const OFFERS: InBothLanguages<[ProfileType, title: string, text: string, daysLeft?: number]> = {
  es: [
    [
      'rehearsal_space',
      'Mañanas a mitad de precio',
      'De lunes a viernes hasta las 14:00, en todas las salas y con el equipo incluido.',
      24,
    ],
    [
      'rehearsal_space',
      'La tercera hora, gratis',
      'Reserva dos horas seguidas y quédate una más.',
      12,
    ],
    [
      'rehearsal_space',
      'Primer ensayo sin coste',
      'Para grupos que no hayan venido nunca. Solo hay que avisar.',
    ],
    [
      'rehearsal_space',
      'Bono de diez horas al precio de ocho',
      'Para gastar en tres meses, en cualquier sala.',
      -2,
    ],
    ['studio', 'Tu single en un día por 290 €', 'Grabación, mezcla y máster de una canción.', 40],
    [
      'studio',
      'Máster de prueba gratis',
      'Mándanos una mezcla y te devolvemos un minuto masterizado.',
    ],
    [
      'shop',
      'Tres juegos de cuerdas al precio de dos',
      'Y te ponemos el primero en el momento.',
      9,
    ],
    [
      'training_centre',
      'Matrícula gratis este mes',
      'En todas las especialidades, hasta completar los grupos.',
      20,
    ],
    ['luthier', 'Ajuste completo por 45 €', 'Altura, trastes, limpieza y cuerdas nuevas.', 30],
    [
      'venue',
      'Miércoles sin alquiler',
      'La sala y el técnico corren de nuestra cuenta; la taquilla es vuestra.',
      60,
    ],
  ],
  en: [
    [
      'rehearsal_space',
      'Half price before 2 pm',
      'Weekdays, in every room, backline included.',
      21,
    ],
    ['studio', 'A single in a day for £320', 'Recorded, mixed and mastered.', 35],
  ],
};

const LESSON_PITCHES: InBothLanguages = {
  es: [
    'Clases de {instrument} desde cero o para salir del atasco. Trabajamos con las canciones que te gustan, y te llevas cada clase grabada.',
    'Me quedan dos huecos por las tardes para {instrument}. Técnica, lectura y mucho repertorio.',
    '¿Lo dejaste hace años? Clases de {instrument} para adultos, sin exámenes y a tu ritmo.',
    'Preparación de pruebas de acceso de {instrument}, con simulacros y plan de estudio semanal.',
  ],
  en: [
    'Friendly {instrument} lessons built around the music you love.',
    'Two evening slots free for {instrument}. Grades optional, enjoyment compulsory.',
  ],
};

const THEORY_PITCH = {
  es: 'Lenguaje musical y armonía sin dolor: entiende lo que ya tocas y aprende a escribirlo.',
  en: 'Theory without tears: understand what you already play, and learn to write it down.',
};

export function draftOffers(members: Member[]): Draft[] {
  return withAuthors(OFFERS, members).map(([author, [, title, body, daysLeft]], index) => {
    const valid_until = daysLeft ? dayjs().add(daysLeft, 'day').format('YYYY-MM-DD') : null;
    return {
      author,
      input: { kind: 'offer', body, offer: { title, valid_until } },
      files: index % 3 ? [] : scenesOf(author).slice(1, 2),
    };
  });
}

function lesson(author: Member, subject: string, pitch: string): Draft {
  const { lesson_places: places = [], price_hour } = detailsOf(author);
  const remote = places.length === 1 ? 'online' : 'both';
  const mode = places.includes('online') ? remote : 'in_person';
  return {
    author,
    input: {
      kind: 'lesson',
      body: about(author, pitch),
      lesson: { subject, mode, price_per_hour: price_hour, city: author.city },
    },
  };
}

export function draftLessons(members: Member[]): Draft[] {
  const teachers = members.filter(({ type }) => type === 'teacher');
  const theorists = teachers.filter((teacher) =>
    detailsOf(teacher).subjects?.includes('music_theory'),
  );
  return [
    ...teachers.map((teacher) =>
      lesson(teacher, teacher.instrument, nth(LESSON_PITCHES[teacher.language], teacher.rank)),
    ),
    ...theorists.map((teacher) => lesson(teacher, 'music_theory', THEORY_PITCH[teacher.language])),
  ];
}
