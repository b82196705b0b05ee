import {
  FIX_LASTS_MS,
  FIX_TIMEOUT_MS,
  type LocateOptions,
  type LocationService,
  type Whereabouts,
} from './location';

async function permission(): Promise<PermissionState> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

function fix(precise: boolean): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: precise,
      maximumAge: precise ? 0 : FIX_LASTS_MS,
      timeout: FIX_TIMEOUT_MS,
    });
  });
}

async function locate({ ask, precise = false }: LocateOptions = {}): Promise<Whereabouts> {
  if (!ask && (await permission()) === 'prompt') return { obstacle: 'denied' };

  const answer = await fix(precise);
  if ('coords' in answer) {
    return { position: { lat: answer.coords.latitude, lng: answer.coords.longitude } };
  }
  if (answer.code !== answer.PERMISSION_DENIED) return { obstacle: 'no_fix' };
  return { obstacle: (await permission()) === 'prompt' ? 'denied' : 'blocked' };
}

/** expo-location's web version says that a browser which has refused for good can be asked again. */
export const deviceLocation: LocationService = { locate };
