import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignMarkerKeys } from '@/utils/map-marker-keys';

const createItem = (name, level = 1) => ({ identity: `${name} ${level}`, level });
const getKeys = (markers) => markers.map(({ key }) => key);
const getIdentities = (items) => items.map(({ identity }) => identity).sort();

const itemLists = fc.uniqueArray(
  fc.tuple(fc.nat(5), fc.nat(2)).map(([name, level]) => createItem(name, level)),
  { selector: ({ identity }) => identity },
);

/** Calls `check` after each update of a random sequence. */
function checkUpdates(check) {
  const property = fc.property(fc.array(itemLists), (updates) => {
    let previous = [];
    for (const items of updates) {
      const next = assignMarkerKeys(previous, items);
      check({ previous, items, next });
      previous = next;
    }
  });
  fc.assert(property, { seed: 11 });
}

test('a marker keeps its key when others of its level come and go', () => {
  const previous = assignMarkerKeys([], [createItem('a'), createItem('b')]);
  const next = assignMarkerKeys(previous, [createItem('c'), createItem('b')]);

  expect(next[0]).toEqual(previous[1]);
});

test('every item gets a key of its own', () => {
  checkUpdates(({ items, next }) => {
    expect(getIdentities(next)).toEqual(getIdentities(items));
    expect(new Set(getKeys(next)).size).toBe(items.length);
  });
});

test('markers are in order of level', () => {
  checkUpdates(({ next }) => {
    const levels = next.map(({ level }) => level);
    expect(levels).toEqual([...levels].sort());
  });
});

test('retained markers keep their order and precede every new one', () => {
  checkUpdates(({ previous, next }) => {
    const retained = previous.filter(({ key }) => getKeys(next).includes(key));
    expect(next.slice(0, retained.length)).toEqual(retained);
  });
});
