import { expect, test } from 'vitest';
import { getAreaNames } from '@/utils/map-towns';

const TOWNS = [
  { name: 'Madrid', kind: 'town', lat: 40.4165, lng: -3.7026, population: 3_255_944 },
  { name: 'Centro', kind: 'district', lat: 40.4183, lng: -3.7028, population: 149_718 },
  { name: 'Retiro', kind: 'district', lat: 40.4132, lng: -3.6831, population: 126_058 },
];

test('a position in a city is named by its nearest district and the city', () => {
  expect(getAreaNames(TOWNS, { lat: 40.414, lng: -3.688 })).toEqual(['Retiro', 'Madrid']);
});

test('a position in open country has no name', () => {
  expect(getAreaNames(TOWNS, { lat: 40.7, lng: -3.7 })).toEqual([]);
});
