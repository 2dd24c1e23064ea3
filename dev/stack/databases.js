import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/stowhood_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDevDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The URL of the database `databaseName` on the development server. */
export function buildDatabaseUrl(databaseName) {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function listDatabaseNames() {
  const { rows } = await queryServer('SELECT datname FROM pg_database');
  return rows.map(({ datname }) => datname);
}

export async function cloneDatabase(templateName, databaseName) {
  const [template, database] = [templateName, databaseName].map(pg.escapeIdentifier);
  await queryServer(`CREATE DATABASE ${database} TEMPLATE ${template}`);
}

export async function dropDatabase(databaseName) {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

/** New connections stop waiting for the disk. Only a crash of PostgreSQL can then lose a commit. */
export async function disableSynchronousCommit(databaseName) {
  await queryServer(
    `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} SET synchronous_commit = off`,
  );
}

async function queryServer(sql) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}
