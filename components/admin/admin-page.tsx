import type { PropsWithChildren, ReactNode } from 'react';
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
  const Header = isWide ? ScreenHead : TopBar;
  return (
    <Screen width={isWide ? 'wide' : 'readable'}>
      <Header title={title}>{headerAction}</Header>
      {children}
    </Screen>
  );
}
