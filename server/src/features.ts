import { accounts } from './accounts/routes';
import { blocks } from './blocks/routes';
import type { Feature } from './feature';
import { follows } from './follows/routes';
import { health } from './health/routes';
import { media } from './media/routes';
import { notifications } from './notifications/routes';
import { openApi } from './openapi/routes';
import { pages } from './pages/routes';
import { profiles } from './profiles/routes';
import { ratings } from './ratings/routes';
import { towns } from './towns/routes';

// prettier-ignore
export const features: readonly Feature[] = [
  health,
  accounts,
  media,
  profiles,
  follows,
  ratings,
  blocks,
  notifications,
  towns,
  pages,
  openApi,
];
