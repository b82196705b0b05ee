import { parseArgs } from 'node:util';
import { runTool } from '../dev/tools';
import { runCommand } from '../server/src/command';
import { chooseLooks } from './lib/looks';
import { checkPrerequisites } from './lib/prerequisites';

await runCommand(async () => {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', multiple: true },
      language: { type: 'string', multiple: true },
      width: { type: 'string', multiple: true },
      all: { type: 'boolean' },
    },
  });
  const looks = chooseLooks(values);
  const grep = filters.length > 0 ? [`--grep=${filters.join('|')}`] : [];

  await checkPrerequisites();
  await runTool('playwright', ['test', 'test/pictures/', ...grep], {
    PICTURE_LOOKS: JSON.stringify(looks),
  });
  console.log('The pictures are in var/screens.');
});
