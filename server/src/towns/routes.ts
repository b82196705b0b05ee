import { townRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { found } from '../refusal';
import { findDistricts } from './districts';
import { findTown } from './find-towns';
import { findLargestTowns } from './largest-towns';
import { nearestTown } from './nearest-town';
import { presentTown } from './present';
import { suggestTowns } from './suggest-towns';
import { TownRow } from './town.entity';

export const towns = defineFeature(townRoutes, {
  entities: [TownRow],
  handlers: ({ db, pool }) => ({
    suggestTowns: async ({ query }) => ({
      items: await suggestTowns(pool, query),
      next_cursor: null,
    }),
    getNearestTown: async ({ query }) => {
      const town = await nearestTown(db, query);
      return { town: town && presentTown(town) };
    },
    listLargestTowns: async ({ query }) => {
      const lists = await Promise.all([
        findLargestTowns(db, query.bounds),
        findDistricts(query.bounds),
      ]);
      return { items: lists.flat() };
    },
    getTown: async ({ params }) => presentTown(found(await findTown(pool, params.id))),
  }),
});
