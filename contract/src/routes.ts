import { accountRoutes } from './accounts';
import { healthRoutes } from './core';
import { discoverRoutes } from './discover';
import { mediaRoutes } from './media';
import { followRoutes, profileRoutes, ratingRoutes } from './profiles';
import { townRoutes } from './towns';

/** Every HTTP route. The server's checks, the app's client and the OpenAPI document derive from it. */
export const routes = {
  ...healthRoutes,
  ...accountRoutes,
  ...mediaRoutes,
  ...townRoutes,
  ...profileRoutes,
  ...followRoutes,
  ...ratingRoutes,
  ...discoverRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
