import { accounts } from './accounts/routes';
import type { Feature } from './feature';
import { health } from './health/routes';
import { media } from './media/routes';

// prettier-ignore
export const features: readonly Feature[] = [
  health,
  accounts,
  media,
];
