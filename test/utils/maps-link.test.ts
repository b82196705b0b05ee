import { expect, test } from 'vitest';
import { mapsLink } from '@/utils/maps-link';

const PLACE = {
  display_name: 'Luna & Sol',
  address: 'Calle Mayor 1',
  city: 'León',
  lat: 42.6,
  lng: -5.57,
  approximate: false,
};

test.each([
  ['android', 'geo:0,0?q=42.6,-5.57'],
  ['ios', 'https://maps.apple.com/?ll=42.6,-5.57&q=Luna%20%26%20Sol'],
  ['web', 'https://www.openstreetmap.org/search?query=42.6,-5.57'],
])('on %s, a place with a pin is opened by its coordinates', (platform, expected) => {
  expect(mapsLink(PLACE, platform)).toBe(expected);
});

test('a place without a pin is opened by its address', () => {
  const link = mapsLink({ ...PLACE, approximate: true }, 'android');
  expect(link).toBe('geo:0,0?q=Calle%20Mayor%201%2C%20Le%C3%B3n');
});
