import { z } from 'zod';
import { createBackup, restoreBackup } from './backup/backup';
import { runCommand } from './command';
import { createPorts } from './ports';
import { readSettings } from './settings';
import { SetupError } from './setup-error';

const argumentsSchema = z.tuple([z.enum(['create', 'restore']), z.string()]);

await runCommand(async () => {
  const args = argumentsSchema.safeParse(process.argv.slice(2));
  if (!args.success) throw new SetupError('Usage: npm run backup -- create|restore DIRECTORY');
  const [action, directory] = args.data;
  const settings = readSettings(process.env);
  const deployment = { databaseUrl: settings.DATABASE_URL, storage: createPorts(settings).storage };

  if (action === 'restore') {
    await restoreBackup(deployment, directory);
    console.log(`Restored the database and its files from ${directory}.`);
    return;
  }

  const { fileCount, missingKeys } = await createBackup(deployment, directory);
  console.log(`Saved the database and ${fileCount} files in ${directory}.`);
  if (missingKeys.length > 0) {
    throw new SetupError(
      `Files missing from the store: ${missingKeys.length}, such as ${missingKeys[0]}.`,
    );
  }
});
