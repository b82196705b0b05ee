import type { Picture, ReportedContent, ReportTarget } from '@tarima/contract';
import { MessageRow } from '../chat/message.entity';
import type { Context } from '../context';
import { findRows } from '../database/prepared';
import { MediaRow } from '../media/media.entity';
import { presentPicture } from '../media/present';
import { CONSOLE, loadPosts } from '../posts/load-posts';
import { ProfileRow } from '../profiles/profile.entity';
import { RatingRow } from '../ratings/rating.entity';
import { CommentRow } from '../reactions/comment.entity';
import type { ReportCaseRow } from './report-case.entity';

/** What the cases are about, by target id. */
export async function loadReportedContent(
  context: Context,
  cases: readonly ReportCaseRow[],
): Promise<Map<string, ReportedContent>> {
  const { settings } = context;
  const getTargetIds = (type: ReportTarget): string[] =>
    cases.flatMap((row) => row[`${type}_id`] ?? []);

  const [posts, comments, profiles, messages, ratings] = await Promise.all([
    loadPosts(context, CONSOLE, getTargetIds('post')),
    findRows(context, CommentRow, 'id', getTargetIds('comment')),
    findRows(context, ProfileRow, 'id', getTargetIds('profile')),
    findRows(context, MessageRow, 'id', getTargetIds('message')),
    findRows(context, RatingRow, 'id', getTargetIds('rating')),
  ]);
  const files = await findRows(context, MediaRow, 'id', [
    ...profiles.flatMap(({ cover_id }) => cover_id ?? []),
    ...messages.flatMap(({ image_id }) => image_id ?? []),
  ]);
  function findPicture(id: string | null): Picture | null {
    const file = files.find((candidate) => candidate.id === id);
    return file ? presentPicture(settings, file) : null;
  }

  const content = new Map<string, ReportedContent>();
  for (const post of posts) content.set(post.id, { type: 'post', post });
  for (const { id, body, post_id } of comments) content.set(id, { type: 'comment', body, post_id });
  for (const { id, bio, cover_id } of profiles) {
    content.set(id, { type: 'profile', bio, cover: findPicture(cover_id) });
  }
  for (const { id, body, image_id } of messages) {
    content.set(id, { type: 'message', body, image: findPicture(image_id) });
  }
  for (const { id, stars, text, rated_profile_id } of ratings) {
    content.set(id, { type: 'rating', stars, text, rated_profile_id });
  }
  return content;
}
