import { blockRoutes } from '@tarima/contract';
import { getThread } from '../chat/conversations';
import { findSide } from '../chat/sides';
import { defineFeature } from '../feature';
import { ownerOf } from '../profiles/owner';
import { block, unblock } from './block';
import { BlockRow } from './block.entity';
import { listBlocks } from './list';

export const blocks = defineFeature(blockRoutes, {
  entities: [BlockRow],
  handlers: (context) => ({
    listBlocks: ({ caller, query }) => listBlocks(context, caller.user_id, query),
    unblockUser: ({ caller, params }) =>
      unblock(context, { blocker_id: caller.user_id, blocked_id: params.id }),
    blockProfile: async ({ caller, params: { id } }) => {
      const blocked_id = await ownerOf(context.db, id);
      await block(context, { blocker_id: caller.user_id, blocked_id, profile_id: id });
    },
    blockConversation: async ({ caller: { user_id }, params }) => {
      const { peer_id, peer_profile_id: profile_id } = await findSide(
        context.db,
        user_id,
        params.id,
      );
      await block(context, { blocker_id: user_id, blocked_id: peer_id, profile_id });
      return getThread(context, user_id, params.id);
    },
    unblockConversation: async ({ caller: { user_id }, params }) => {
      const { peer_id } = await findSide(context.db, user_id, params.id);
      await unblock(context, { blocker_id: user_id, blocked_id: peer_id });
      return getThread(context, user_id, params.id);
    },
  }),
});
