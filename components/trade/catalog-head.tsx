import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, TopBar, type Action } from '@/components/ui';
import { space } from '@/constants/layout';
import { CollapsibleHead } from './collapsible-head';

interface CatalogHeadProps {
  lead: string;
  title: string;
  action: Action;
  isCollapsed: boolean;
}

/** The top of Lessons and Concerts. The large title moves into the bar when it collapses. */
export function CatalogHead({ action, ...head }: CatalogHeadProps): ReactNode {
  return (
    <View style={styles.head}>
      <TopBar title={head.isCollapsed ? head.title : undefined}>
        <Button look="tonal" icon="add" style={styles.action} {...action} />
      </TopBar>
      <CollapsibleHead {...head} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm },
  action: { marginLeft: 'auto', marginRight: 12, paddingLeft: 12, paddingRight: space.md },
});
