import { mkdir, readFile } from 'node:fs/promises';
import type { JSONReport } from '@playwright/test/reporter';
import { runTool } from '../dev/tools';
import { runCommand } from '../server/src/command';
import { checkPrerequisites } from './lib/prerequisites';

const REPORTS = 'var/reports';
const OUTCOMES = ['passed', 'failed', 'skipped'] as const;

type Tally = Record<(typeof OUTCOMES)[number], number>;

/** Vitest writes its report in Jest's form. */
type JestReport = Record<'numPassedTests' | 'numFailedTests' | 'numPendingTests', number>;

function runScript(name: string, args: string[] = [], env?: NodeJS.ProcessEnv): Promise<void> {
  return runTool('npm', ['run', name, '--', ...args], { ...env, TEST_REUSE: '' });
}

async function runSuite(name: string, reporterFlags: string[]): Promise<Tally> {
  const file = `${REPORTS}/${name}.json`;
  await runScript(`test:${name}`, [...reporterFlags, `--outputFile=${file}`]);
  const report = JSON.parse(await readFile(file, 'utf8')) as JestReport;
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  };
}

async function runBrowserSuite(): Promise<Tally> {
  const file = `${REPORTS}/browser.json`;
  await runScript('test:browser', ['--reporter=list,json'], { PLAYWRIGHT_JSON_OUTPUT_FILE: file });
  const { stats } = JSON.parse(await readFile(file, 'utf8')) as JSONReport;
  return { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped };
}

await runCommand(async () => {
  await checkPrerequisites();
  await mkdir(REPORTS, { recursive: true });
  await runScript('lint');
  await runScript('typecheck');
  const tallies = [
    await runSuite('server', ['--reporter=default', '--reporter=json']),
    await runSuite('app', ['--json']),
    await runBrowserSuite(),
  ];

  const totals = OUTCOMES.map(
    (outcome) => `${tallies.reduce((sum, tally) => sum + tally[outcome], 0)} ${outcome}`,
  );
  console.log(`\n${totals.join(', ')}`);
});
