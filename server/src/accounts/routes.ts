import { defineFeature } from '../feature';
import { SessionRow } from './session.entity';
import { UserRow } from './user.entity';

export const accounts = defineFeature(
  {},
  {
    entities: [UserRow, SessionRow],
    handlers: () => ({}),
  },
);
