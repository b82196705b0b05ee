import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Post, QueueSummary } from '@tarima/contract';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { failedWith } from '@/services/api-error';
import { toast } from '@/store/toasts';
import { BY_CURSOR, itemsOf, type Pages } from '@/utils/pages';
import { getRevisionKey } from '@/utils/review';
import { adminKeys, SUMMARY_POLL_INTERVAL_MS } from './admin';
import { postKeys } from './posts';

/** Signed media URLs last at least an hour. Any sooner, a refetch would only interrupt the admin. */
const QUEUE_STALE_TIME_MS = 30 * 60_000;

interface Rejection {
  post: Post;
  reason: string;
}

export interface Verdicts {
  /** Revision keys of the posts whose verdict is in flight or done. */
  decidedKeys: ReadonlySet<string>;
  approve: (post: Post) => void;
  approveBatch: (posts: Post[]) => void;
  reject: (post: Post, reason: string) => void;
  /** Waits for the server and rejects on failure, so that a form can keep its typed `reason`. */
  submitRejection: (post: Post, reason: string) => Promise<unknown>;
}

export interface ReviewQueue {
  query: UseInfiniteQueryResult<Pages<Post>>;
  /** The loaded posts that still need a verdict, oldest first. */
  posts: Post[];
  /** Every page is loaded and no post is left. */
  isEmpty: boolean;
}

export function useQueueSummary(): UseQueryResult<QueueSummary> {
  const { api } = useServices();
  return useQuery({
    queryKey: adminKeys.queueSummary,
    queryFn: ({ signal }) => api.getQueueSummary({ signal }),
    staleTime: 0,
    refetchInterval: SUMMARY_POLL_INTERVAL_MS,
  });
}

/** Optimistic verdicts: a post leaves the queue at once, and returns if its request fails. */
export function useVerdicts(): Verdicts {
  const { t } = useTranslation();
  const { api } = useServices();
  const client = useQueryClient();
  const [decidedKeys, setDecidedKeys] = useState<ReadonlySet<string>>(new Set());

  function markDecided(posts: Post[]): void {
    setDecidedKeys((keys) => new Set([...keys, ...posts.map(getRevisionKey)]));
  }

  function refetchQueue(): void {
    void client.invalidateQueries({ queryKey: adminKeys.queue });
  }

  function handleError(error: Error, posts: Post[]): void {
    // That revision no longer waits. If the post was edited, the refetch brings its new revision.
    if (failedWith(error, 'stale_revision', 'already_decided', 'not_found')) return refetchQueue();
    const failedKeys = posts.map(getRevisionKey);
    setDecidedKeys((keys) => new Set([...keys].filter((key) => !failedKeys.includes(key))));
  }

  function refetchSummaries(): void {
    void client.invalidateQueries({ queryKey: adminKeys.summary });
  }

  function sendRejection({ post, reason }: Rejection): Promise<Post> {
    return api.rejectPost({ params: { id: post.id }, body: { revision: post.revision, reason } });
  }

  const approval = useMutation({
    mutationFn: ({ id, revision }: Post) => api.approvePost({ params: { id }, body: { revision } }),
    onMutate: (post) => markDecided([post]),
    onError: (error, post) => handleError(error, [post]),
    onSettled: refetchSummaries,
  });

  const rejection = useMutation({
    mutationFn: sendRejection,
    onMutate: ({ post }) => markDecided([post]),
    onError: (error, { post }) => handleError(error, [post]),
    onSettled: refetchSummaries,
  });

  const formRejection = useMutation({
    mutationFn: sendRejection,
    meta: { quiet: true },
    onSuccess: (_rejectedPost, { post }) => markDecided([post]),
    onError: (error, { post }) => handleError(error, [post]),
    onSettled: refetchSummaries,
  });

  const batchApproval = useMutation({
    mutationFn: (posts: Post[]) =>
      api.approvePosts({ body: { posts: posts.map(({ id, revision }) => ({ id, revision })) } }),
    onMutate: markDecided,
    onError: handleError,
    onSettled: refetchSummaries,
    onSuccess({ approved, skipped }) {
      const title = t('admin.queue.batchApproved', { count: approved.length });
      if (skipped.length === 0) {
        toast.success(title);
        return;
      }
      toast.info(title, { description: t('admin.queue.batchSkipped', { count: skipped.length }) });
      refetchQueue();
    },
  });

  // Screens under the queue stay mounted. They refetch once on leaving, not after every verdict.
  useEffect(
    () => () => {
      void client.invalidateQueries({ queryKey: postKeys.all });
      void client.invalidateQueries({ queryKey: adminKeys.actions });
    },
    [client],
  );

  return {
    decidedKeys,
    approve: approval.mutate,
    approveBatch: batchApproval.mutate,
    reject: (post, reason) => rejection.mutate({ post, reason }),
    submitRejection: (post, reason) => formRejection.mutateAsync({ post, reason }),
  };
}

export function useReviewQueue(
  concertsSoon: boolean,
  decidedKeys: ReadonlySet<string>,
): ReviewQueue {
  const { api } = useServices();
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...adminKeys.queue, { concertsSoon }],
    queryFn: ({ pageParam, signal }) =>
      api.listQueue({ query: { concerts_soon: concertsSoon, cursor: pageParam }, signal }),
    staleTime: QUEUE_STALE_TIME_MS,
    // The cached pages still hold decided posts, so they must not outlive `decidedKeys`.
    gcTime: 0,
  });
  const { data, hasNextPage, refetch } = query;
  const posts = useMemo(
    () => itemsOf(data).filter((post) => !decidedKeys.has(getRevisionKey(post))),
    [data, decidedKeys],
  );
  const isEmpty = data !== undefined && posts.length === 0 && !hasNextPage;

  // Posts sent after the last page was read appear only in the summary, until this refetch.
  const summary = useQueueSummary();
  const waitingCount = (concertsSoon ? summary.data?.concerts_soon : summary.data?.count) ?? 0;
  useEffect(() => {
    if (isEmpty && waitingCount > 0) void refetch();
  }, [isEmpty, waitingCount, summary.dataUpdatedAt, refetch]);

  return { query, posts, isEmpty };
}
