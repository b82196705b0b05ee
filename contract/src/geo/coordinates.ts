import { positionSchema, type Position } from './position';

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;

/** Where map links keep a position. A link's pin comes before the centre of its view. */
const LINK_PATTERNS = [
  `!3d(${DECIMAL})!4d(${DECIMAL})`,
  `[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?(${DECIMAL}),(${DECIMAL})`,
  `(?:^geo:|/@|/place/|/search/)(${DECIMAL}),(${DECIMAL})`,
  `#map=[\\d.]+/(${DECIMAL})/(${DECIMAL})`,
].map((pattern) => new RegExp(pattern, 'i'));

const AMOUNT = String.raw`(\d+(?:[.,]\d+)?)`;
/** Degrees with a sign or a compass letter, then perhaps minutes and seconds. O is oeste. */
const ANGLE = new RegExp(
  `^([NSEWO+-])? ?${AMOUNT}(?: ?°(?: ?${AMOUNT} ?'(?: ?${AMOUNT} ?")?)?)? ?([NSEWO])?$`,
);
const LONGEST_PAIR = 80;

interface Angle {
  readonly degrees: number;
  readonly axis: keyof Position | undefined;
}

function checked(lat: number, lng: number): Position | null {
  return positionSchema.safeParse({ lat, lng }).data ?? null;
}

function readLink(link: string): Position | null {
  const plain = link.replace(/(%2C|,)(%20|[+ ])*/gi, ',');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match ? checked(Number(match[1]), Number(match[2])) : null;
}

function axisOf(mark: string): Angle['axis'] {
  if (/[NS]/.test(mark)) return 'lat';
  return /[EWO]/.test(mark) ? 'lng' : undefined;
}

function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (!match || (match[1] && match[5])) return null;

  const amount = (group: number): number => Number(match[group]?.replace(',', '.') ?? 0);
  const [whole, minutes, seconds] = [amount(2), amount(3), amount(4)];
  if (minutes >= 60 || seconds >= 60) return null;
  const mark = match[1] ?? match[5] ?? '+';
  const sign = /[SWO-]/.test(mark) ? -1 : 1;
  return { degrees: sign * (whole + minutes / 60 + seconds / 3600), axis: axisOf(mark) };
}

function readPair(left: string, right: string): Position | null {
  const [first, second] = [readAngle(left), readAngle(right)];
  if (!first || !second) return null;
  if (first.axis === 'lng' && second.axis === 'lat') return checked(second.degrees, first.degrees);
  const inOrder = first.axis ? first.axis === 'lat' && second.axis === 'lng' : !second.axis;
  return inOrder ? checked(first.degrees, second.degrees) : null;
}

/**
 * Reads pasted coordinates: decimals with either mark, degrees with minutes and seconds, or a link
 * from Google Maps, Apple Maps or OpenStreetMap. Gives null unless there is exactly one reading.
 */
export function parseCoordinates(pasted: string): Position | null {
  const fromLink = readLink(pasted.trim());
  if (fromLink) return fromLink;

  const text = pasted
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  // "40,41" is likelier half of a pair than a pair of whole degrees.
  if (text.length > LONGEST_PAIR || readAngle(text)) return null;

  // A comma may part the two numbers or be a decimal mark, so every cut is tried.
  const [reading, ...others] = Array.from(text.matchAll(/ ?[,;/] ?| /g)).flatMap(
    (cut) => readPair(text.slice(0, cut.index), text.slice(cut.index + cut[0].length)) ?? [],
  );
  return reading && others.length === 0 ? reading : null;
}
