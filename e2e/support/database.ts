import { execFileSync } from 'node:child_process';
import { testEnvironment } from '../../dev/scripts/environment';

/** Runs plain SQL as the operator would. `:'name'` quotes a variable. Returns the rows as text. */
export const runSql = (sql: string, variables: Record<string, string | number> = {}): string =>
  execFileSync(
    'psql',
    [
      ...['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', '--set=ON_ERROR_STOP=1'],
      ...Object.entries(variables).map(([name, value]) => `--set=${name}=${value}`),
      `--dbname=${testEnvironment.DATABASE_URL}`,
    ],
    { input: sql, encoding: 'utf8' },
  ).trim();
