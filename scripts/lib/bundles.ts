import { rm } from 'node:fs/promises';
import { build, type Metafile } from 'esbuild';
import contract from '../../contract/package.json' with { type: 'json' };
import { OFFLINE_EXPO, runTool } from '../../dev/tools';
import server from '../../server/package.json' with { type: 'json' };

/** These stay in node_modules. The contract is TypeScript source, so it goes into the bundle. */
const LIBRARIES = Object.keys({ ...server.dependencies, ...contract.dependencies }).filter(
  (name) => name !== contract.name,
);

export async function bundleServer(folder = 'dist/server'): Promise<Metafile> {
  await rm(folder, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { main: 'server/src/main.ts', admin: 'server/src/admin-command.ts' },
    outdir: folder,
    tsconfig: 'server/tsconfig.json',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    bundle: true,
    external: LIBRARIES,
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
