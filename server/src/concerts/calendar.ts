import { positionOf, type Concert, type Post } from '@tarima/contract';
import dayjs from 'dayjs';
import ical, { ICalEventStatus } from 'ical-generator';

/** Concerts state no end, and calendars draw an event without one as a sliver. */
const USUAL_HOURS = 2;

/** Its id is the post's, so that adding it again after a change updates the calendar's entry. */
export function calendarFile(post: Post, concert: Concert): string {
  const position = positionOf(concert);
  const calendar = ical({ prodId: { company: 'Tarima', product: 'Concerts' } });
  calendar.createEvent({
    id: post.id,
    sequence: 2 * post.revision + Number(concert.cancelled),
    start: new Date(concert.starts_at),
    end: dayjs(concert.starts_at).add(USUAL_HOURS, 'hour').toDate(),
    summary: [...new Set([post.author.display_name, concert.venue_name])].join(' · '),
    description: post.body || null,
    location: {
      title: [concert.venue_name, concert.address, concert.city].filter(Boolean).join(', '),
      geo: position ? { lat: position.lat, lon: position.lng } : undefined,
    },
    url: concert.ticket_url,
    status: concert.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
