/** The list without the item if it had it, and otherwise with it at the end. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function replacedAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((other, position) => (position === index ? item : other));
}

export function removedAt<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_item, position) => position !== index);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
