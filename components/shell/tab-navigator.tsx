import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useSyncEmailLanguage } from '@/hooks/account';
import { useNotificationPresses } from '@/hooks/device-notifications';
import { useOpenWaitingLink } from '@/hooks/shared-links';
import { TabBar } from './tab-bar';

export function TabNavigator(): ReactNode {
  useOpenWaitingLink();
  useNotificationPresses();
  useSyncEmailLanguage();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />} />;
}
