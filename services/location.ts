import type { Position } from '@tarima/contract';

/**
 * Why there is no position.
 * - `denied`: the member has not allowed it, and can be asked.
 * - `blocked`: the system will not ask again, so only its settings can allow it.
 * - `off`: location is switched off on the whole device.
 * - `no_fix`: the device did not find itself in time.
 */
export type Obstacle = 'denied' | 'blocked' | 'off' | 'no_fix';

export type Whereabouts =
  | { readonly position: Position; readonly obstacle?: undefined }
  | { readonly position?: undefined; readonly obstacle: Obstacle };

export interface LocateOptions {
  /** Lets the system ask the member. Only for something that they have just pressed. */
  readonly ask?: boolean;
  /** A fresh, exact fix, as for a pin. Otherwise a recent, rough one will do. */
  readonly precise?: boolean;
}

export const FIX_TIMEOUT_MS = 10_000;
export const FIX_LASTS_MS = 5 * 60_000;

export interface LocationService {
  locate(options?: LocateOptions): Promise<Whereabouts>;
  /** Missing in a browser, whose settings no page can open. */
  readonly openSettings?: (obstacle: Obstacle) => void;
}
