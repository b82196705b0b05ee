import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useMailLanguage } from '@/hooks/account';
import { useNotificationPresses } from '@/hooks/device-notifications';
import { useOpenWaitingLink } from '@/hooks/shared-links';
import { TabBar } from './tab-bar';

export function TabNavigator(): ReactNode {
  useOpenWaitingLink();
  useNotificationPresses();
  useMailLanguage();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />} />;
}
