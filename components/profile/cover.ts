import type { Picture, Profile } from '@tarima/contract';
import { deepened, gradientOf } from '@/utils/colors';

/** The picture at the top of a profile, and the colour that it melts into. */
export function coverOf({ id, cover, photos }: Profile): {
  picture: Picture | undefined;
  tint: string;
} {
  const picture = cover ?? photos[0];
  return { picture, tint: deepened(picture?.color ?? gradientOf(id)[1]) };
}
