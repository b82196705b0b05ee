import { defineFeature } from '../feature';
import { ProfilePhotoRow } from './profile-photo.entity';
import { ProfileRow } from './profile.entity';

export const profiles = defineFeature(
  {},
  { entities: [ProfileRow, ProfilePhotoRow], handlers: () => ({}) },
);
