import { defineFeature } from '../feature';
import { FollowRow } from './follow.entity';

export const follows = defineFeature({}, { entities: [FollowRow], handlers: () => ({}) });
