import { accounts } from './accounts/routes';
import { adminConsole } from './admin/routes';
import { blocks } from './blocks/routes';
import { chat } from './chat/routes';
import { concerts } from './concerts/routes';
import { discover } from './discover/routes';
import type { Feature } from './feature';
import { feed } from './feed/routes';
import { follows } from './follows/routes';
import { health } from './health/routes';
import { leaving } from './leaving/routes';
import { lessons } from './lessons/routes';
import { marketplace } from './marketplace/routes';
import { media } from './media/routes';
import { notifications } from './notifications/routes';
import { openApi } from './openapi/routes';
import { pages } from './pages/routes';
import { posts } from './posts/routes';
import { profiles } from './profiles/routes';
import { ratings } from './ratings/routes';
import { reactions } from './reactions/routes';
import { reports } from './reports/routes';
import { reviewQueue } from './review/routes';
import { metaCallbacks } from './social/meta-routes';
import { social } from './social/routes';
import { support } from './support/routes';
import { suspension } from './suspension/routes';
import { towns } from './towns/routes';

export const features: readonly Feature[] = [
  // Express tries routes in order, and a search is sent for nearly every keystroke.
  discover,
  health,
  accounts,
  social,
  metaCallbacks,
  media,
  profiles,
  follows,
  ratings,
  blocks,
  notifications,
  towns,
  pages,
  openApi,
  posts,
  feed,
  reactions,
  reviewQueue,
  marketplace,
  lessons,
  concerts,
  chat,
  suspension,
  adminConsole,
  leaving,
  reports,
  support,
];
