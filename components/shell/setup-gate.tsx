import type { PropsWithChildren, ReactNode } from 'react';
import { useMe } from '@/contexts/member';
import { useSetup } from '@/store/setup';
import { deferScreen } from './deferred';

const SetupScreen = deferScreen('SetupScreen');

/** Holds the app back until a new member has saved a profile for every type that they chose. */
export function SetupGate({ children }: PropsWithChildren): ReactNode {
  const { user, profiles } = useMe();
  const isUnderWay = useSetup(user.id, (setup) => setup.isFirst);
  return profiles.length === 0 || isUnderWay ? <SetupScreen isFirst /> : children;
}
