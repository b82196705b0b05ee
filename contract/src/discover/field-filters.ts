import { z } from 'zod';
import { queryFlag, queryList, queryNumber } from '../core';
import { amountSchema } from '../money';
import {
  filtersOf,
  MAX_CHOICES,
  PROFILE_TYPES,
  type FilterField,
  type FilterKey,
} from '../profiles';

/** Every filter of the field table, once. */
export const FIELD_FILTERS: readonly FilterField[] = [
  ...new Map(PROFILE_TYPES.flatMap(filtersOf).map((field) => [field.key, field])).values(),
];

export type FieldParam = FilterKey | `${FilterKey}_min` | `${FilterKey}_max`;

/** A flag, a number, a price as a decimal string, or the ids of options. */
export type FieldParamValue = boolean | number | string | string[];

const LARGEST_BOUND = 1_000_000;

/** A filter's parameters: `gear`, `people_min`, `price_hour_max`, or both bounds of `capacity`. */
export function paramsOf({ key, filter }: FilterField): FieldParam[] {
  if (filter === 'at_least') return [`${key}_min`];
  if (filter === 'at_most') return [`${key}_max`];
  return filter === 'between' ? [`${key}_min`, `${key}_max`] : [key];
}

function valueSchema(field: FilterField): z.ZodType {
  if (field.kind === 'flag') return queryFlag;
  if (field.kind === 'price') return amountSchema;
  if ('options' in field) return queryList(z.enum(Object.keys(field.options)), MAX_CHOICES);
  return queryNumber(z.number().int().min(0).max(LARGEST_BOUND));
}

export const fieldParamsShape = Object.fromEntries(
  FIELD_FILTERS.flatMap((field) =>
    paramsOf(field).map((param) => [param, valueSchema(field).optional()]),
  ),
) as Record<FieldParam, z.ZodOptional<z.ZodType<FieldParamValue, FieldParamValue>>>;
