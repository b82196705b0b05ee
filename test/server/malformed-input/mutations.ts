import fc from 'fast-check';

const nestArrays = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

/** Strings that are put in place of a value, and also inserted into valid strings. */
const FRAGMENTS = [
  ...['', ' ', '\0', '\n', '\ud800', '\udc00', '\u0301', '\u200b', '\uffff', '\u{10ffff}', '🎸'],
  ...['%', '_', '\\', "'", '"', ',', '.', '..', '-', '$1', ':id', '{}', 'a & !b:*', '<b>'],
  // Letters that grow when their case or normal form changes.
  ...['İ', 'ß', '\u0344', '\ufdfa'],
];
const STRINGS = [
  ...FRAGMENTS.flatMap((fragment) => [1, 30, 60, 500].map((count) => fragment.repeat(count))),
  ...['a'.repeat(100), 'a'.repeat(2000), 'a b '.repeat(25), '9'.repeat(400)],
  ...['__proto__', 'constructor', 'toString', 'null', 'true', 'NaN', 'Infinity', '1e309', '0x10'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999-23:59', '2099-12-31T23:59:59+23:59'],
  ...['2099-12-31T23:59', '2099-03-29T02:30', '2000-01-01', '2099-12-31', '2027-02-30', '24:00'],
  ...['Etc/GMT+12', '+23:59', 'utc', 'XXX', 'ZZ', '0', '0.01', '1000000', '21474836.48'],
  ...['-180,-90,180,90', '179,0,-179,1', '0,0,0,0', 'https://[', 'a.bc/%', 'a@b.cd'],
];
const NUMBERS = [0, 1, -1, 0.5, 90, -90, 180, -180, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53].concat([
  1e-200,
  Number.MIN_VALUE,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
]);
const OTHERS = [
  undefined,
  null,
  true,
  false,
  [],
  {},
  [null],
  ['a', 'a'],
  [1],
  { toString: 1 },
].concat([nestArrays(1000), Array(1000).fill(0), JSON.parse('{"__proto__": {"length": 1}}')]);

const isContainer = (value) => typeof value === 'object' && value !== null;

/** The path of every property and array item under `value`. */
export function listPaths(value) {
  if (!isContainer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...rest], replace) {
  if (key === undefined) return replace(value);
  const copy = Array.isArray(value) ? [...value] : { ...(isContainer(value) && value) };
  return Object.assign(copy, { [key]: replaceAtPath(copy[key], rest, replace) });
}

function insertFragment(value, fragment, index) {
  if (typeof value !== 'string') return value;
  const offset = index % (value.length + 1);
  return value.slice(0, offset) + fragment + value.slice(offset);
}

/** Generates copies of `input` in which the values at one or two of `paths` are changed. */
export function createMutations(input, paths, realIds) {
  const replacements = fc
    .oneof(
      ...[STRINGS, STRINGS, NUMBERS, OTHERS, realIds].map((values) => fc.constantFrom(...values)),
    )
    .map((replacement) => () => replacement);
  const insertions = fc.tuple(fc.constantFrom(...FRAGMENTS), fc.nat()).map(
    ([fragment, index]) =>
      (value) =>
        insertFragment(value, fragment, index),
  );
  const change = fc.tuple(
    fc.constantFrom(...paths),
    fc.oneof({ arbitrary: replacements, weight: 4 }, { arbitrary: insertions, weight: 1 }),
  );
  return fc
    .array(change, { minLength: 1, maxLength: 2 })
    .map((changes) =>
      changes.reduce((value, [path, replace]) => replaceAtPath(value, path, replace), input),
    );
}

/** Generates copies of `bytes` with a few bytes overwritten, and sometimes truncated. */
export function createCorruptions(bytes) {
  const offsets = fc.nat(bytes.length - 1);
  const edits = fc.array(fc.tuple(offsets, fc.nat(255)), { maxLength: 4 });
  return fc
    .tuple(edits, fc.option(offsets, { nil: undefined, freq: 2 }))
    .map(([changes, length]) => {
      const copy = Buffer.from(bytes);
      for (const [offset, byte] of changes) copy[offset] = byte;
      return copy.subarray(0, length);
    });
}

const HEADER_VALUES = {
  'Accept-Encoding': ['br;q=x', '*;q=0', ';'],
  'Accept-Language': ['*', 'es;q=NaN', ';;;', 'constructor'],
  'Content-Encoding': ['gzip', 'br', 'unknown'],
  'Content-Type': ['', ';', 'application/json; charset=utf-7', 'multipart/form-data', 'text/plain'],
  'Idempotency-Key': ['', 'repeated', 'ÿ'.repeat(4000)],
  'If-Match': ['"other"'],
  'If-None-Match': ['*', '"'],
  Range: ['bytes=-', 'bytes=9-1', 'bytes=-0', `bytes=0-${'9'.repeat(30)}`, 'bytes=99999999-', 'a'],
  'X-Profile-Id': ['null', "'", '00000000-0000-0000-0000-000000000000'],
  Authorization: ['Bearer', 'Bearer ÿ', 'Basic YTpi'],
};

export const malformedHeaders = fc.constantFrom(
  ...Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
    values.map((value) => ({ [name]: value })),
  ),
);
