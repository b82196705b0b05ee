import { profileRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { loadProfile } from './load-profile';
import { createProfile, deleteProfile, updateProfile } from './manage-profiles';
import { ProfilePhotoRow } from './profile-photo.entity';
import { ProfileRow } from './profile.entity';

export const profiles = defineFeature(profileRoutes, {
  entities: [ProfileRow, ProfilePhotoRow],
  handlers: (context) => ({
    createProfile: async ({ caller, body, once }) => {
      const id = await once((tx) => createProfile(tx, caller.user_id, body));
      return loadProfile(context, caller, id);
    },
    getProfile: ({ caller, params }) => loadProfile(context, caller, params.id),
    updateProfile: async ({ caller, params, body }) => {
      await updateProfile(context, caller.user_id, params.id, body);
      return loadProfile(context, caller, params.id);
    },
    deleteProfile: ({ caller, params }) => deleteProfile(context, caller.user_id, params.id),
  }),
});
