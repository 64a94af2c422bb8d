/** Prepares the development database, then runs Django, Celery and Metro until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

import { PYTHON_PATH, SERVER_DIRECTORY } from './serverPaths';

const API_HOST = process.env.API_HOST ?? '127.0.0.1';
const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = 8090;
const API_URL = `http://localhost:${API_PORT}`;
const SERVER_ENVIRONMENT = { DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' };

function prepareDatabase(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error('server/.venv does not exist. Run: poetry -C server install');
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, ['manage.py', 'prepare_database'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function runProcesses(): void {
  const serverOptions = { cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT };
  const { result } = concurrently(
    [
      {
        ...serverOptions,
        name: 'server',
        command: `"${PYTHON_PATH}" manage.py runserver ${API_HOST}:${API_PORT}`,
      },
      {
        ...serverOptions,
        name: 'celery',
        command: `"${PYTHON_PATH}" -m celery --quiet --app config worker --beat --concurrency 2`,
      },
      {
        name: 'metro',
        command: `expo start dev --offline --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

prepareDatabase();
console.log(`
  App preview  http://localhost:${PREVIEW_PORT}
  Admin        ${API_URL}/admin/
  API          ${API_URL}/periods
`);
runProcesses();
