import type { ProfileType } from '../types';
import type { FieldKind, Question } from './kinds';
import { ROOM_FIELDS, type Room, type RoomField } from './room';
import { fieldsOf, type Field, type FieldValues, type ProfileDetails } from './table';

/** A profile, a card or a form's values. */
export interface Detailed {
  readonly type: ProfileType;
  readonly details: ProfileDetails;
}

/** A field with its value. Checking its `kind` tells the type of both. */
export type Answer<Asked extends Question = Field> = {
  [Kind in FieldKind]: Asked & { readonly kind: Kind; readonly value: FieldValues[Kind] };
}[FieldKind];

function answered<Asked extends Question & { key: string }>(
  fields: readonly Asked[],
  values: Readonly<Record<string, unknown>>,
): Answer<Asked>[] {
  return fields
    .filter(({ key }) => values[key] !== undefined)
    .map((field) => ({ ...field, value: values[field.key] }) as Answer<Asked>);
}

export function answersOf({ type, details }: Detailed): Answer[] {
  return answered(fieldsOf(type), details);
}

export function roomAnswers(room: Room): Answer<RoomField>[] {
  return answered(ROOM_FIELDS, room);
}

/** The profile's own answers, then those of each of its rooms. */
export function allAnswers(profile: Detailed): Answer<Field | RoomField>[] {
  return [...answersOf(profile), ...(profile.details.rooms ?? []).flatMap(roomAnswers)];
}
