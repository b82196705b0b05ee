import { accountRoutes } from './accounts';
import { blockRoutes } from './blocks';
import { chatRoutes } from './chat';
import { consoleRoutes } from './console';
import { healthRoutes } from './core';
import { discoverRoutes } from './discover';
import { leavingRoutes } from './leaving';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import { openApiRoutes, pageRoutes } from './pages';
import { feedRoutes, postRoutes } from './posts';
import { followRoutes, profileRoutes, ratingRoutes } from './profiles';
import { reactionRoutes } from './reactions';
import { reportRoutes } from './reports';
import { reviewRoutes } from './review';
import { metaRoutes, socialRoutes } from './social';
import { supportRoutes } from './support';
import { suspensionRoutes } from './suspension';
import { townRoutes } from './towns';
import { concertRoutes, lessonRoutes, marketplaceRoutes } from './trade';

/** Every HTTP route. The server's checks, the app's client and the OpenAPI document derive from it. */
export const routes = {
  ...healthRoutes,
  ...accountRoutes,
  ...socialRoutes,
  ...metaRoutes,
  ...mediaRoutes,
  ...townRoutes,
  ...profileRoutes,
  ...followRoutes,
  ...ratingRoutes,
  ...discoverRoutes,
  ...pageRoutes,
  ...openApiRoutes,
  ...postRoutes,
  ...feedRoutes,
  ...reactionRoutes,
  ...reviewRoutes,
  ...marketplaceRoutes,
  ...lessonRoutes,
  ...concertRoutes,
  ...chatRoutes,
  ...blockRoutes,
  ...notificationRoutes,
  ...suspensionRoutes,
  ...consoleRoutes,
  ...leavingRoutes,
  ...reportRoutes,
  ...supportRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
