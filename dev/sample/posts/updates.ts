import type { ProfileType } from '@tarima/contract';
import type { Style } from '../../../scripts/artwork/palettes';
import {
  classroom,
  guitarWall,
  practiceDesk,
  rehearsalRoom,
} from '../../../scripts/artwork/scenes/rooms';
import {
  clubStage,
  emptyStage,
  festival,
  theatreStage,
  townSquare,
} from '../../../scripts/artwork/scenes/stages';
import { controlRoom, djBooth, workshop } from '../../../scripts/artwork/scenes/workplaces';
import { backline, gearShelves, loft, lounge, violinRack, vocalBooth } from '../art/corners';
import { about, type InBothLanguages } from '../cast/persona';
import { stockPicture } from '../files';
import type { Member } from '../load/loader';
import { withAuthors, type Draft } from './draft';

const UPDATES: InBothLanguages<[ProfileType, text: string, ...photos: Style[]]> = {
  es: [
    [
      'band',
      'Lo de anoche no se nos va a olvidar. Gracias, {city}, por cantar más alto que los amplis.',
      clubStage,
      festival,
      emptyStage,
    ],
    [
      'band',
      'Último ensayo antes de la gira. Catorce canciones, tres cuerdas rotas y una pizza.',
      rehearsalRoom,
      backline,
    ],
    ['band', 'Primera vez en un festival, y nos tocó la puesta de sol. 🌅', festival],
    [
      'band',
      'Día tres en el estudio: hoy tocan voces y alguien ha traído miel.',
      vocalBooth,
      controlRoom,
    ],
    [
      'band',
      'Buscamos bajista en {city}. Ensayamos martes y jueves y tenemos seis fechas cerradas. Pedimos ganas y que quepas en la furgo.',
    ],
    ['band', 'El máster ya está entregado. Dos años de trabajo que duran 38 minutos.'],
    [
      'musician',
      'Aquí es donde empiezan todas las canciones, y donde se quedan la mayoría.',
      lounge,
    ],
    [
      'musician',
      'Local nuevo, con ventanas. No sabía que se podía ensayar con luz del día.',
      loft,
      rehearsalRoom,
    ],
    [
      'musician',
      '¿Alguna jam entre semana por {district}? Me acabo de mudar y necesito tocar con gente.',
    ],
    [
      'musician',
      'Consejo que nadie ha pedido: graba todos los ensayos. La mejor idea siempre es la que nadie recuerda al día siguiente.',
    ],
    [
      'musician',
      'Se me ha caído un bolo y tengo el sábado libre. Si a alguien le falta {instrument}, que silbe.',
    ],
    [
      'rehearsal_space',
      'Batería nueva en la Sala Grande. Se estrena por orden de reserva. 🥁',
      rehearsalRoom,
      backline,
    ],
    ['rehearsal_space', 'Válvulas cambiadas y todos los amplis revisados.', backline],
    [
      'rehearsal_space',
      'Objetos perdidos del mes: once baquetas, cuatro cejillas, un pedal de afinación y, de algún modo, un trombón.',
    ],
    [
      'venue',
      'Estrenamos luces. Así se ve el escenario cinco minutos antes de abrir puertas.',
      emptyStage,
      clubStage,
    ],
    [
      'venue',
      'Otro lleno. Gracias por seguir viniendo a descubrir grupos un miércoles.',
      clubStage,
    ],
    [
      'venue',
      'Abrimos la programación del próximo trimestre. Mandadnos dos canciones y un vídeo en directo: contestamos a todo el mundo.',
    ],
    [
      'studio',
      'Mezcla terminada a las tres de la mañana. Hoy suena igual de bien, que es la prueba de verdad.',
      controlRoom,
    ],
    ['studio', 'Micro nuevo en la cabina. Ya tiene lista de espera.', vocalBooth],
    ['shop', 'Pared repuesta. Todas ajustadas y listas para probar.', guitarWall, gearShelves],
    ['luthier', 'Ocho meses en el banco, y hoy ha sonado por primera vez.', workshop],
    ['luthier', 'Cuatro hermanos secando el barniz.', violinRack],
    [
      'training_centre',
      'Piano recién afinado para las audiciones del viernes. Entrada libre para las familias.',
      classroom,
      practiceDesk,
    ],
    [
      'teacher',
      'Diez minutos al día con metrónomo valen más que dos horas el domingo. Lo siento, no hago yo las normas.',
    ],
    ['dj', 'Cuatro horas solo con vinilos. La espalda protesta; la pista, no.', djBooth],
    ['orchestra', 'El teatro, a punto para el ensayo general.', theatreStage],
    ['charanga', 'Once horas de pasacalles y el del bombo todavía pedía otra. 🎺', townSquare],
    ['sound_lighting', 'Montado y probado en tres horas. Ahora, a esperar al grupo.', emptyStage],
    [
      'duo',
      'Hoy hemos tocado en una boda en la que la abuela se sabía todas. Contratada para los coros.',
    ],
  ],
  en: [
    ['band', 'Sold out in {district}. We are still grinning.', clubStage, festival],
    ['band', 'Drummer wanted. Must like odd time signatures and carrying things up stairs.'],
    ['rehearsal_space', 'Fresh heads on every kit this week.', rehearsalRoom],
    ['studio', 'Printing mixes today. The meters are happy.', controlRoom],
    ['musician', 'Anyone know a good midweek jam around {district}?'],
    ['venue', 'Doors in an hour. The calm before the soundcheck.', emptyStage],
    ['fan', 'Went for the headliner, left with the support act’s record. Every time.'],
  ],
};

/** Photo and text posts. */
export function draftUpdates(members: Member[]): Draft[] {
  return withAuthors(UPDATES, members).map(([author, [, text, ...photos]], index) => ({
    author,
    input: { kind: photos.length > 0 ? 'photo' : 'text', body: about(author, text) },
    files: photos.map((style) => stockPicture(style, index)),
  }));
}
