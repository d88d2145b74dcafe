import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

import { SetupError } from "./setup-error";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/tidefern_dev";
const CONNECTION_TIMEOUT_MS = 5000;

// SQLSTATE codes.
const INVALID_AUTHORIZATION_CLASS = "28";
const INSUFFICIENT_PRIVILEGE = "42501";

export function getDevelopmentDatabaseUrl(): string {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/[^/]+\/[^/?]/.test(url) || !URL.canParse(url)) {
    throw new SetupError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}.`);
  }
  return url;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

function describeConnectionError(databaseUrl: string, error: Error & { code?: string }): string {
  const { host, username } = new URL(databaseUrl);
  // pg reports a missing password without a code.
  const isLoginRefused =
    error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith("SASL");
  return isLoginRefused
    ? `PostgreSQL at ${host} refused the login of "${username}". Set DATABASE_URL to postgres://USER:PASSWORD@${host}/tidefern_dev.`
    : `Cannot connect to PostgreSQL at ${host} (${error.code ?? error.message}). Start it, or set DATABASE_URL to a running server.`;
}

/** Runs a statement in the maintenance database of the server that `databaseUrl` names. */
async function queryServer(databaseUrl: string, statement: string, values: string[] = []) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: Error) => {
      throw new SetupError(describeConnectionError(databaseUrl, error));
    });
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { pathname, username } = new URL(databaseUrl);
  const name = decodeURIComponent(pathname.slice(1));
  const existing = await queryServer(databaseUrl, "SELECT FROM pg_database WHERE datname = $1", [
    name,
  ]);
  if (existing.rowCount === 1) return;
  try {
    await queryServer(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  } catch (error) {
    if ((error as { code?: string }).code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(
      `"${username}" may not create the database "${name}". Run ALTER ROLE ${username} CREATEDB as a superuser.`,
    );
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database beside the development database, which it does not touch. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `tidefern_e2e_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  await queryServer(url, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  return {
    url,
    async drop() {
      await queryServer(url, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** A copy with the default durability settings. Nothing may be connected to the source. */
export async function copyDatabase(sourceUrl: string): Promise<TemporaryDatabase> {
  const sourceName = new URL(sourceUrl).pathname.slice(1);
  const name = `${sourceName}_${randomBytes(6).toString("hex")}`;
  await queryServer(sourceUrl, `CREATE DATABASE ${name} TEMPLATE ${sourceName} STRATEGY FILE_COPY`);
  return {
    url: replaceDatabaseName(sourceUrl, name),
    async drop() {
      await queryServer(sourceUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
