// Subsets the two icon fonts of @expo/vector-icons to the glyphs that the source names. The full
// fonts and their glyph maps would add about 1.9 MB to every start of the app.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['components', 'constants', 'contract/src', 'hooks', 'utils'];
const OUTPUT_DIRECTORY = 'assets/icons';
const BUNDLE_DIRECTORY = 'var/icon-sets';
const STRING_LITERAL = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

interface IconSet {
  glyphMap: Record<string, number>;
  /** One entry: the font's family name, and its file in base64. */
  font: Record<string, string>;
}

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

/** Node cannot import a React Native module, so this bundles the icon set as for a browser. */
async function loadIconSet(name: string): Promise<IconSet> {
  const outfile = resolve(BUNDLE_DIRECTORY, `${name}.mjs`);
  await build({
    entryPoints: [`@expo/vector-icons/${name}`],
    outfile,
    bundle: true,
    format: 'esm',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    loader: { '.js': 'jsx', '.ttf': 'base64' },
    define: { __DEV__: 'false' },
    external: ['node:*'],
  });
  const bundle = (await import(pathToFileURL(outfile).href)) as { default: IconSet };
  return bundle.default;
}

/** Writes the subset of `fontName` for `names`, and returns the names that the font lacks. */
async function writeSubset(fontName: string, names: string[]): Promise<string[]> {
  const { glyphMap, font } = await loadIconSet(fontName);
  const [fontBase64 = ''] = Object.values(font);
  const glyphs = Object.entries(glyphMap).filter(([name]) => names.includes(name));
  const text = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const subset = await subsetFont(Buffer.from(fontBase64, 'base64'), text);

  const outputPath = join(OUTPUT_DIRECTORY, fontName);
  await writeFile(`${outputPath}.ttf`, subset);
  await writeFile(`${outputPath}.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
  return names.filter((name) => !(name in glyphMap));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const remainingNames = await writeSubset('MaterialIcons', [...(await findStringLiterals())]);
await writeSubset('MaterialCommunityIcons', remainingNames);
