import { z } from 'zod';
import { declareRoutes, idParams, pageOf, pageQuery } from '../core';
import { calendarDate, cityQuery, dateAndTime, postSchema } from '../posts';

/** A day, or a day and a time, by each venue's own clock. With a UTC offset, an instant. */
const venueTime = z.union([calendarDate, dateAndTime]);

const concertsQuery = pageQuery.extend({
  from: venueTime.optional(),
  /** Included, like `from`. */
  to: venueTime.optional(),
  ...cityQuery,
});
export type ConcertsQuery = z.output<typeof concertsQuery>;

export const concertRoutes = declareRoutes({
  listConcerts: {
    method: 'GET',
    path: '/concerts',
    access: 'member',
    summary: "Concerts that are not past, in the order of their venues' dates and times",
    query: concertsQuery,
    output: pageOf(postSchema),
  },
  listProfileConcerts: {
    method: 'GET',
    path: '/profiles/:id/concerts',
    access: 'member',
    summary: 'The concerts to come that a profile published or, as their venue, hosts',
    params: idParams,
    query: pageQuery,
    output: pageOf(postSchema),
  },
  getConcertCalendar: {
    method: 'GET',
    path: '/posts/:id/calendar.ics',
    access: 'member',
    summary: 'A concert as a calendar file',
    params: idParams,
    produces: 'text/calendar',
  },
  cancelConcert: {
    method: 'PUT',
    path: '/posts/:id/cancellation',
    access: 'profile',
    summary: 'Marks your concert cancelled, without a new review. It stays listed, to say so',
    params: idParams,
    output: postSchema,
    rate: 'post_write',
  },
  reinstateConcert: {
    method: 'DELETE',
    path: '/posts/:id/cancellation',
    access: 'profile',
    summary: 'Takes back a cancellation',
    params: idParams,
    output: postSchema,
    rate: 'post_write',
  },
  unlinkVenue: {
    method: 'DELETE',
    path: '/posts/:id/venue',
    access: 'profile',
    summary: "Takes a concert off your venue's profile",
    params: idParams,
    rate: 'post_write',
  },
});
