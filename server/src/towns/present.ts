import type { Town } from '@tarima/contract';

export function presentTown({ id, name, region, country, lat, lng, time_zone }: Town): Town {
  return { id, name, region, country, lat, lng, time_zone };
}
