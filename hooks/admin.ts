import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  AdminAction,
  ConsoleSummary,
  Member,
  MembersQuery,
  Post,
  ReportCase,
  RouteName,
  TicketStatus,
  TicketWithMember,
} from '@tarima/contract';
import { useServices } from '@/contexts/services';
import type { ApiInput, ApiOutput } from '@/services/api';
import { BY_CURSOR, type Pages } from '@/utils/pages';
import { usePlaceholderData } from './use-placeholder-data';

type MemberFilter = Pick<MembersQuery, 'q' | 'suspended'>;
type AdminMutation<Name extends RouteName> = UseMutationResult<
  ApiOutput<Name>,
  Error,
  ApiInput<Name>
>;

export const SUMMARY_POLL_INTERVAL_MS = 60_000;

export const adminKeys = {
  summary: ['admin', 'summary'],
  queueSummary: ['admin', 'summary', 'queue'],
  queue: ['admin', 'queue'],
  posts: ['admin', 'posts'],
  reports: ['admin', 'reports'],
  tickets: ['admin', 'tickets'],
  members: ['admin', 'members'],
  actions: ['admin', 'actions'],
} as const;

/** Members and other admins change these lists, so each visit refetches them. */
const LIST_OPTIONS = { ...BY_CURSOR, staleTime: 0 };

export function useConsoleSummary(): UseQueryResult<ConsoleSummary> {
  const { api } = useServices();
  return useQuery({
    queryKey: adminKeys.summary,
    queryFn: ({ signal }) => api.getConsoleSummary({ signal }),
    staleTime: 0,
    refetchInterval: SUMMARY_POLL_INTERVAL_MS,
  });
}

export function usePostAsAdmin(id: string): UseQueryResult<Post> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...adminKeys.posts, id],
    queryFn: ({ signal }) => api.getPostAsAdmin({ params: { id }, signal }),
    staleTime: 0,
  });
}

export function useReportCases(): UseInfiniteQueryResult<Pages<ReportCase>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: adminKeys.reports,
    queryFn: ({ pageParam, signal }) =>
      api.listReportCases({ query: { cursor: pageParam }, signal }),
  });
}

export function useTickets(status: TicketStatus): UseInfiniteQueryResult<Pages<TicketWithMember>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: [...adminKeys.tickets, status],
    queryFn: ({ pageParam, signal }) =>
      api.listTickets({ query: { status, cursor: pageParam }, signal }),
  });
}

export function useMembers(filter: MemberFilter): UseInfiniteQueryResult<Pages<Member>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: [...adminKeys.members, filter],
    queryFn: ({ pageParam, signal }) =>
      api.listMembers({ query: { ...filter, cursor: pageParam }, signal }),
    placeholderData: usePlaceholderData(),
  });
}

/** All decisions, or with `targetId` those about one record. */
export function useAdminActions(targetId?: string): UseInfiniteQueryResult<Pages<AdminAction>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: [...adminKeys.actions, { targetId }],
    queryFn: ({ pageParam, signal }) =>
      api.listAdminActions({ query: { target_id: targetId, cursor: pageParam }, signal }),
  });
}

/**
 * A decision can hide or show content on any screen, so it invalidates the whole cache. So does a
 * refusal, which usually means that another admin decided first.
 */
function useDecision<Input, Output>(
  mutationFn: (input: Input) => Promise<Output>,
  meta?: { quiet: boolean },
): UseMutationResult<Output, Error, Input> {
  const client = useQueryClient();
  return useMutation({ mutationFn, meta, onSettled: () => void client.invalidateQueries() });
}

export function useRemovePost(): AdminMutation<'removePost'> {
  return useDecision(useServices().api.removePost, { quiet: true });
}

/** `quiet` suppresses the error toast, for a caller whose form shows the error. */
export function useResolveReportCase(meta?: {
  quiet: boolean;
}): AdminMutation<'resolveReportCase'> {
  return useDecision(useServices().api.resolveReportCase, meta);
}

export function useReplyToTicket(): AdminMutation<'replyToTicket'> {
  return useDecision(useServices().api.replyToTicket, { quiet: true });
}

export function useCloseTicket(): AdminMutation<'closeTicket'> {
  return useDecision(useServices().api.closeTicket);
}

export function useSuspendUser(): AdminMutation<'suspendUser'> {
  return useDecision(useServices().api.suspendUser, { quiet: true });
}

export function useRestoreUser(): AdminMutation<'restoreUser'> {
  return useDecision(useServices().api.restoreUser);
}
