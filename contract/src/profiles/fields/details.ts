import { z } from 'zod';
import { line, text } from '../../core';
import { linkSchema } from '../../links';
import { amountSchema } from '../../money';
import { clockTimeSchema } from '../../time';
import { areHoursKnown, openingHoursSchema } from '../hours';
import { phoneSchema } from '../phone';
import type { ProfileType } from '../types';
import type { Control } from './kinds';
import { ROOM_FIELDS, ROOM_NAME_LENGTH } from './room';
import { fieldsOf, type ProfileDetails } from './table';

/** The most options that one field may have chosen. A large school teaches that many subjects. */
export const MAX_CHOICES = 40;

function distinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

function valueSchema(control: Control): z.ZodType {
  switch (control.kind) {
    case 'flag':
      return z.boolean();
    case 'choice':
      return z.enum(Object.keys(control.options));
    case 'choices':
      return z
        .array(z.enum(Object.keys(control.options)))
        .max(MAX_CHOICES)
        .overwrite(distinct);
    case 'number':
      return z.number().min(control.min).max(control.max).int();
    case 'price':
      return amountSchema;
    case 'line':
      return line(control);
    case 'text':
      return text(control);
    case 'time':
      return clockTimeSchema;
    case 'phone':
      return phoneSchema;
    case 'link':
      return linkSchema;
    case 'links':
      return z.preprocess(
        withoutBlankItems,
        z.array(linkSchema).max(control.max).overwrite(distinct),
      );
    case 'hours':
      return openingHoursSchema.transform((hours) => (areHoursKnown(hours) ? hours : undefined));
    case 'rooms':
      return z.array(answersSchema(ROOM_FIELDS, { name: line(ROOM_NAME_LENGTH) })).max(control.max);
  }
}

/** What an untouched or emptied control holds. */
export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return value === null || value === undefined || (Array.isArray(value) && value.length === 0);
}

function withoutBlankItems(list: unknown): unknown {
  return Array.isArray(list) ? list.filter((item) => !isBlank(item)) : list;
}

function answerSchema(control: Control): z.ZodType {
  return z
    .preprocess((value) => (isBlank(value) ? undefined : value), valueSchema(control).optional())
    .optional();
}

function withoutBlanks(answers: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(answers).filter(([, value]) => !isBlank(value)));
}

function answersSchema(
  fields: readonly (Control & { key: string })[],
  required: Record<string, z.ZodType> = {},
): z.ZodType {
  const optional = Object.fromEntries(fields.map((field) => [field.key, answerSchema(field)]));
  return z.strictObject({ ...optional, ...required }).overwrite(withoutBlanks);
}

export type DetailsInput = { [Key in keyof ProfileDetails]?: ProfileDetails[Key] | null };

/** Takes a type's own fields and no others. Null, blank text and empty lists are left out. */
export function detailsSchemaOf(type: ProfileType): z.ZodType<ProfileDetails, DetailsInput> {
  return answersSchema(fieldsOf(type)) as z.ZodType<ProfileDetails, DetailsInput>;
}

/** Details as the server gives them, already checked against their type's fields. */
export const storedDetailsSchema = z.record(z.string(), z.unknown()) as z.ZodType<
  ProfileDetails,
  DetailsInput
>;
