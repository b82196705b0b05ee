import { parseArgs } from 'node:util';
import { runCommand } from '../server/src/command';
import { bundleServer, bundleWeb } from './lib/bundles';

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });
  await bundleServer();
  console.log('Built: dist/server');
  if (!values['server-only']) await bundleWeb();
});
