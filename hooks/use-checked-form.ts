import { toNestErrors } from '@hookform/resolvers';
import { check } from '@tarima/contract';
import {
  get,
  useForm,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, isPassing } from '@/services/api-error';
import { failureText, problemText } from '@/services/failure-text';

export type CheckedForm<Values extends FieldValues, Clean = Values> = UseFormReturn<
  Values,
  unknown,
  Clean
>;

function resolverOf<Values extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Values>,
): Resolver<Values, unknown, Clean> {
  return (values, _context, options) => {
    const checked = check(schema, values);
    if (checked.ok) return { values: checked.value, errors: {} };
    const errors = Object.entries(checked.fields).map(
      ([path, problem]) => [path, { type: problem.code, message: problemText(problem) }] as const,
    );
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** A form checked by a schema from the contract, as the server will check it. */
export function useCheckedForm<Values extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Values>,
  defaultValues: UseFormProps<Values>['defaultValues'],
): CheckedForm<Values, Clean> {
  return useForm({ resolver: resolverOf(schema), defaultValues });
}

/** A field that is on screen has its key among the values, even while it holds nothing. */
function hasField(values: FieldValues, path: string): boolean {
  const cut = path.lastIndexOf('.');
  const holder: unknown = cut < 0 ? values : get(values, path.slice(0, cut));
  return holder instanceof Object && path.slice(cut + 1) in holder;
}

/** The `control` of each form that is saving. A busy button ignores presses, but Enter does not. */
const submittingControls = new WeakSet<object>();

/**
 * The action of a form's main button. What the server says of a field appears at that field, and
 * any other failure in `FormFailure`. Either way the form keeps what was typed.
 */
export function submitWith<Values extends FieldValues, Clean>(
  form: CheckedForm<Values, Clean>,
  save: (values: Clean) => Promise<unknown>,
): () => void {
  function showFailure(error: unknown): void {
    const problems = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([path]) => hasField(form.getValues(), path),
    );
    problems.forEach(([path, problem], index) => {
      const fault = { type: problem.code, message: problemText(problem) };
      form.setError(path as FieldPath<Values>, fault, { shouldFocus: index === 0 });
    });
    if (problems.length > 0) return;
    const type = isPassing(error) ? 'passing' : 'refused';
    form.setError('root', { type, message: failureText(error) });
  }

  const submit = form.handleSubmit((values) => save(values).catch(showFailure));
  return () => {
    if (submittingControls.has(form.control)) return;
    submittingControls.add(form.control);
    void submit().finally(() => submittingControls.delete(form.control));
  };
}
