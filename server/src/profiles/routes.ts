import { defineFeature } from '../feature';
import { ProfileRow } from './profile.entity';

export const profiles = defineFeature({}, { entities: [ProfileRow], handlers: () => ({}) });
