// Subsets the two icon fonts of @expo/vector-icons to the glyphs that the source names. The full
// fonts and their glyph maps would add about 1.9 MB to every start of the app.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['components', 'constants', 'contract/src', 'hooks', 'utils'];
const OUTPUT_DIRECTORY = 'assets/icons';
const VENDOR_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const STRING_LITERAL = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

async function findStringLiterals(): Promise<Set<string>> {
  const literals = new Set<string>();
  for (const directory of SOURCE_DIRECTORIES) {
    const files = await readdir(directory, { recursive: true });
    for (const file of files.filter((name) => /\.tsx?$/.test(name))) {
      const source = await readFile(join(directory, file), 'utf8');
      for (const [literal] of source.matchAll(STRING_LITERAL)) literals.add(literal);
    }
  }
  return literals;
}

function readVendorFile(path: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(`${VENDOR_PATH}/${path}`));
}

/** Writes the subset of `fontName` for `names`, and returns the names that the font lacks. */
async function writeSubset(fontName: string, names: string[]): Promise<string[]> {
  const glyphMapFile = await readVendorFile(`glyphmaps/${fontName}.json`);
  const glyphMap = JSON.parse(String(glyphMapFile)) as Record<string, number>;
  const glyphs = Object.entries(glyphMap).filter(([name]) => names.includes(name));
  const text = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(await readVendorFile(`Fonts/${fontName}.ttf`), text);

  const outputPath = join(OUTPUT_DIRECTORY, fontName);
  await writeFile(`${outputPath}.ttf`, font);
  await writeFile(`${outputPath}.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
  return names.filter((name) => !(name in glyphMap));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const remainingNames = await writeSubset('MaterialIcons', [...(await findStringLiterals())]);
await writeSubset('MaterialCommunityIcons', remainingNames);
