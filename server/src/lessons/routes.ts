import { lessonRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { LessonRow } from './lesson.entity';
import { listLessons } from './list-lessons';

export const lessons = defineFeature(lessonRoutes, {
  entities: [LessonRow],
  handlers: (context) => ({
    listLessons: ({ caller, query }) => listLessons(context, caller, query),
  }),
});
