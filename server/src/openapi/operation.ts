import { apiErrorSchema, id, rates, type Access, type Route } from '@tarima/contract';
import { z } from 'zod';
import type {
  ZodObjectInput,
  ZodOpenApiOperationObject,
  ZodOpenApiParameters,
  ZodOpenApiRequestBodyObject,
  ZodOpenApiResponseObject,
  ZodOpenApiResponsesObject,
} from 'zod-openapi';

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Open to anyone.',
  account: 'For anyone signed in, even while suspended.',
  member: 'For members who are signed in and not suspended.',
  profile: 'For members who have a profile to act as.',
  admin: 'For administrators.',
};

const REFUSAL: ZodOpenApiResponseObject = {
  id: 'Refusal',
  description:
    '401 signed out, 403 refused, 404 missing or hidden, 409 conflict, 413 too large, 422 invalid, 429 too fast, 503 worth trying again.',
  content: { 'application/json': { schema: z.object({ error: apiErrorSchema }) } },
};

const FILE_FORM = z.object({ file: z.file() });
const ACTING_PROFILE = id.describe("The profile to act as. By default, the member's oldest.");
const IDEMPOTENCY_KEY = z.string().describe('A request that repeats a key creates nothing new.');

function parametersOf({ params, query, access, creates }: Route): ZodOpenApiParameters {
  const actsAsProfile = access === 'member' || access === 'profile';
  return {
    ...(params && { path: params }),
    ...(query && { query: query as ZodObjectInput }),
    header: z.object({
      ...(actsAsProfile && { 'X-Profile-Id': ACTING_PROFILE.optional() }),
      ...(creates && { 'Idempotency-Key': IDEMPOTENCY_KEY.optional() }),
    }),
  };
}

function bodyOf({ body, consumes }: Route): ZodOpenApiRequestBodyObject | undefined {
  const schema = consumes === 'multipart/form-data' ? FILE_FORM : body;
  return schema && { required: true, content: { [consumes ?? 'application/json']: { schema } } };
}

function successOf({ output, produces, creates }: Route): ZodOpenApiResponsesObject {
  if (produces) return { 200: { description: 'Done', content: { [produces]: {} } } };
  if (!output) return { 204: { description: 'Done' } };
  const content = { 'application/json': { schema: output } };
  return creates
    ? { 201: { description: 'Created', content } }
    : { 200: { description: 'Done', content } };
}

function describeRate({ rate, access }: Route): string {
  if (!rate) return '';
  const { calls, seconds } = rates[rate];
  const subject = access === 'public' ? 'network address' : 'account';
  return ` Counts toward \`${rate}\`: ${calls} calls in ${seconds} seconds for each ${subject}.`;
}

export function operationOf(name: string, route: Route): ZodOpenApiOperationObject {
  return {
    operationId: name,
    summary: route.summary,
    description: WHO_MAY_CALL[route.access] + describeRate(route),
    security: route.access === 'public' ? [] : [{ token: [] }],
    requestParams: parametersOf(route),
    requestBody: bodyOf(route),
    responses: { ...successOf(route), default: REFUSAL },
  };
}
