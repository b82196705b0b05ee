import { z } from 'zod';
import { line } from '../core';
import { amountSchema, currencySchema } from '../money';
import { cityInput, cityOutput, namesCity } from './city';
import { problemAt } from './rule';

export const LESSON_MODES = ['online', 'in_person', 'both'] as const;
export const LESSON_SUBJECT_LIMIT = { min: 1, max: 60 } as const;

export const lessonFields = z.strictObject({
  /** An instrument or music theory, by its key or its name in either language, or any other text. */
  subject: line(LESSON_SUBJECT_LIMIT),
  mode: z.enum(LESSON_MODES),
  price_per_hour: amountSchema.nullish(),
  /** By default, the posting profile's. */
  currency: currencySchema.optional(),
  ...cityInput,
});

export const lessonInput = lessonFields.refine(
  (lesson) => lesson.mode === 'online' || namesCity(lesson),
  problemAt('city', 'required'),
);

export const lessonSchema = z
  .object({
    subject: z.string(),
    mode: z.enum(LESSON_MODES),
    price_per_hour: z.string().nullable(),
    currency: z.string(),
    ...cityOutput,
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.infer<typeof lessonSchema>;
