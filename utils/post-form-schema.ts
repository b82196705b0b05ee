import {
  check,
  fieldProblem,
  newPostSchema,
  POST_MEDIA,
  postContentSchema,
  problem,
  type FieldProblems,
} from '@tarima/contract';
import { z } from 'zod';
import { buildPostInput, listAttachments, type PostFormValues } from './post-form';

/** The form fields that show a problem at `apiPath`. */
function getFormPaths(apiPath: string, { kind, concert }: PostFormValues): string[] {
  if (apiPath.startsWith('media_ids') || apiPath === 'concert.poster_media_id') {
    return [`attachments.${POST_MEDIA[kind].types[0]}`];
  }
  if (apiPath === 'concert.starts_at') {
    if (concert.time) return ['concert.date'];
    return concert.date ? ['concert.time'] : ['concert.date', 'concert.time'];
  }
  return [apiPath];
}

/** Maps problems from the paths of the request body to those of the form. */
export function mapProblemsToForm(problems: FieldProblems, values: PostFormValues): FieldProblems {
  return Object.fromEntries(
    Object.entries(problems).flatMap(([apiPath, apiProblem]) =>
      getFormPaths(apiPath, values).map((path) => [path, apiProblem]),
    ),
  );
}

/** Ids do not reveal their media type, so the contract's schema cannot apply this rule. */
function findMissingMainFile({ kind, attachments }: PostFormValues): FieldProblems {
  const { min, types } = POST_MEDIA[kind];
  const [mainType] = types;
  const isMissing = min > 0 && mainType && attachments[mainType].length === 0;
  return isMissing ? { [`attachments.${mainType}`]: fieldProblem('required') } : {};
}

function findProblems(values: PostFormValues, savedStart: string | undefined): FieldProblems {
  const attachmentIds = listAttachments(values).map(({ id }) => id);
  const input = buildPostInput(values, attachmentIds);
  const keepsStart = input.kind === 'concert' && input.concert.starts_at === savedStart;
  const result = check(keepsStart ? postContentSchema : newPostSchema, input);
  const problems = result.ok ? {} : mapProblemsToForm(result.fields, values);
  return { ...problems, ...findMissingMainFile(values) };
}

/**
 * Validates the form with the contract's schema. `savedStart` is the `local_starts_at` of a concert
 * that is being edited, which may stay as it is even once it has passed.
 */
export function createPostFormSchema(
  savedStart?: string,
): z.ZodType<PostFormValues, PostFormValues> {
  return z.custom<PostFormValues>().superRefine((values, context) => {
    for (const [path, { code, limit }] of Object.entries(findProblems(values, savedStart))) {
      context.addIssue({ ...problem(code, limit), path: path.split('.') });
    }
  });
}
