import type { RouteTable } from '@tarima/contract';
import type { Context } from './context';
import type { Handlers } from './http/handler';
import type { Job } from './jobs/job';
import type { LiveSocket } from './live/live';

/** One folder's contribution to the server. */
export interface Feature<Table extends RouteTable = RouteTable> {
  readonly routes: Table;
  readonly handlers: (context: Context) => Handlers<Table>;
  readonly entities?: readonly (new () => object)[];
  readonly jobs?: readonly Job[];
  /** Listens for this feature's events on a signed-in socket. */
  readonly onSocket?: (context: Context, socket: LiveSocket) => void;
}

/** Checks that every route has a handler of the right type, then forgets the particulars. */
export function defineFeature<Table extends RouteTable>(
  routes: Table,
  parts: Omit<Feature<NoInfer<Table>>, 'routes'>,
): Feature {
  return { routes, ...parts } as unknown as Feature;
}
