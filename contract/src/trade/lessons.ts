import { z } from 'zod';
import { declareRoutes, line, pageOf, pageQuery } from '../core';
import { cityQuery, LESSON_MODES, LESSON_SUBJECT_LIMIT, postSchema } from '../posts';

export const lessonsQuery = pageQuery.extend({
  subject: line({ max: LESSON_SUBJECT_LIMIT.max }).optional(),
  /** An advert of mode `both` matches any. */
  mode: z.enum(LESSON_MODES).optional(),
  ...cityQuery,
});
export type LessonsQuery = z.output<typeof lessonsQuery>;

export const lessonRoutes = declareRoutes({
  listLessons: {
    method: 'GET',
    path: '/lessons',
    access: 'member',
    summary: 'Approved lesson adverts, newest first',
    query: lessonsQuery,
    output: pageOf(postSchema),
  },
});
