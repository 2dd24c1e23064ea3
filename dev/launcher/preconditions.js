import { UsageError } from '@stowhood/backend/cli/run-command';
import { validateNumber } from '@stowhood/domain/field-rules';
import { listDatabaseNames } from '../stack/databases.js';
import { startHttpServer } from '../stack/servers.js';

const PORT_RULE = { min: 1, max: 65_535, isInteger: true };

export async function assertDatabaseIsReachable(databaseUrl) {
  if (!URL.canParse(databaseUrl)) {
    throw new UsageError('DATABASE_URL must look like postgres://user:password@host:5432/name.');
  }
  try {
    await listDatabaseNames();
  } catch (error) {
    const { host } = new URL(databaseUrl);
    // Only an error that PostgreSQL itself sent has a severity.
    throw new UsageError(
      error.severity
        ? `PostgreSQL at ${host} refused the connection (${error.message}): set DATABASE_URL in .env.`
        : `PostgreSQL did not answer at ${host}: start it, or set DATABASE_URL in .env.`,
    );
  }
}

/** `ports` maps the name of each setting to its port. */
export async function assertPortsAreFree(host, ports) {
  const servers = [];
  for (const [name, port] of Object.entries(ports)) {
    const message = validateNumber(port, { ...PORT_RULE, label: name });
    if (message) throw new UsageError(message);

    try {
      servers.push(await startHttpServer(undefined, { host, port }));
    } catch ({ code }) {
      throw new UsageError(
        code === 'EADDRINUSE'
          ? `Port ${port} is in use: stop the program that holds it, or set ${name} in .env.`
          : `Cannot listen on ${host}:${port} (${code}): check ${name} and DEV_HOST in .env.`,
      );
    }
  }
  await Promise.all(servers.map((server) => server.stop()));
}
