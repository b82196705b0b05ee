import {
  fieldProblem,
  refusals,
  type ApiErrorBody,
  type Checked,
  type ErrorCode,
  type FieldProblems,
  type ProblemCode,
} from '@tarima/contract';

interface RefusalDetails {
  readonly fields?: FieldProblems;
  readonly retryAfterSeconds?: number;
}

/** An expected "no". Anything else that a handler throws is a fault. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    const [status, message] = refusals[code];
    super(message);
    this.status = status;
  }

  /** A 422 for a rule that only the server can check, shown beside the field like any other. */
  static ofField(path: string, code: ProblemCode, limit?: number): Refusal {
    return new Refusal('invalid', { fields: { [path]: fieldProblem(code, limit) } });
  }

  toJSON(): ApiErrorBody {
    return { code: this.code, message: this.message, fields: this.details.fields };
  }
}

export function valid<Value>(checked: Checked<Value>): Value {
  if (!checked.ok) throw new Refusal('invalid', { fields: checked.fields });
  return checked.value;
}

/** Missing and hidden records look alike. */
export function found<Value>(record: Value | null | undefined): Value {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}
