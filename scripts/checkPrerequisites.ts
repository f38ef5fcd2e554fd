/** Exits with one line naming the first missing prerequisite. `--tests` adds those of the tests. */

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import which from 'which';

import { findChromium } from './findChromium';

const SERVER_ENV_FILE = 'server/.env';
const TEST_PROGRAMS = ['redis-server', 'espeak-ng'];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs Python in the server's environment, and returns its last error line, or null on success. */
function findPythonError(...args: string[]): string | null {
  const { status, stderr } = spawnSync('poetry', ['-C', 'server', 'run', 'python', ...args], {
    encoding: 'utf8',
  });
  return status === 0 ? null : stderr.trim().replace(/^[^]*\n/, '');
}

function checkServer(): void {
  if (!which.sync('poetry', { nothrow: true })) {
    exitWithError('Poetry is not on PATH. Install it with: pipx install poetry');
  }
  if (findPythonError('-c', 'import django') !== null) {
    exitWithError("The server's packages are missing. Run: poetry -C server install");
  }
  if (existsSync(SERVER_ENV_FILE)) process.loadEnvFile(SERVER_ENV_FILE);
  if (!process.env.DATABASE_URL) {
    exitWithError(
      'DATABASE_URL is not set. Example: export DATABASE_URL=postgres://localhost/ditofeito',
    );
  }
  const databaseError = findPythonError(
    'manage.py',
    'check_database',
    '--settings=dev.settings.test',
  );
  if (databaseError !== null) exitWithError(databaseError.replace('CommandError: ', ''));
}

function checkTestPrograms(): void {
  if (!findChromium()) exitWithError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  for (const program of TEST_PROGRAMS) {
    if (!which.sync(program, { nothrow: true }))
      exitWithError(`The tests need ${program} on PATH.`);
  }
}

checkServer();
if (process.argv.includes('--tests')) checkTestPrograms();
