import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenHead, TopBar } from '@/components/ui';
import { useWideLayout } from './use-wide-layout';

interface AdminPageProps {
  title: string;
  /** A control at the end of the title bar. */
  headerAction?: ReactNode;
}

/** The frame of a console page. Beside the navigation rail it needs no back button. */
export function AdminPage({
  title,
  headerAction,
  children,
}: PropsWithChildren<AdminPageProps>): ReactNode {
  const isWide = useWideLayout();
  return (
    <Screen width={isWide ? 'wide' : 'readable'}>
      {isWide ? (
        <ScreenHead title={title}>
          <View style={styles.headAction}>{headerAction}</View>
        </ScreenHead>
      ) : (
        <TopBar title={title}>
          <View style={styles.barAction}>{headerAction}</View>
        </TopBar>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As high as a button, so that the page does not shift when `headerAction` renders one.
  headAction: { minHeight: 48 },
  barAction: { marginRight: 12 },
});
