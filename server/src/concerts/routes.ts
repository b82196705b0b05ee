import { concertRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { loadPost } from '../posts/load-posts';
import { found } from '../refusal';
import { calendarFile } from './calendar';
import { setCancelled, unlinkVenue } from './change-concert';
import { ConcertRow } from './concert.entity';
import { listConcerts, listProfileConcerts } from './list-concerts';

export const concerts = defineFeature(concertRoutes, {
  entities: [ConcertRow],
  handlers: (context) => ({
    listConcerts: ({ caller, query }) => listConcerts(context, caller, query),
    listProfileConcerts: ({ caller, params, query }) =>
      listProfileConcerts(context, caller, params.id, query),
    getConcertCalendar: async ({ caller, params, response }) => {
      const post = await loadPost(context, caller, params.id);
      const file = calendarFile(post, found(post.concert));
      response.set('Cache-Control', 'no-store').attachment('concert.ics').send(file);
    },
    cancelConcert: async ({ caller, params }) => {
      await setCancelled(context.db, caller, params.id, true);
      return loadPost(context, caller, params.id);
    },
    reinstateConcert: async ({ caller, params }) => {
      await setCancelled(context.db, caller, params.id, false);
      return loadPost(context, caller, params.id);
    },
    unlinkVenue: ({ caller, params }) => unlinkVenue(context.db, caller, params.id),
  }),
});
