import type { LessonsQuery, Page, Post } from '@tarima/contract';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { cityAsked } from '../posts/home';
import { newestFirst, pagePosts } from '../posts/page-posts';
import { LessonRow } from './lesson.entity';
import { readSubject } from './subjects';

export async function listLessons(
  context: Context,
  viewer: Caller,
  query: LessonsQuery,
): Promise<Page<Post>> {
  const { subject, mode = 'both' } = query;
  const candidates = context.db
    .createQueryBuilder(LessonRow, 'lesson')
    .where('published_at IS NOT NULL');

  if (subject) {
    const { id, topic } = readSubject(subject);
    candidates.andWhere({ topic });
    if (id && id !== topic) candidates.andWhere({ subject: id });
  }
  if (mode !== 'both') candidates.andWhere(`mode IN (:mode, 'both')`, { mode });
  const city_key = await cityAsked(context, viewer, query);
  if (city_key !== undefined) candidates.andWhere({ city_key });

  return pagePosts(
    context,
    viewer,
    { candidates, idColumn: 'post_id', order: newestFirst('published_at') },
    query,
  );
}
