import { z } from 'zod';
import { threadSchema } from '../chat';
import { declareRoutes, id, idParams, pageOf, pageQuery, timestamp } from '../core';
import { profileSummarySchema } from '../profiles';

const blockSchema = z
  .object({
    user_id: id,
    /** The profile that was blocked. Null while its owner is suspended. */
    profile: profileSummarySchema.nullable(),
    created_at: timestamp,
  })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;

const change = { access: 'member', params: idParams, rate: 'block' } as const;

export const blockRoutes = declareRoutes({
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'member',
    summary: 'The people whom you have blocked, the latest first',
    query: pageQuery,
    output: pageOf(blockSchema),
  },
  unblockUser: {
    ...change,
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Lifts your block on the user with this id',
  },
  blockProfile: {
    ...change,
    method: 'PUT',
    path: '/profiles/:id/block',
    summary: 'Blocks a profile’s owner, with all their profiles',
  },
  blockConversation: {
    ...change,
    method: 'PUT',
    path: '/conversations/:id/block',
    summary: 'Blocks the other user, with all their profiles',
    output: threadSchema,
  },
  unblockConversation: {
    ...change,
    method: 'DELETE',
    path: '/conversations/:id/block',
    summary: 'Lifts your block on the other user; theirs on you stays',
    output: threadSchema,
  },
});
