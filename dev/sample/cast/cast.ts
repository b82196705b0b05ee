import { foldText, PROFILE_TYPES, type ProfileType } from '@tarima/contract';
import { nth, Random } from '../../../scripts/lib/random';
import { LEADS, type Role } from './leads';
import { DIRECTORIES, personName } from './names';
import { hintedBy, type Persona } from './persona';
import { localeOf, STREETS, type Street, type Town } from './towns';

const BAND_SOUNDS = [
  'indie pop rock',
  'rock blues',
  'funk soul',
  'punk rock',
  'jazz swing blues',
  'rumba flamenco fusion',
  'folk singer_songwriter',
  'ska reggae',
  'metal hard_rock',
];

const SOUNDS: Partial<Record<ProfileType, string[]>> = {
  musician: ['jazz soul', 'rock blues', 'funk latin', 'pop indie', 'folk world'],
  duo: ['folk singer_songwriter', 'bolero bossa_nova', 'flamenco copla', 'jazz soul'],
  dj: ['house disco', 'techno electronic', 'funk soul disco', 'drum_and_bass hip_hop'],
  orchestra: ['classical soundtracks'],
  charanga: ['party_hits pasodoble', 'party_hits ska rumba'],
};

const SOUND_HINTS = { 'swing jazz': /Big Band/, 'party_hits salsa pasodoble': /Verbena/ };

const INSTRUMENTS = [
  'guitar',
  'piano',
  'drums',
  'vocals',
  'bass',
  'violin',
  'saxophone',
  'trumpet',
  'electric_guitar',
  'clarinet',
  'accordion',
];

const INSTRUMENT_HINTS = {
  guitar: /Gu?itar|Viruta/,
  violin: /Violin/,
  piano: /Piano/,
  drums: /Baqueta|Percusión|Drums/,
  saxophone: /Vientos/,
  synthesizer: /Sintes/,
};

function rolesIn(city: Town): Role[] {
  return PROFILE_TYPES.flatMap((type): Role[] => {
    const entry = DIRECTORIES[city][type] ?? 0;
    return typeof entry === 'string'
      ? entry.split(', ').map((name) => ({ type, city, name }))
      : Array.from({ length: entry }, () => ({ type, city }));
  });
}

function flesh(role: Role, serial: number, rank: number): Persona {
  const name = role.name ?? personName(role.city, serial);
  const random = new Random(name);
  const slug = foldText(name).replaceAll(' ', '-');
  const [street, district, lat, lng] = nth<Street>(STREETS[role.city], serial);
  const door = random.int(2, 68);
  const sound = hintedBy(name, SOUND_HINTS) ?? nth(SOUNDS[role.type] ?? BAND_SOUNDS, rank);
  return {
    ...localeOf(role.city),
    name,
    slug,
    email: `${slug}@example.org`,
    serial,
    rank,
    district,
    address: role.city === 'London' ? `${door} ${street}` : `${street}, ${door}`,
    lat: lat + random.int(-90, 90) / 100_000,
    lng: lng + random.int(-90, 90) / 100_000,
    genres: sound.split(' '),
    instrument: hintedBy(name, INSTRUMENT_HINTS) ?? nth(INSTRUMENTS, rank),
    ...role,
  };
}

/** Everyone in the sample world, the same at every call. */
export function castPersonas(): Persona[] {
  const roles = [...LEADS, ...(Object.keys(DIRECTORIES) as Town[]).flatMap(rolesIn)];
  return roles.map((role, serial) => {
    const rank = roles.filter(({ type }) => type === role.type).indexOf(role);
    return flesh(role, serial, rank);
  });
}
