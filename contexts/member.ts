import type { Me, Profile } from '@tarima/contract';
import { createContext, use } from 'react';
import { useSession } from '@/store/session';

export const MemberContext = createContext<Me | null>(null);

/** The signed-in account and its profiles, anywhere under `app/(member)`. */
export function useMe(): Me {
  const me = use(MemberContext);
  if (!me) throw new Error('Only screens for members know who is signed in');
  return me;
}

/** The profile that posts, likes, comments and follows. Not there until Profile Setup is done. */
export function useActingProfile(): Profile {
  const { profiles } = useMe();
  const chosenId = useSession((session) => session.profileId);
  const profile = profiles.find(({ id }) => id === chosenId) ?? profiles[0];
  if (!profile) throw new Error('The member has no profile yet');
  return profile;
}
