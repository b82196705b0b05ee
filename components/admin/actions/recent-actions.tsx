import type { ReactNode } from 'react';
import { Section } from '@/components/ui';
import { useAdminActions } from '@/hooks/admin';
import { itemsOf } from '@/utils/pages';
import { ActionRow } from './action-row';

interface RecentActionsProps {
  title: string;
  /** Restricts the rows to decisions about this record. */
  targetId?: string;
  limit?: number;
}

/** The newest decisions, as a section of another screen. Renders nothing until there are some. */
export function RecentActions({ title, targetId, limit }: RecentActionsProps): ReactNode {
  const actions = itemsOf(useAdminActions(targetId).data).slice(0, limit);
  if (actions.length === 0) return null;
  return (
    <Section title={title}>
      {actions.map((action) => (
        <ActionRow key={action.id} action={action} linksToPost={targetId === undefined} />
      ))}
    </Section>
  );
}
