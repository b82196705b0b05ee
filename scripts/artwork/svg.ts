import sharp, { type Sharp } from 'sharp';

/** A piece of SVG markup. Drawings are made on a canvas 1000 units wide. */
export type Svg = string;

export function rect(x: number, y: number, w: number, h: number, fill: string, radius = 0): Svg {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
}

export function ellipse(x: number, y: number, rx: number, ry: number, fill: string): Svg {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): Svg {
  return ellipse(x, y, radius, radius, fill);
}

export function ring(x: number, y: number, radius: number, colour: string, width: number): Svg {
  return `<g stroke="${colour}" stroke-width="${width}">${disc(x, y, radius, 'none')}</g>`;
}

export function shape(path: string, fill: string): Svg {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number, fill = 'none'): Svg {
  return `<path d="${path}" fill="${fill}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function group(...parts: Svg[]): Svg {
  return parts.join('');
}

export function repeat(count: number, draw: (index: number) => Svg): Svg {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function grid(
  columns: number,
  rows: number,
  draw: (column: number, row: number) => Svg,
): Svg {
  return repeat(rows, (row) => repeat(columns, (column) => draw(column, row)));
}

/** Puts a drawing's origin at a point, scaled and turned clockwise by degrees. */
export function at(x: number, y: number, drawing: Svg, scale = 1, turn = 0): Svg {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${drawing}</g>`;
}

function flipped(drawing: Svg): Svg {
  return `<g transform="scale(-1 1)">${drawing}</g>`;
}

export function mirrored(...half: Svg[]): Svg {
  return group(...half, flipped(group(...half)));
}

/** Fades each shape on its own, which renders much faster than a group's opacity. */
export function faint(opacity: number, ...parts: Svg[]): Svg {
  return `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${group(...parts)}</g>`;
}

/** A colour part of the way between two others, all as #rrggbb. */
export function mix(from: string, to: string, share: number): string {
  const target = Buffer.from(to.slice(1), 'hex');
  const channels = Buffer.from(from.slice(1), 'hex').map((value, index) =>
    Math.round(value + (target.readUInt8(index) - value) * share),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

export const shade = (colour: string, share = 0.25): string => mix(colour, '#120a14', share);
export const tint = (colour: string, share = 0.25): string => mix(colour, '#ffffff', share);

type Painter = (paint: string) => Svg;

function gradient(tag: string, geometry: string, colours: string[], draw: Painter): Svg {
  const id = [tag, ...colours].join('').replaceAll('#', '-');
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<${tag} id="${id}" ${geometry}>${group(...stops)}</${tag}>${draw(`url(#${id})`)}`;
}

export function downwards(colours: string[], draw: Painter): Svg {
  return gradient('linearGradient', 'x2="0" y2="1"', colours, draw);
}

export function sideways(colours: string[], draw: Painter): Svg {
  return gradient('linearGradient', '', colours, draw);
}

export function glow(x: number, y: number, radius: number, colour: string): Svg {
  const colours = [`${colour}cc`, `${colour}4d`, `${colour}00`];
  return gradient('radialGradient', '', colours, (paint) => disc(x, y, radius, paint));
}

/** Fills the whole canvas, however tall. */
export function ground(fill: string): Svg {
  return rect(0, 0, 1000, 1500, fill);
}

export function sky(...colours: string[]): Svg {
  return downwards(colours, (paint) => rect(0, 0, 1000, 1000, paint));
}

/** A square drawing, cropped about its centre to fill a frame. */
export function framed(x: number, y: number, width: number, height: number, drawing: Svg): Svg {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="0 0 1000 1000" preserveAspectRatio="xMidYMid slice">${drawing}</svg>`;
}

/** A wide picture shows the middle of the square canvas; a tall one goes on below it. */
export function render(drawing: Svg, width: number, height = width): Sharp {
  const units = (1000 * height) / width;
  const view = `0 ${Math.max(0, (1000 - units) / 2)} 1000 ${units}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${view}">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}
