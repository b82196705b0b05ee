/** A device whose owner has not allowed location, unless a test says where it is. */
export function standInLocation(whereabouts = { obstacle: 'denied' }) {
  return { locate: jest.fn(async () => whereabouts), openSettings: jest.fn() };
}
