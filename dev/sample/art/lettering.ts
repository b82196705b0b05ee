import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import { at, group, shape, type Svg } from '../../../scripts/artwork/svg';

function openInter(weight: string): Font {
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  return openSync(createRequire(import.meta.url).resolve(file)) as Font;
}

const FACES = {
  black: openInter('900Black'),
  slanted: openInter('900Black_Italic'),
  light: openInter('300Light'),
  plain: openInter('600SemiBold'),
};

interface Lettering {
  face: keyof typeof FACES;
  colour: string;
  /** The height of a capital, which shrinks until the words fit the width. */
  size: number;
  width: number;
  align?: keyof typeof ALIGNMENT;
}

const ALIGNMENT = { left: 0, centre: 0.5, right: 1 };

/** One line as outlines, standing on the origin, so that no installed font is needed. */
function outline(
  words: string,
  { face, colour, size, width, align = 'left' }: Lettering,
): { svg: Svg; height: number } {
  const font = FACES[face];
  const { glyphs, positions, advanceWidth } = font.layout(words);
  const scale = Math.min(size / font.capHeight, width / advanceWidth);
  let x = -advanceWidth * ALIGNMENT[align];
  let path = '';
  for (const [index, glyph] of glyphs.entries()) {
    path += glyph.path.translate(x, 0).scale(scale, -scale).toSVG();
    x += positions[index]?.xAdvance ?? 0;
  }
  return { svg: shape(path, colour), height: font.capHeight * scale };
}

export function write(x: number, baseline: number, words: string, lettering: Lettering): Svg {
  return at(x, baseline, outline(words, lettering).svg);
}

/** Breaks a name at the space nearest to its middle. */
function inTwoLines(name: string): string[] {
  const offCentre = (index: number): number => Math.abs(index - name.length / 2);
  const [space] = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => offCentre(a) - offCentre(b));
  return space ? [name.slice(0, space), name.slice(space + 1)] : [name];
}

/** A name in one or two lines, each as large as fits, centred on a height. */
export function headline(x: number, middle: number, name: string, lettering: Lettering): Svg {
  const lines = inTwoLines(name).map((words) => outline(words, lettering));
  const gap = Math.max(...lines.map(({ height }) => height)) * 0.28;
  let bottom = -gap;
  const placed = lines.map(({ svg, height }) => {
    bottom += height + gap;
    return at(0, bottom, svg);
  });
  return at(x, middle - bottom / 2, group(...placed));
}
