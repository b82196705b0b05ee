import type { About, AppPlatform } from '@tarima/contract';
import { supportAddress, type Settings } from '../settings';
import { offeredProviders } from '../social/offer';

export function getAbout(settings: Settings, platform: AppPlatform): About {
  const { MAP_TILE_URL: url, MAP_TILE_ATTRIBUTION: attribution } = settings;
  return {
    support_email: supportAddress(settings),
    social_providers: offeredProviders(settings, platform),
    map_tiles: url ? { url, attribution } : null,
  };
}
