import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs pg_dump, pg_restore or psql on `databaseUrl`, keeping its password out of the process list. */
export function runPostgresTool(toolName, databaseUrl, toolArguments) {
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password);
  url.password = '';
  return promisify(execFile)(toolName, ['--no-password', '--dbname', url.href, ...toolArguments], {
    env: { ...process.env, ...(password && { PGPASSWORD: password }) },
  });
}
