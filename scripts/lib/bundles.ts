import { rm } from 'node:fs/promises';
import { build, type Metafile } from 'esbuild';
import { OFFLINE_EXPO, runTool } from '../../dev/tools';

const SERVER_ENTRIES = {
  main: 'server/src/main.ts',
  admin: 'server/src/admin-command.ts',
  backup: 'server/src/backup-command.ts',
};

export async function bundleServer(
  folder = 'dist/server',
  entryPoints: Record<string, string> = SERVER_ENTRIES,
): Promise<Metafile> {
  await rm(folder, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints,
    outdir: folder,
    tsconfig: 'server/tsconfig.json',
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    bundle: true,
    splitting: true,
    // Libraries stay in node_modules. The contract is TypeScript source, so it comes along.
    packages: 'external',
    alias: { '@tarima/contract': './contract/src' },
    // TypeORM knows entities and migrations by their class names.
    keepNames: true,
    sourcemap: true,
    metafile: true,
  });
  return metafile;
}

/** The web app as the server serves it: under `/app`, calling the origin that it came from. */
export function bundleWeb(folder = 'dist/web', flags: string[] = []): Promise<void> {
  return runTool('expo', ['export', '--platform=web', `--output-dir=${folder}`, ...flags], {
    ...OFFLINE_EXPO,
    WEB_BASE_PATH: '/app',
    EXPO_PUBLIC_API_URL: undefined,
    // Our commands have read .env already, and Expo would bring the phones' address back from it.
    EXPO_NO_DOTENV: '1',
  });
}
