import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

export function securityHeaders({ PUBLIC_URL, MAP_TILE_URL }: Settings): RequestHandler {
  const secure = PUBLIC_URL.startsWith('https:');
  const own = ["'self'", PUBLIC_URL, 'blob:', 'data:'];
  const tiles = MAP_TILE_URL ? [new URL(MAP_TILE_URL.replace('{s}', '*')).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        'connect-src': [...own, PUBLIC_URL.replace(/^http/, 'ws')],
        'font-src': ["'self'"],
        'img-src': [...own, ...tiles],
        'media-src': own,
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
    // The sign-in window must keep its opener while it visits the provider.
    crossOriginOpenerPolicy: false,
    // Link previews, and a web app on another origin, show our pictures.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile servers ask for a Referer; the origin alone gives nothing away.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: secure,
  });
}
