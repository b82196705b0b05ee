import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import {
  FIX_LASTS_MS,
  FIX_TIMEOUT_MS,
  type LocateOptions,
  type LocationService,
  type Obstacle,
  type Whereabouts,
} from './location';

/** The library sets no time limit of its own, and indoors it can wait for ever. */
function freshFix(accuracy: Accuracy): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function recentFix(): Promise<LocationObject | null> {
  const known = await getLastKnownPositionAsync({ maxAge: FIX_LASTS_MS }).catch(() => null);
  return known ?? freshFix(Accuracy.Balanced);
}

/**
 * Android reports `canAskAgain: false` after an "Only this time" grant has expired, although it
 * would prompt again. There, only a request can tell that the permission is blocked.
 */
async function getPermission(): Promise<LocationPermissionResponse> {
  const permission = await getForegroundPermissionsAsync();
  return Platform.OS === 'android' ? { ...permission, canAskAgain: true } : permission;
}

async function locate({ ask, precise }: LocateOptions = {}): Promise<Whereabouts> {
  // This comes first because iOS reports every app as denied while location is off.
  if (!(await hasServicesEnabledAsync())) return { obstacle: 'off' };

  const { granted, canAskAgain } = await (ask
    ? requestForegroundPermissionsAsync()
    : getPermission());
  if (!granted) return { obstacle: canAskAgain ? 'denied' : 'blocked' };

  const fix = await (precise ? freshFix(Accuracy.High) : recentFix());
  if (!fix) return { obstacle: 'no_fix' };
  return { position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
}

function openSettings(obstacle: Obstacle): void {
  if (obstacle === 'off' && Platform.OS === 'android') {
    void Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    void Linking.openSettings();
  }
}

export const deviceLocation: LocationService = { locate, openSettings };
