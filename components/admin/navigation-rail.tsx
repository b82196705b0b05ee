import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabItem } from '@/components/shell/tab-item';
import { IconButton } from '@/components/ui';
import { ADMIN_SECTIONS } from '@/constants/admin-sections';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useConsoleSummary } from '@/hooks/admin';

const ITEM_HEIGHT = 76;

export function NavigationRail(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const pathname = usePathname();
  const summary = useConsoleSummary().data;

  return (
    <View style={[styles.rail, { paddingTop: top + space.sm, paddingLeft: left }]}>
      <IconButton icon="close" label={t('admin.leave')} onPress={() => router.dismissTo('/')} />
      <View role="tablist" aria-label={t('admin.title')} style={styles.items}>
        {ADMIN_SECTIONS.map(({ name, href, icon, backlog }) => (
          <TabItem
            key={name}
            label={t(`admin.sections.${name}`)}
            icon={icon}
            active={pathname === href}
            unread={backlog ? summary?.[backlog].count : undefined}
            onPress={() => router.dismissTo(href)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { alignItems: 'center', gap: space.md, backgroundColor: colors.containerLow },
  items: { flex: 1, width: 96, maxHeight: ADMIN_SECTIONS.length * ITEM_HEIGHT },
}));
