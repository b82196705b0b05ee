interface StackedItem {
  /** Changes whenever the item needs a new native marker. */
  readonly identity: string;
  readonly level: number;
}

export type Keyed<Item> = Item & { readonly key: number };

/**
 * Orders and keys `items` so that, compared with `previous`, markers are only removed or appended.
 * On Android, react-native-maps 1.27 overwrites the marker at an index instead of inserting before
 * it, and later removes the wrong one or crashes:
 * https://github.com/react-native-maps/react-native-maps/issues/5977
 */
export function assignMarkerKeys<Item extends StackedItem>(
  previous: readonly Keyed<StackedItem>[],
  items: readonly Item[],
): Keyed<Item>[] {
  const previousKeys = new Map(previous.map(({ identity, key }) => [identity, key]));
  const firstUnusedKey = (previous.at(-1)?.key ?? 0) + 1;
  // React Native mounts siblings in the order of their `zIndex`, which is the level.
  const sorted = items
    .map((item) => ({ ...item, key: previousKeys.get(item.identity) ?? firstUnusedKey }))
    .sort((a, b) => a.level - b.level || a.key - b.key);

  const firstNewIndex = sorted.findIndex(({ key }) => key === firstUnusedKey);
  if (firstNewIndex < 0) return sorted;
  return sorted.map((item, index) =>
    index < firstNewIndex ? item : { ...item, key: firstUnusedKey + index },
  );
}
