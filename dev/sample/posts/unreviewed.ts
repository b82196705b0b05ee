import { rehearsalRoom } from '../../../scripts/artwork/scenes/rooms';
import { townSquare } from '../../../scripts/artwork/scenes/stages';
import { stockPicture } from '../files';
import { named, type Member } from '../load/loader';
import { tune } from '../recordings/tunes';
import { draftConcert } from './concerts';
import type { Draft } from './draft';
import { draftListing } from './listings';

/** What waits for the admin, oldest first. One of them deserves to be turned down. */
export function draftQueue(members: Member[]): Draft[] {
  const by = (name: string): Member => named(members, name);
  return [
    {
      author: by('Charanga Los Sanchos'),
      input: { kind: 'photo', body: 'La plaza, lista para el pregón. Nosotros, casi.' },
      files: [stockPicture(townSquare, 2)],
    },
    draftListing(by('Guitarras El Traste'), [
      'electric',
      '#e9b93a',
      340,
      'Guitarra eléctrica amarilla, hecha en Japón',
      'Electrónica revisada y cuerdas nuevas.',
    ]),
    {
      author: by('DJ Ruta Lenta'),
      input: {
        kind: 'link',
        body: '¡¡10.000 reproducciones en 24 horas, garantizado!!',
        links: [{ url: 'https://promo.example.org/plays', title: 'Compra reproducciones' }],
      },
    },
    draftConcert(by('Galerna Eléctrica'), by('Sala Gabarra'), 102),
    {
      author: by('Wren & Harlow'),
      input: { kind: 'audio', body: 'A lullaby for the last train home.' },
      files: [tune(2)],
    },
    {
      author: by('Los Vencejos'),
      input: { kind: 'photo', body: 'Ensayo general. Ya solo falta aprendernos los finales.' },
      files: [stockPicture(rehearsalRoom, 3)],
    },
    {
      author: by('Panot'),
      input: {
        kind: 'text',
        body: 'Buscamos grupo de Madrid o Valencia para intercambiar fechas. Ponemos sala, equipo y sofá.',
      },
    },
  ];
}

export function draftRejected(members: Member[]): Draft {
  return {
    author: named(members, 'Lucía Ferrán'),
    input: { kind: 'text', body: 'Se alquila habitación luminosa en Lavapiés, gastos incluidos.' },
  };
}
