import { TEXT_STYLES, type TextVariant } from '@/constants/typography';

/** An upper estimate for a name in bold, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.58;

/** From largest to smallest. */
const LARGE_VARIANTS = [
  { variant: 'display', maxLines: 2 },
  { variant: 'headline', maxLines: 3 },
] as const;

/** The largest variant in which `name` takes few lines of `width` points, and no word is split. */
export function chooseNameVariant(name: string, width: number): TextVariant {
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const fitting = LARGE_VARIANTS.find(({ variant, maxLines }) => {
    const lineLength = Math.floor(width / (TEXT_STYLES[variant].fontSize * CHARACTER_WIDTH));
    return longestWordLength <= lineLength && name.length <= maxLines * lineLength;
  });
  return fitting?.variant ?? 'title';
}
