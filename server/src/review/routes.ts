import { reviewRoutes, type Post } from '@tarima/contract';
import type { Caller } from '../accounts/caller';
import { AdminActionRow } from '../admin/admin-action.entity';
import { listActions } from '../admin/record';
import { defineFeature } from '../feature';
import { CONSOLE, loadPost } from '../posts/load-posts';
import { listQueue, summariseQueue } from './queue';
import { remindAdmins, reminderMail } from './reminder';
import { approveAll, removePost, review, type Reviewer } from './verdicts';

export const reviewQueue = defineFeature(reviewRoutes, {
  entities: [AdminActionRow],
  jobs: [remindAdmins, reminderMail],
  handlers: (context) => {
    const { db, live } = context;
    const reviewer = ({ user_id }: Caller): Reviewer => ({ db, live, adminId: user_id });
    const show = (id: string): Promise<Post> => loadPost(context, CONSOLE, id);
    return {
      listQueue: ({ query }) => listQueue(context, query),
      getQueueSummary: () => summariseQueue(context),
      getPostAsAdmin: ({ params }) => show(params.id),
      approvePosts: ({ caller, body }) => approveAll(reviewer(caller), body.posts),
      approvePost: async ({ caller, params: { id }, body: { revision } }) => {
        await review(reviewer(caller), { id, revision }, { status: 'approved' });
        return show(id);
      },
      rejectPost: async ({ caller, params: { id }, body: { revision, reason } }) => {
        await review(reviewer(caller), { id, revision }, { status: 'rejected', reason });
        return show(id);
      },
      removePost: async ({ caller, params: { id }, body }) => {
        await removePost(reviewer(caller), id, body.reason);
        return show(id);
      },
      listAdminActions: ({ query }) => listActions(context, query),
    };
  },
});
