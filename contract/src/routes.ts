import { accountRoutes } from './accounts';
import { healthRoutes } from './core';
import { discoverRoutes } from './discover';
import { mediaRoutes } from './media';
import { openApiRoutes, pageRoutes } from './pages';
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
  ...pageRoutes,
  ...openApiRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
