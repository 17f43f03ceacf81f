// Prepares the database, then starts the server and Metro: on the dev entry, or with --device on the production entry.
import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { API_PORT, APP_PORT } from './addresses.js';
import { PREVIEW_ENVIRONMENT } from './previewEnvironment.mjs';

const PYTHON = 'poetry -C backend run python';

const PREVIEW_COMMANDS = [
  { name: 'server', command: `${PYTHON} manage.py runserver 127.0.0.1:${API_PORT}` },
  {
    name: 'app',
    command: `expo start dev/preview --localhost --port ${APP_PORT}`,
    env: PREVIEW_ENVIRONMENT,
  },
];

const DEVICE_COMMANDS = [
  { name: 'server', command: `${PYTHON} manage.py runserver 0.0.0.0:${API_PORT}` },
  { name: 'app', command: `expo start --dev-client --port ${APP_PORT}`, env: { APP_VARIANT: 'development' } },
];

const { values: options } = parseArgs({ options: { device: { type: 'boolean' } } });

execSync(`${PYTHON} ../dev/create_database.py`, { stdio: 'inherit' });
execSync(`${PYTHON} manage.py migrate --verbosity 0`, { stdio: 'inherit' });

const { result } = concurrently(options.device ? DEVICE_COMMANDS : PREVIEW_COMMANDS, {
  raw: true,
  killOthersOn: ['success', 'failure'],
});
result.catch(() => {
  process.exitCode = 1;
});
