import type { ReactNode } from 'react';
import { useLeaveRequest } from '@/hooks/use-leave-request';
import { DiscardDialog } from './discard-dialog';

/** Asks before a screen with unsaved input is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const leaveRequest = useLeaveRequest(unsaved);
  return <DiscardDialog overlay={leaveRequest} onDiscard={leaveRequest.confirm} />;
}
