// Runs the given test files, or every e2e/*.test.ts, against a web export of the dev entry.
// Set E2E_APP_URL to use a running dev server instead of an export.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../scripts/runExpo';
import { serveDirectory } from './serveDirectory';

function getTestPaths(): string[] {
  const requestedPaths = process.argv.slice(2);
  if (requestedPaths.length > 0) return requestedPaths;
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .map((fileName) => path.join(__dirname, fileName));
}

async function runTests(appUrl: string) {
  const args = ['--import', 'tsx', '--test', '--test-reporter', 'spec', ...getTestPaths()];
  const testProcess = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, E2E_APP_URL: appUrl },
  });
  const [exitCode] = await once(testProcess, 'exit');
  process.exitCode = exitCode ?? 1;
}

async function runTestsOnExport() {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'kitna-web-'));
  try {
    runExpo(['export', '--platform', 'web', '--output-dir', exportDirectory, 'dev']);
    const server = await serveDirectory(exportDirectory);
    await runTests(server.url).finally(server.close);
  } finally {
    rmSync(exportDirectory, { recursive: true, force: true });
  }
}

void (process.env.E2E_APP_URL ? runTests(process.env.E2E_APP_URL) : runTestsOnExport());
