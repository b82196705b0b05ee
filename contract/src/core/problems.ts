import { z } from 'zod';

/** What can be wrong with one field, in English. The app translates by code. */
export const problemMessages = {
  required: 'This is required',
  invalid: 'This is not valid',
  unknown_field: 'This field does not exist',
  too_short: 'Use at least {{limit}} characters',
  too_long: 'Use at most {{limit}} characters',
  too_few: 'Add at least {{limit}}',
  too_many: 'Keep it to {{limit}} at most',
  too_small: 'Must be at least {{limit}}',
  too_big: 'Must be at most {{limit}}',
  unprintable: 'Remove the character that cannot be shown',

  // Accounts
  bad_email: 'Enter an e-mail address such as name@example.org',
  email_taken: 'An account already uses this address',
  same_email: 'This is your address already',
  wrong_password: 'The password is wrong',
  bad_code: 'Enter the {{limit}} digits from the e-mail',
  wrong_code: 'This code is wrong or has expired',

  // Media
  upload_missing: 'This file is no longer on the server. Add it again',
  upload_in_use: 'This file is already used elsewhere. Add it again',
  not_a_picture: 'Choose a picture',

  // Profiles
  bad_phone: 'Enter a phone number such as +34 944 12 34 56',
  hours_overlap: 'These times overlap',
  bad_link: 'Enter a web address such as example.org/band',

  // Money
  bad_amount: 'Enter an amount such as 12.50',

  // Posts
  repeated_file: 'The same file is here twice',
  wrong_file_type: 'These files do not fit this kind of post',
  kind_is_fixed: 'A post cannot change its kind',
  not_a_venue: 'This venue cannot be linked',
  unknown_time_zone: "Choose a town from the list, so that we know the venue's time zone",
  date_in_past: 'Date must be in the future',
} as const;

export type ProblemCode = keyof typeof problemMessages;

export const fieldProblemSchema = z.object({
  code: z.enum(Object.keys(problemMessages) as ProblemCode[]),
  message: z.string(),
  limit: z.number().optional(),
});
export type FieldProblem = z.infer<typeof fieldProblemSchema>;

/** The first problem of each field, by its dotted path: `details.rooms.0.name`. */
export type FieldProblems = Record<string, FieldProblem>;

export function fieldProblem(code: ProblemCode, limit?: number): FieldProblem {
  return { code, message: problemMessages[code].replace('{{limit}}', String(limit)), limit };
}

interface ProblemIssue {
  code: 'custom';
  message: string;
  params: FieldProblem;
}

/** Names a problem inside a schema: `.refine(test, problem('required'))`, or spread in an issue. */
export function problem(code: ProblemCode, limit?: number): ProblemIssue {
  const params = fieldProblem(code, limit);
  return { code: 'custom', message: params.message, params };
}

function describeIssue(issue: z.core.$ZodIssue): FieldProblem {
  if (issue.code === 'custom') {
    return fieldProblemSchema.safeParse(issue.params).data ?? fieldProblem('invalid');
  }
  if (issue.code === 'unrecognized_keys') return fieldProblem('unknown_field');
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return fieldProblem('required');
  }
  if (issue.code === 'too_small') {
    const code = { string: 'too_short', array: 'too_few' }[issue.origin as string] ?? 'too_small';
    return fieldProblem(code as ProblemCode, Number(issue.minimum));
  }
  if (issue.code === 'too_big') {
    const code = { string: 'too_long', array: 'too_many' }[issue.origin as string] ?? 'too_big';
    return fieldProblem(code as ProblemCode, Number(issue.maximum));
  }
  return fieldProblem('invalid');
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldProblems };

/** Checks input the same way in a form and on the server. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };

  const fields = new Map<string, FieldProblem>();
  for (const issue of result.error.issues) {
    const unknownKey = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const path = [...issue.path, ...unknownKey].join('.');
    if (!fields.has(path)) fields.set(path, describeIssue(issue));
  }
  return { ok: false, fields: Object.fromEntries(fields) };
}
