import { isPlace } from '@tarima/contract';

/** Completes what a test says about a profile: a band unless told, and a place gets an address. */
export function profileInput(input = {}) {
  const whereabouts = isPlace(input.type) && { city: 'Madrid', address: 'Calle Mayor 1' };
  return { type: 'band', display_name: 'Los Ensayos', ...whereabouts, ...input };
}
