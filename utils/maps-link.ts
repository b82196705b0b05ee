import { positionOf, type ProfileCard } from '@tarima/contract';

type Place = Pick<ProfileCard, 'display_name' | 'address' | 'city' | 'lat' | 'lng' | 'approximate'>;

/** The link that shows a place in the platform's maps: by its pin or, without one, its address. */
export function mapsLink(place: Place, platform: string): string {
  const pin = place.approximate ? null : positionOf(place);
  const query = pin
    ? `${pin.lat},${pin.lng}`
    : encodeURIComponent([place.address, place.city].filter(Boolean).join(', '));

  if (platform === 'android') return `geo:0,0?q=${query}`;
  if (platform !== 'ios') return `https://www.openstreetmap.org/search?query=${query}`;
  const search = pin ? `ll=${query}&q=${encodeURIComponent(place.display_name)}` : `q=${query}`;
  return `https://maps.apple.com/?${search}`;
}
