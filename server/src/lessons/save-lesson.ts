import { toCents, type lessonInput } from '@tarima/contract';
import type { z } from 'zod';
import { cityMeant } from '../posts/home';
import type { Writing } from '../posts/writing';
import type { TownRow } from '../towns/town.entity';
import { LessonRow } from './lesson.entity';
import { readSubject } from './subjects';

export async function saveLesson(
  { tx, post, home }: Writing,
  lesson: z.output<typeof lessonInput>,
): Promise<TownRow | null> {
  const { town, ...city } = await cityMeant(tx, home, lesson, 'lesson.town_id');
  const { id, topic } = readSubject(lesson.subject);
  const row = {
    ...city,
    post_id: post.id,
    town_id: town?.id ?? null,
    subject: id ?? lesson.subject,
    topic,
    mode: lesson.mode,
    price_cents: lesson.price_per_hour ? toCents(lesson.price_per_hour) : null,
    currency: lesson.currency ?? home.currency,
  };
  await tx.upsert(LessonRow, row, ['post_id']);
  return town;
}
