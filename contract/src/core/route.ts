import type { z } from 'zod';
import type { RateName } from './rates';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `account`: anyone signed in, even while suspended.
 * - `member`: signed in and active.
 * - `profile`: a member who acts as one of their profiles.
 * - `admin`: an active administrator.
 */
export type Access = 'public' | 'account' | 'member' | 'profile' | 'admin';

export interface Route {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly path: `/${string}`;
  readonly access: Access;
  readonly summary: string;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodType<object, object>;
  readonly body?: z.ZodType;
  /** The JSON answer. A route with neither this nor `produces` answers 204. */
  readonly output?: z.ZodType;
  /** Answers 201 and honours `Idempotency-Key`. */
  readonly creates?: true;
  /** Counted for each account or, on a public route, for each network address. */
  readonly rate?: RateName;
  /** The body's encoding where it is not JSON. A multipart handler reads the stream itself. */
  readonly consumes?: 'multipart/form-data' | 'application/x-www-form-urlencoded';
  /** The media type of a route that writes its own answer: a file, a page or a redirect. */
  readonly produces?: string;
}

export type RouteTable = Readonly<Record<string, Route>>;

export function declareRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

type PartsOf<R extends Route> = Extract<keyof R, 'params' | 'query' | 'body'>;

/** What a client sends. */
export type RouteInput<R extends Route> = { [Part in PartsOf<R>]: z.input<R[Part]> };

/** What a handler receives, once checked and cleaned. */
export type ParsedInput<R extends Route> = { [Part in PartsOf<R>]: z.output<R[Part]> };

export type RouteOutput<R extends Route> = R extends { output: infer Schema }
  ? z.output<Schema>
  : void;

export function fillPath(path: string, params: Readonly<Record<string, unknown>> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
