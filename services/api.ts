import {
  fillPath,
  routes,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@tarima/contract';
import type { AxiosInstance } from 'axios';

export interface CallOptions {
  readonly signal?: AbortSignal;
  /** The same key on a repeated create gives the first one's record instead of a second. */
  readonly idempotencyKey?: string;
  /** Acts as this profile in place of the session's. */
  readonly profileId?: string;
}

export type ApiInput<Name extends RouteName> = RouteInput<Routes[Name]>;
export type ApiOutput<Name extends RouteName> = Routes[Name] extends { produces: `text/${string}` }
  ? string
  : RouteOutput<Routes[Name]>;

type CallArguments<Name extends RouteName> = keyof ApiInput<Name> extends never
  ? [options?: CallOptions]
  : [input: ApiInput<Name> & CallOptions];

/** One typed function for each route of the contract: `api.getProfile({ params: { id } })`. */
export type Api = {
  readonly [Name in RouteName]: (...call: CallArguments<Name>) => Promise<ApiOutput<Name>>;
};

interface AnyInput extends CallOptions {
  readonly params?: Record<string, unknown>;
  readonly query?: Record<string, unknown>;
  readonly body?: unknown;
}

function joinLists(query: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(query).map(([key, value]) => [
      key,
      Array.isArray(value) ? value.join(',') || undefined : value,
    ]),
  );
}

export function createApi(http: AxiosInstance): Api {
  const callOf =
    (route: Route) =>
    async ({ params, query = {}, body, ...options }: AnyInput = {}): Promise<unknown> => {
      const response = await http.request({
        method: route.method,
        url: fillPath(route.path, params),
        params: joinLists(query),
        data: body,
        signal: options.signal,
        headers: { 'Idempotency-Key': options.idempotencyKey, 'X-Profile-Id': options.profileId },
      });
      return route.output || route.produces ? response.data : undefined;
    };
  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, callOf(route)]),
  ) as Record<RouteName, unknown> as Api;
}
