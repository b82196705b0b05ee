import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DockedPlayer } from '@/components/player/docked-player';
import { COLUMN_WIDTH } from '@/constants/layout';
import { TABS } from '@/constants/tabs';
import { themedStyles } from '@/contexts/theme';
import { useUnreadMessageCount } from '@/hooks/conversations';
import { useOverlay } from '@/hooks/use-overlay';
import { TabItem } from './tab-item';
import { YouSheet } from './you-sheet';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const youSheet = useOverlay();
  const unreadMessageCount = useUnreadMessageCount();
  const current = state.routes[state.index];

  function openTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // Lists listen for this, to scroll to their top when their own tab is pressed again.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(name, route?.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <DockedPlayer />
      <View role="tablist" style={styles.items}>
        {TABS.map(({ route, label, icon }) => (
          <TabItem
            key={route}
            label={t(label)}
            icon={icon}
            active={route === current?.name}
            unread={route === 'chats' ? unreadMessageCount : 0}
            onPress={() => openTab(route)}
          />
        ))}
        <TabItem label={t('tabs.you')} icon="face" active={false} onPress={youSheet.open} />
      </View>
      <YouSheet overlay={youSheet} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The last label is wider than its tab, and would otherwise make the page scroll sideways.
  bar: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.containerLow },
  items: { width: '100%', maxWidth: COLUMN_WIDTH.readable, height: 80, flexDirection: 'row' },
}));
