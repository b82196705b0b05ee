import { healthRoutes } from './core';

/** Every HTTP route. The server's checks, the app's client and the OpenAPI document derive from it. */
export const routes = {
  ...healthRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
