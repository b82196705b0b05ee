import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupScreen } from './setup-screen';

export function AddTypesScreen(): ReactNode {
  return <SetupScreen isFirst={false} onFinished={({ id }) => router.replace(`/profile/${id}`)} />;
}
