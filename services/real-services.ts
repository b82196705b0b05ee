import { createApi } from './api';
import { createAuth } from './auth';
import { createCrashReporter } from './crashlytics';
import { deviceLocation } from './device-location';
import { createMedia } from './device-media';
import { createNotifier } from './device-notifier';
import { createHttp } from './http';
import { createPlayer } from './player';
import type { Services } from './services';
import { createSharing } from './share-sheet';
import { createSocketChat } from './socket-chat';

export function createServices(serverUrl: string): Services {
  const http = createHttp(serverUrl);
  const api = createApi(http);
  return {
    api,
    auth: createAuth(api, serverUrl),
    chat: createSocketChat(serverUrl),
    crashes: createCrashReporter(),
    location: deviceLocation,
    media: createMedia(http),
    notifier: createNotifier(),
    player: createPlayer(async (listener) =>
      (await import('./device-audio')).createAudioEngine(listener),
    ),
    sharing: createSharing(serverUrl),
  };
}
