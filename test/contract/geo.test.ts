import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { centreOfBounds, distanceKm, parseCoordinates, wrapBounds } from '@tarima/contract';

const near = (lat, lng) => ({ lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) });

test('distances follow the globe', () => {
  expect(distanceKm({ lat: 40.4168, lng: -3.7038 }, { lat: 41.3874, lng: 2.1686 })).toBeCloseTo(
    505,
    0,
  );
  expect(distanceKm({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })).toBeCloseTo(22.24);
  expect(distanceKm({ lat: 90, lng: 0 }, { lat: -90, lng: 0 })).toBeCloseTo(20015, 0);
});

test('a view that was dragged round the globe is brought back onto it', () => {
  expect(wrapBounds([170, -10, 200, 95])).toEqual([170, -10, -160, 90]);
  expect(wrapBounds([-300, 0, 300, 1])).toEqual([-180, 0, 180, 1]);
  expect(centreOfBounds([170, 0, -160, 10])).toEqual({ lat: 5, lng: -175 });
});

describe('pasted coordinates', () => {
  test.each([
    '40.4168, -3.7038',
    ' (40.4168,−3.7038) ',
    '40,4168 -3,7038',
    '40,4168, -3,7038',
    '40,4168,-3,7038',
    '40.4168° N, 3.7038° W',
    'N 40.4168 O 3.7038',
    '3.7038W 40.4168N',
    `40°25'00.5"N 3°42'13.7"W`,
    '40º 25′ 0,5″ N, 3º 42′ 13,7″ O',
    `40° 25.008' N 3° 42.228' W`,
    'https://www.google.com/maps/@40.4168,-3.7038,15z',
    'https://www.google.com/maps/place/Sol/@40.5,-3.8,17z/data=!3m1!4b1!8m2!3d40.4168!4d-3.7038',
    'https://www.google.com/maps/search/?api=1&query=40.4168%2C-3.7038',
    'https://maps.apple.com/?q=Sol&ll=40.4168,-3.7038',
    'https://www.openstreetmap.org/#map=17/40.4168/-3.7038',
    'https://www.openstreetmap.org/?mlat=40.4168&mlon=-3.7038#map=5/41/-4',
    'geo:40.4168,-3.7038',
  ])('%s is the Puerta del Sol', (pasted) => {
    expect(parseCoordinates(pasted)).toEqual(near(40.4168, -3.7038));
  });

  test.each([
    '',
    'Madrid',
    '40.4168',
    '40,41',
    '91, 0',
    '0, 181',
    '40,4,3',
    '40N 3N',
    `40°61'N 3°W`,
    'https://maps.app.goo.gl/abc',
  ])('"%s" has no single reading', (pasted) => expect(parseCoordinates(pasted)).toBeNull());

  test('any position is read back, with either decimal mark', () => {
    const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
    const [marks, gaps] = [fc.constantFrom('.', ','), fc.constantFrom(' ', ', ', ',', ';')];
    const property = fc.property(degrees(90), degrees(180), marks, gaps, (lat, lng, mark, gap) => {
      const pasted = [lat, lng].map((angle) => angle.toFixed(5).replace('.', mark)).join(gap);
      expect(parseCoordinates(pasted)).toEqual(near(lat, lng));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
