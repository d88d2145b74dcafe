import { randomBytes } from "node:crypto";

import pg from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@127.0.0.1:5432/postgres";

function getDatabaseUrl(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function executeOnServer(statement: string) {
  const client = new pg.Client(getDatabaseUrl("postgres"));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase({ encoding }: { encoding?: string } = {}) {
  const name = `tidefern_test_${randomBytes(6).toString("hex")}`;
  const options = encoding ? `TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'` : "";
  await executeOnServer(`CREATE DATABASE ${name} ${options}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => executeOnServer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
