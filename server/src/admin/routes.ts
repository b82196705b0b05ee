import { consoleRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { listMembers } from './members';
import { summariseConsole } from './summary';

export const adminConsole = defineFeature(consoleRoutes, {
  handlers: (context) => ({
    getConsoleSummary: () => summariseConsole(context),
    listMembers: ({ query }) => listMembers(context, query),
  }),
});
