import { defineFeature } from '../feature';
import { NotificationActorRow } from './actor.entity';
import { NotificationMuteRow } from './mute.entity';
import { NotificationRow } from './notification.entity';

export const notifications = defineFeature(
  {},
  { entities: [NotificationRow, NotificationActorRow, NotificationMuteRow], handlers: () => ({}) },
);
