import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const PRIMARY = '#a8c7fa';
const PRIMARY_ON_LIGHT = '#785900';

interface BrandImage {
  size: number;
  /** How much of the width the mark takes. */
  share: number;
  colour: string;
  ground?: 'square' | 'rounded';
}

const BRAND_IMAGES: Record<string, BrandImage> = {
  icon: { size: 1024, share: 0.58, colour: PRIMARY, ground: 'square' },
  // Android may mask all but a central circle, 61% of the width across.
  'adaptive-icon': { size: 1024, share: 0.4, colour: PRIMARY },
  'monochrome-icon': { size: 1024, share: 0.4, colour: '#fff' },
  // An Android resource name cannot contain a hyphen.
  notification_icon: { size: 96, share: 0.84, colour: '#fff' },
  splash: { size: 512, share: 1, colour: PRIMARY },
  'splash-light': { size: 512, share: 1, colour: PRIMARY_ON_LIGHT },
  favicon: { size: 96, share: 0.75, colour: PRIMARY, ground: 'rounded' },
};

function brandSvg(mark: string, { size, share, colour, ground }: BrandImage): string {
  const width = size * share;
  const margin = (size - width) / 2;
  const radius = ground === 'rounded' ? size / 5 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${colour}">
    ${ground ? `<rect width="${size}" height="${size}" rx="${radius}"/>` : ''}
    <svg x="${margin}" y="${margin}" width="${width}" height="${width}">${mark}</svg>
  </svg>`;
}

/** Makes every icon and splash picture from the folder's mark.svg. */
export async function drawBrand(folder: string): Promise<void> {
  const mark = await readFile(join(folder, 'mark.svg'), 'utf8');
  for (const [name, image] of Object.entries(BRAND_IMAGES)) {
    const picture = sharp(Buffer.from(brandSvg(mark, image)));
    // The App Store refuses an icon with an alpha channel.
    if (image.ground === 'square') picture.removeAlpha();
    await picture.png({ compressionLevel: 9 }).toFile(join(folder, `${name}.png`));
  }
}
