import { PALETTES, type Style } from '../../scripts/artwork/palettes';
import { render } from '../../scripts/artwork/svg';
import { nth, Random } from '../../scripts/lib/random';

/** A file that is made only when someone uploads it. Files with one key are made once, and shared. */
export interface SampleFile {
  readonly key: string;
  write(path: string): Promise<unknown>;
}

/** Width and height: as small as still looks sharp on a phone, since each takes time to draw. */
const FORMATS = {
  avatar: [256, 256],
  square: [720, 720],
  poster: [640, 800],
} as const;

/** `colours` is any whole number, and chooses the palette. The key seeds the rest. */
export function picture(
  key: string,
  style: Style,
  colours: number,
  format: keyof typeof FORMATS = 'square',
): SampleFile {
  const [width, height] = FORMATS[format];
  return {
    key,
    write(path) {
      const drawing = style(nth(Object.values(PALETTES), colours), new Random(key));
      return render(drawing, width, height)
        .jpeg({ quality: 96, chromaSubsampling: '4:4:4', optimiseCoding: false })
        .toFile(path);
    },
  };
}

const TAKES = 5;

/** One of the few takes of a style that the whole world shares. */
export function stockPicture(style: Style, take: number): SampleFile {
  const firstPalette = new Random(style.name).int(0, 99);
  return picture(`${style.name} ${take % TAKES}`, style, firstPalette + (take % TAKES) * 3);
}
