import { runCommand } from '../server/src/command';
import { checkSources, exportedSources } from './lib/bundle-contents';
import { bundlePhone, bundleServer, bundleWeb } from './lib/bundles';

const FOLDER = 'var/bundles';
/** Hermes ships no compiler for Linux on Arm. */
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runCommand(async () => {
  const server = await bundleServer(`${FOLDER}/server`);
  checkSources('server', 'server/src/main.ts', Object.keys(server.inputs));

  for (const platform of ['web', 'ios', 'android'] as const) {
    const folder = `${FOLDER}/${platform}`;
    if (platform === 'web') await bundleWeb(folder, ['--source-maps']);
    else await bundlePhone(platform, folder, ['--source-maps', ...bytecode]);
    checkSources(platform, 'index.tsx', await exportedSources(folder));
  }
  console.log('The server, web, iOS and Android bundles hold no development or test code.');
});
