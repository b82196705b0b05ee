import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export const unstable_settings = { anchor: 'welcome' };

export default function GuestNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
