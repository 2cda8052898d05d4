import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import concurrently from 'concurrently';

export const VITE_CONFIG = '--config dev/preview/vite.config.mts';

const SERVER_VARIABLES = {
  DJANGO_SETTINGS_MODULE: 'dev.server.settings',
  PYTHONPATH: resolve('.'),
};

/** Exits when the database cannot be prepared; the command has printed the reason. */
export function prepareDatabase(environment, options = []) {
  const { status } = spawnSync(
    'npm',
    ['run', '--silent', 'manage', '--', 'prepare_database', ...options],
    { env: { ...process.env, ...environment }, stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function listServerCommands(environment, uvicornOptions) {
  const celery = 'poetry -C server run celery --app config --quiet';
  return [
    {
      name: 'api',
      command: `poetry -C server run uvicorn dev.server.asgi:application --port ${environment.API_PORT} ${uvicornOptions}`,
    },
    { name: 'worker', command: `${celery} worker --pool solo --loglevel warning` },
    { name: 'beat', command: `${celery} beat --loglevel warning` },
  ];
}

/** Runs `commands` until one exits or Ctrl-C is pressed, then stops them all. */
export async function runCommands(commands, environment) {
  const env = { ...environment, ...SERVER_VARIABLES };
  const { result } = concurrently(
    commands.map(command => ({ ...command, env })),
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  await result.catch(() => (process.exitCode = 1));
}
