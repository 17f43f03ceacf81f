import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { API_PORT } from '../../../dev/addresses';

const PYTHON_ARGUMENTS = ['-C', 'backend', 'run', 'python'];
const PORT = Number(API_PORT) + 2;

/** Starts a second server on its own database, which a test can restore without disturbing the other tests. */
export async function startRestorableServer() {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///rillbook');
  databaseUrl.pathname += '_restore';
  const env = { ...process.env, DATABASE_URL: databaseUrl.href };
  const runCommand = (command, commandArguments) => promisify(execFile)(command, commandArguments, { env });
  const apiUrl = `http://127.0.0.1:${PORT}`;

  await runCommand('poetry', [...PYTHON_ARGUMENTS, '../dev/create_database.py']);
  await runCommand('poetry', [...PYTHON_ARGUMENTS, 'manage.py', 'migrate']);
  const serverArguments = [...PYTHON_ARGUMENTS, 'manage.py', 'runserver', '--noreload', `127.0.0.1:${PORT}`];
  const serverProcess = spawn('poetry', serverArguments, { env, stdio: 'ignore' });
  const serverExit = once(serverProcess, 'exit');

  return {
    apiUrl,
    waitUntilReady: () => expect(() => fetch(`${apiUrl}/health`)).toPass({ timeout: 60_000 }),
    createBackup: (path) => runCommand('pg_dump', ['--format=custom', `--file=${path}`, databaseUrl.href]),
    restoreBackup: (path) =>
      runCommand('pg_restore', ['--clean', '--single-transaction', `--dbname=${databaseUrl.href}`, path]),
    async stop() {
      serverProcess.kill();
      await serverExit;
    },
  };
}
