import {
  FIELD_FILTERS,
  filterValuesOf,
  type FilterField,
  type FilterValue,
} from '@tarima/contract';
import type { ProfileRow } from '../../profiles/profile.entity';
import { answerLabel, bandOf, scopeLabel, townLabel, UNMAPPED_LABEL } from '../labels';
import { scopesOf } from '../scopes';

function answerLabels(field: FilterField, value: FilterValue | undefined): string[] {
  if (Array.isArray(value)) return value.map((option) => answerLabel(field.key, option));
  if (typeof value === 'number') return [answerLabel(field.key, bandOf(field, value))];
  return value ? [answerLabel(field.key)] : [];
}

/** A profile's type, town and answers, in the form in which filters ask for them. */
export function profileLabels(profile: ProfileRow): string[] {
  const labels = scopesOf(profile.type).map(scopeLabel);
  if (profile.town_id !== null) labels.push(townLabel(profile.town_id));
  if (profile.lat === null) labels.push(UNMAPPED_LABEL);
  for (const answers of filterValuesOf(profile)) {
    for (const field of FIELD_FILTERS) labels.push(...answerLabels(field, answers[field.key]));
  }
  return labels;
}
