import type { Api } from './api';
import type { Auth } from './auth';
import type { ChatService } from './chat';
import type { CrashReporter } from './crashes';
import type { LocationService } from './location';
import type { MediaService } from './media';
import type { Notifier } from './notifier';
import type { Player } from './player';
import type { Sharing } from './sharing';

/** What the app needs of the world outside it. An entry point hands these to the root. */
export interface Services {
  readonly api: Api;
  readonly auth: Auth;
  readonly chat: ChatService;
  readonly crashes: CrashReporter;
  readonly location: LocationService;
  readonly media: MediaService;
  readonly notifier: Notifier;
  readonly player: Player;
  readonly sharing: Sharing;
}
