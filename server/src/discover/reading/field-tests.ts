import {
  FIELD_FILTERS,
  MAX_PRICE,
  toCents,
  type FieldParamValue,
  type FilterField,
  type Search,
} from '@tarima/contract';
import { answerLabel, bandOf } from '../labels';

/** One field filter that a search sets. */
export interface FieldTest {
  readonly field: FilterField;
  /** A profile must hold one label of each group. */
  readonly labels: string[][];
  /** jsonpath conditions on one set of answers, for what labels cannot tell. */
  readonly conditions: string[];
}

function optionsTest(field: FilterField, options: string[]): FieldTest {
  const groups = field.filter === 'all' ? options.map((option) => [option]) : [options];
  const isAnswer = (option: string): string => `@.${field.key}[*] == ${JSON.stringify(option)}`;
  return {
    field,
    labels: groups.map((group) => group.map((option) => answerLabel(field.key, option))),
    // A label says that some room has it, but not which.
    conditions:
      'types' in field ? [] : groups.map((group) => `(${group.map(isAnswer).join(' || ')})`),
  };
}

function boundsTest(field: FilterField, search: Search): FieldTest | null {
  const [min, max] = [search[`${field.key}_min`], search[`${field.key}_max`]];
  if (min === undefined && max === undefined) return null;

  const toValue = (bound: FieldParamValue): number =>
    field.kind === 'price' ? toCents(String(bound)) : Number(bound);
  const least = toValue(min ?? 0);
  const most = toValue(max ?? (field.kind === 'number' ? field.max : MAX_PRICE));
  const first = bandOf(field, least);
  const length = Math.max(bandOf(field, most) - first + 1, 1);
  return {
    field,
    labels: [Array.from({ length }, (_, band) => answerLabel(field.key, first + band))],
    conditions: [`@.${field.key} >= ${least}`, `@.${field.key} <= ${most}`],
  };
}

function testOf(field: FilterField, search: Search): FieldTest | null {
  if (field.kind === 'number' || field.kind === 'price') return boundsTest(field, search);
  const asked = search[field.key];
  if (asked === true) return { field, labels: [[answerLabel(field.key)]], conditions: [] };
  return Array.isArray(asked) && asked.length > 0 ? optionsTest(field, asked) : null;
}

export function fieldTests(search: Search): FieldTest[] {
  return FIELD_FILTERS.flatMap((field) => testOf(field, search) ?? []);
}

export function comparePrices(tests: readonly FieldTest[]): boolean {
  return tests.some(({ field }) => field.kind === 'price');
}

/** The jsonpath that finds one set of answers, and so one room, that passes every test. */
export function answersPath(tests: readonly FieldTest[], currency: string | null): string | null {
  const conditions = tests.flatMap((test) => test.conditions);
  if (comparePrices(tests)) conditions.push(`@.currency == ${JSON.stringify(currency)}`);
  return conditions.length > 0 ? `$[*] ? (${conditions.join(' && ')})` : null;
}
