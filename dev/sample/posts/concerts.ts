import 'dayjs/locale/es.js';
import {
  thisWeekend,
  toInstant,
  tonight,
  toWallClock,
  type ProfileType,
  type WallClock,
} from '@tarima/contract';
import dayjs from 'dayjs';
import { nth } from '../../../scripts/lib/random';
import { poster } from '../art/posters';
import { SLEEVES } from '../art/sleeves';
import { about, webAddress, type InBothLanguages } from '../cast/persona';
import { picture } from '../files';
import type { Member } from '../load/loader';
import type { Draft } from './draft';

const HEADLINERS: ProfileType[] = ['band', 'duo', 'dj', 'orchestra'];

const ANNOUNCEMENTS: InBothLanguages = {
  es: [
    'Estrenamos repertorio en casa. Venid pronto, que hay sorpresa al principio.',
    'Única fecha en {city} esta temporada. Quedan pocas anticipadas.',
    'Una noche entera de {genre}, con invitados que todavía no podemos contar.',
    'Volvemos al escenario donde empezó todo. Puertas, media hora antes.',
    'Vamos a grabar el concierto, así que traed la voz.',
  ],
  en: [
    'Our only {city} date this season. Advance tickets are going fast.',
    'New songs, old favourites and a guest or two.',
  ],
};

/** Of every five acts, one plays tonight, one this weekend, and three in the months to come. */
function startOf(turn: number, timeZone: string): WallClock {
  const today = dayjs(tonight().from);
  const saturday = dayjs(thisWeekend().from).add(1, 'day');
  const day = [saturday, today][turn % 5] ?? today.add(3 + ((turn * turn) % 130), 'day');
  const planned = {
    date: day.format('YYYY-MM-DD'),
    time: nth(['21:00', '21:30', '20:30', '22:00'], turn),
  };
  const soonest = dayjs().add(2, 'hour').startOf('hour').toDate();
  return toInstant(planned, timeZone) > soonest ? planned : toWallClock(soonest, timeZone);
}

export function draftConcert(author: Member, venue: Member, turn: number): Draft {
  const { name, address, city, lat, lng, profile_id } = venue;
  const { date, time } = startOf(turn, venue.time_zone);
  const day = dayjs(date).locale(author.language).format('ddd D MMM').replace('.', '');
  const art = poster({ act: author.name, day, time, venue: name, city }, nth(SLEEVES, turn));
  return {
    author,
    input: {
      kind: 'concert',
      body: about(author, nth(ANNOUNCEMENTS[author.language], author.serial + author.rank)),
      concert: {
        venue_name: name,
        venue_profile_id: profile_id,
        address,
        city,
        lat,
        lng,
        starts_at: `${date}T${time}`,
        ticket_url: turn % 4 === 3 ? null : webAddress(venue, author.slug),
      },
    },
    files: [picture(`poster ${turn}`, art, turn * 5, 'poster')],
  };
}

/** Each act plays one of its own town's venues. */
export function draftConcerts(members: Member[]): Draft[] {
  return members
    .filter(({ type }) => HEADLINERS.includes(type))
    .flatMap((act, turn) => {
      const venues = members.filter(({ type, city }) => type === 'venue' && city === act.city);
      return venues.length > 0 ? draftConcert(act, nth(venues.slice(0, 7), turn), turn) : [];
    });
}
