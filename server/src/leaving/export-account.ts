import type { AccountExport } from '@tarima/contract';
import { IdentityRow } from '../accounts/identity.entity';
import type { Caller } from '../accounts/caller';
import { getMe } from '../accounts/me';
import { BlockRow } from '../blocks/block.entity';
import { MessageRow } from '../chat/message.entity';
import type { Context } from '../context';
import { findRows, prepared } from '../database/prepared';
import { SavedPlaceRow } from '../discover/saved-place.entity';
import { FollowRow } from '../follows/follow.entity';
import { MediaRow } from '../media/media.entity';
import { presentMedia } from '../media/present';
import { NotificationMuteRow } from '../notifications/mute.entity';
import { loadPosts } from '../posts/load-posts';
import { RatingRow } from '../ratings/rating.entity';
import { CommentRow } from '../reactions/comment.entity';
import { LikeRow } from '../reactions/like.entity';
import { ReportRow } from '../reports/report.entity';
import { TicketRow } from '../support/ticket.entity';

const POSTS_BY_PROFILE = 'SELECT id FROM posts WHERE profile_id = ANY($1)';

/** One after another, so that an export never holds more than one connection. */
async function loadRecords(
  context: Context,
  userId: string,
  profileIds: string[],
): Promise<AccountExport['records']> {
  return {
    linked_providers: await findRows(context, IdentityRow, 'user_id', [userId]),
    comments: await findRows(context, CommentRow, 'profile_id', profileIds),
    likes: await findRows(context, LikeRow, 'profile_id', profileIds),
    follows: await findRows(context, FollowRow, 'follower_profile_id', profileIds),
    ratings: await findRows(context, RatingRow, 'rater_user_id', [userId]),
    saved_places: await findRows(context, SavedPlaceRow, 'user_id', [userId]),
    sent_messages: await findRows(context, MessageRow, 'sender_id', [userId]),
    blocks: await findRows(context, BlockRow, 'blocker_id', [userId]),
    muted_notifications: await findRows(context, NotificationMuteRow, 'user_id', [userId]),
    reports: await findRows(context, ReportRow, 'reporter_id', [userId]),
    support_tickets: await findRows(context, TicketRow, 'user_id', [userId]),
  };
}

export async function exportAccount(context: Context, caller: Caller): Promise<AccountExport> {
  const { pool, settings } = context;
  const { user, profiles } = await getMe(context, caller);
  const profileIds = profiles.map(({ id }) => id);
  const posts = await prepared<{ id: string }>(pool, POSTS_BY_PROFILE, [profileIds]);
  const postIds = posts.map(({ id }) => id);
  const files = await findRows(context, MediaRow, 'user_id', [user.id]);

  return {
    exported_at: new Date().toISOString(),
    user,
    profiles,
    posts: await loadPosts(context, caller, postIds),
    media: files.map((file) => presentMedia(settings, file)),
    records: await loadRecords(context, user.id, profileIds),
  };
}
