import { OFFLINE_EXPO, runTool } from '../dev/tools';
import { runCommand } from '../server/src/command';
import { SetupError } from '../server/src/setup-error';
import { checkSources, exportedSources } from './lib/bundle-contents';
import { bundleServer, bundleWeb } from './lib/bundles';
import {
  FIRST_SCREEN_LIMIT_BYTES,
  formatFirstScreenSize,
  measureFirstScreenBytes,
} from './lib/first-screen-size';

const FOLDER = 'var/bundles';

function bundlePhone(platform: string, folder: string): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  return runTool(
    'expo',
    ['export', `--platform=${platform}`, `--output-dir=${folder}`, ...bytecode, '--source-maps'],
    { ...OFFLINE_EXPO, EXPO_PUBLIC_API_URL: 'https://tarima.example' },
  );
}

await runCommand(async () => {
  const server = await bundleServer(`${FOLDER}/server`);
  checkSources('server', 'server/src/main.ts', Object.keys(server.inputs));

  for (const platform of ['web', 'ios', 'android']) {
    const folder = `${FOLDER}/${platform}`;
    if (platform === 'web') await bundleWeb(folder, ['--source-maps']);
    else await bundlePhone(platform, folder);
    checkSources(platform, 'index.tsx', await exportedSources(folder));
  }
  console.log('The server, web, iOS and Android bundles hold no development or test code.');

  const firstScreenBytes = await measureFirstScreenBytes(`${FOLDER}/web`);
  const sizeReport = formatFirstScreenSize(firstScreenBytes);
  if (firstScreenBytes > FIRST_SCREEN_LIMIT_BYTES) throw new SetupError(sizeReport);
  console.log(sizeReport);
});
