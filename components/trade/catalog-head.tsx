import type { ReactNode } from 'react';
import { TopBar, type Action } from '@/components/ui';
import { CollapsibleHead } from './collapsible-head';
import { TopBarButton } from './top-bar-button';

interface CatalogHeadProps {
  lead: string;
  title: string;
  action: Action;
  isCollapsed: boolean;
}

/** The top of Lessons and Concerts. The large title moves into the bar when it collapses. */
export function CatalogHead({ action, ...head }: CatalogHeadProps): ReactNode {
  return (
    <>
      <TopBar title={head.isCollapsed ? head.title : undefined}>
        <TopBarButton icon="add" {...action} />
      </TopBar>
      <CollapsibleHead {...head} />
    </>
  );
}
