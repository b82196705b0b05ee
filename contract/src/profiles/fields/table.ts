import type { ProfileType } from '../types';
import { COMMON_FIELDS } from './entries/common';
import { PERFORMER_FIELDS } from './entries/performers';
import { REHEARSAL_SPACE_FIELDS } from './entries/rehearsal-space';
import { STUDIO_FIELDS } from './entries/studio';
import { TEACHING_FIELDS } from './entries/teaching';
import { TRADE_FIELDS } from './entries/trades';
import { VENUE_FIELDS } from './entries/venue';
import { listEntries, type FieldEntry, type PlainValues } from './kinds';
import type { Room } from './room';
import { SECTIONS, type Section } from './sections';

/** The one table from which forms, validation, facts, cards and filters are drawn. */
const FIELD_TABLE = {
  ...VENUE_FIELDS,
  ...REHEARSAL_SPACE_FIELDS,
  ...TRADE_FIELDS,
  ...COMMON_FIELDS,
  ...STUDIO_FIELDS,
  ...TEACHING_FIELDS,
  ...PERFORMER_FIELDS,
};

type FieldTable = typeof FIELD_TABLE;

export type FieldKey = keyof FieldTable;

export type Field = FieldEntry & {
  readonly key: FieldKey;
  readonly icon: FieldTable[FieldKey]['icon'];
};

export interface FieldValues extends PlainValues {
  rooms: Room[];
}

/** A profile's answers. A key that is missing is unanswered, which for a flag is not "no". */
export type ProfileDetails = { [Key in FieldKey]?: FieldValues[FieldTable[Key]['kind']] };

/** Every field, by section and then as the table lists them. */
export const FIELDS: readonly Field[] = SECTIONS.flatMap(({ key }) =>
  listEntries(FIELD_TABLE).filter(({ section }) => section === key),
);

export function fieldsOf(type: ProfileType): Field[] {
  return FIELDS.filter(({ types }) => types.includes(type));
}

export type FormSection = Section & { readonly fields: Field[] };

export function sectionsOf(type: ProfileType): FormSection[] {
  return SECTIONS.map((section) => ({
    ...section,
    fields: fieldsOf(type).filter((field) => field.section === section.key),
  })).filter(({ fields }) => fields.length > 0);
}
