import type { Api } from './api';
import type { Auth } from './auth';
import type { CrashReporter } from './crashes';
import type { LocationService } from './location';
import type { MediaService } from './media';
import type { Player } from './player';
import type { Sharing } from './sharing';

/** What the app needs of the world outside it. An entry point hands these to the root. */
export interface Services {
  readonly api: Api;
  readonly auth: Auth;
  readonly crashes: CrashReporter;
  readonly location: LocationService;
  readonly media: MediaService;
  readonly player: Player;
  readonly sharing: Sharing;
}
