import pg from 'pg';

/** Runs `operation(client)` on a connection of its own, for commands that start no Nest app. */
export async function withConnection(databaseUrl, operation) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
