import { existsSync } from 'node:fs';
import { SetupError } from './setup-error';

export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** Runs an entry point with `.env` loaded, and shows a `SetupError` without its stack. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  loadEnvFile();
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

export function onShutdown(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
