import type { AccountExport } from '@tarima/contract';
import { In, type EntityManager } from 'typeorm';
import { IdentityRow } from '../accounts/identity.entity';
import type { Caller } from '../accounts/caller';
import { getMe } from '../accounts/me';
import { BlockRow } from '../blocks/block.entity';
import { MessageRow } from '../chat/message.entity';
import type { Context } from '../context';
import { SavedPlaceRow } from '../discover/saved-place.entity';
import { FollowRow } from '../follows/follow.entity';
import { MediaRow } from '../media/media.entity';
import { presentMedia } from '../media/present';
import { NotificationMuteRow } from '../notifications/mute.entity';
import { loadPosts } from '../posts/load-posts';
import { PostRow } from '../posts/post.entity';
import { RatingRow } from '../ratings/rating.entity';
import { CommentRow } from '../reactions/comment.entity';
import { LikeRow } from '../reactions/like.entity';
import { ReportRow } from '../reports/report.entity';
import { TicketRow } from '../support/ticket.entity';

/** One after another, so that an export never holds more than one connection. */
async function recordsOf(
  db: EntityManager,
  user_id: string,
  profileIds: string[],
): Promise<AccountExport['records']> {
  return {
    linked_providers: await db.findBy(IdentityRow, { user_id }),
    comments: await db.findBy(CommentRow, { profile_id: In(profileIds) }),
    likes: await db.findBy(LikeRow, { profile_id: In(profileIds) }),
    follows: await db.findBy(FollowRow, { follower_profile_id: In(profileIds) }),
    ratings: await db.findBy(RatingRow, { rater_user_id: user_id }),
    saved_places: await db.findBy(SavedPlaceRow, { user_id }),
    sent_messages: await db.findBy(MessageRow, { sender_id: user_id }),
    blocks: await db.findBy(BlockRow, { blocker_id: user_id }),
    muted_notifications: await db.findBy(NotificationMuteRow, { user_id }),
    reports: await db.findBy(ReportRow, { reporter_id: user_id }),
    support_tickets: await db.findBy(TicketRow, { user_id }),
  };
}

export async function exportAccount(context: Context, caller: Caller): Promise<AccountExport> {
  const { db, settings } = context;
  const { user, profiles } = await getMe(context, caller);
  const profileIds = profiles.map(({ id }) => id);
  const posts = await db.find(PostRow, {
    select: { id: true },
    where: { profile_id: In(profileIds) },
  });
  const postIds = posts.map(({ id }) => id);
  const files = await db.findBy(MediaRow, { user_id: user.id });

  return {
    exported_at: new Date().toISOString(),
    user,
    profiles,
    posts: await loadPosts(context, caller, postIds),
    media: files.map((file) => presentMedia(settings, file)),
    records: await recordsOf(db, user.id, profileIds),
  };
}
