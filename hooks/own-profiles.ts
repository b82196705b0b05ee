import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { CheckedProfile, Me, Profile } from '@tarima/contract';
import { randomUUID } from 'expo-crypto';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { failedWith } from '@/services/api-error';
import { changeFormDraft, setupOf } from '@/store/setup';
import { accountKeys } from './account';

function withProfile(me: Me, saved: Profile): Me {
  const profiles = me.profiles.some(({ id }) => id === saved.id)
    ? me.profiles.map((profile) => (profile.id === saved.id ? saved : profile))
    : [...me.profiles, saved];
  return { ...me, profiles };
}

/** Saves a form over the given profile or, without one, as a new profile. It is safe to repeat. */
export function useSaveProfile(
  existing: Profile | undefined,
): (body: CheckedProfile) => Promise<Profile> {
  const { api } = useServices();
  const client = useQueryClient();
  const userId = useMe().user.id;

  const update = ({ id }: Profile, body: CheckedProfile): Promise<Profile> =>
    api.updateProfile({ params: { id }, body });

  function createAfresh(body: CheckedProfile): Promise<Profile> {
    const idempotencyKey = randomUUID();
    changeFormDraft(userId, body.type, { sentAs: idempotencyKey });
    return api.createProfile({ body, idempotencyKey });
  }

  async function create(body: CheckedProfile): Promise<Profile> {
    const idempotencyKey = setupOf(userId).forms[body.type]?.sentAs;
    if (!idempotencyKey) return createAfresh(body);
    try {
      // If the earlier try did arrive, this gives its profile, which lacks any change made since.
      return await update(await api.createProfile({ body, idempotencyKey }), body);
    } catch (error) {
      const wasRemovedSince = failedWith(error, 'not_found');
      if (wasRemovedSince) return createAfresh(body);
      throw error;
    }
  }

  return useMutation({
    mutationFn: (body: CheckedProfile) => (existing ? update(existing, body) : create(body)),
    meta: { quiet: true },
    async onSuccess(saved) {
      client.setQueryData<Me>(accountKeys.me, (me) => me && withProfile(me, saved));
      // Its name and picture stand beside posts, comments, chats and search results.
      void client.invalidateQueries();
      await client.refetchQueries({ queryKey: accountKeys.me }, { cancelRefetch: false });
    },
  }).mutateAsync;
}
