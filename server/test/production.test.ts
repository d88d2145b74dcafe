import { execSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { generate } from "selfsigned";
import supertest from "supertest";
import { afterAll, beforeAll, expect, test } from "vitest";

import { APP_REDIRECT_URI } from "../src/oauth/redirect-uris.js";
import { CLIENT_ID } from "../src/oauth/schemas.js";
import { generateToken } from "../src/oauth/tokens.js";
import { EXAMPLE_DIRECTORY } from "./admin.js";
import { parseExport } from "./exports.js";
import { PACKAGE_DIRECTORY, runCompiledAdmin, startCompiledServer } from "./server-process.js";
import { createTemporaryDatabase } from "./temporary-database.js";

const BUILD_TIMEOUT_MS = 300_000;
const FACILITY = "Example Aquarium";
const PASSWORD = "correct horse battery";

const directory = await mkdtemp(path.join(tmpdir(), "tidefern-production-"));
const emptyDatabase = await createTemporaryDatabase();
const certificate = await generate([{ name: "commonName", value: "localhost" }], {
  algorithm: "sha256",
  extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
});
const environment = {
  DATABASE_URL: emptyDatabase.url,
  PUBLIC_URL: "https://care.example.test",
  TLS_CERTIFICATE_FILE: path.join(directory, "certificate.pem"),
  TLS_KEY_FILE: path.join(directory, "key.pem"),
  MEDIA_DIRECTORY: path.join(directory, "media"),
  URL_SIGNING_SECRET: generateToken(),
};
const runAdmin = (...commandArguments: string[]) =>
  runCompiledAdmin(environment, ...commandArguments);

let server: Awaited<ReturnType<typeof startCompiledServer>> | undefined;
let api: supertest.Agent;

beforeAll(async () => {
  execSync("npm run build", { cwd: PACKAGE_DIRECTORY });
  await writeFile(environment.TLS_CERTIFICATE_FILE, certificate.cert);
  await writeFile(environment.TLS_KEY_FILE, certificate.private);
  await runAdmin("migrate");
  await runAdmin("create-facility", FACILITY, "--timezone", "America/Los_Angeles");
  await runAdmin("import", EXAMPLE_DIRECTORY, "--facility", FACILITY);
  server = await startCompiledServer(environment);
  api = supertest.agent(`https://127.0.0.1:${server.port}`).ca(certificate.cert);
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await server?.stop();
  await Promise.all([emptyDatabase.drop(), rm(directory, { recursive: true })]);
});

function toPath(url: string) {
  return url.slice(url.indexOf(environment.PUBLIC_URL) + environment.PUBLIC_URL.length).trim();
}

async function setPasswordThroughLink(username: string) {
  const linkPath = toPath(await runAdmin("password-link", username, "--facility", FACILITY));
  await api
    .post(linkPath)
    .type("form")
    .send({ password: PASSWORD, confirmation: PASSWORD })
    .expect(200);
  return linkPath;
}

async function signIn(username: string) {
  const { body: facility } = await api
    .get("/facilities/resolve")
    .query({ name: FACILITY })
    .expect(200);
  const verifier = generateToken();
  const client = { client_id: CLIENT_ID, redirect_uri: APP_REDIRECT_URI };
  const redirect = await api
    .post(toPath(facility.signInUrl))
    .query({
      ...client,
      response_type: "code",
      state: "state",
      code_challenge: createHash("sha256").update(verifier).digest("base64url"),
      code_challenge_method: "S256",
    })
    .type("form")
    .send({ username, password: PASSWORD })
    .expect(303);
  const code = new URL(String(redirect.get("Location"))).searchParams.get("code");
  const { body: tokens } = await api
    .post("/oauth/token")
    .type("form")
    .send({ ...client, grant_type: "authorization_code", code, code_verifier: verifier })
    .expect(200);
  return String(tokens.access_token);
}

test("an imported user sets a password, signs in, posts a reading and exports it", async () => {
  await setPasswordThroughLink("curator");
  const headers = { Authorization: `Bearer ${await signIn("curator")}` };
  const { body: reference } = await api.get("/reference").set(headers).expect(200);
  const sampledAt = "2026-03-01T17:30:00Z";
  const reading = {
    kind: "reading",
    id: randomUUID(),
    userId: reference.user.id,
    recordedAt: sampledAt,
    enclosureId: reference.enclosures[0].id,
    parameterId: reference.parameters[0].id,
    value: 25.4,
    qualifier: null,
    rangeMin: 24.5,
    rangeMax: 26.5,
    outOfRange: false,
    note: null,
    sampledAt,
    rootEntryId: null,
    correctionReason: null,
    isVoid: false,
  };
  await api.post("/water-readings").set(headers).send(reading).expect(201);

  const { text } = await api.get("/exports/readings?from=2026-03-01&to=2026-03-01").set(headers);

  expect(parseExport(text)).toMatchObject([
    {
      "Sampled at": "2026-03-01 09:30:00-08:00",
      Enclosure: "Coral Reef",
      Parameter: "Temperature",
      Value: "25.4",
      Unit: "°C",
      Author: "Curator",
    },
  ]);
});

test("logs no password, link token or access token", async () => {
  const linkToken = String((await setPasswordThroughLink("keeper")).split("=")[1]);
  const accessToken = await signIn("keeper");
  await api.get("/changes").auth(accessToken, { type: "bearer" }).expect(200);

  await expect.poll(() => server?.logLines.join("\n")).toContain("/changes");

  const log = String(server?.logLines.join("\n"));
  expect([PASSWORD, linkToken, accessToken].filter((secret) => log.includes(secret))).toEqual([]);
});

test("is ready and sends HSTS", async () => {
  const response = await api.get("/ready").expect(200);

  expect(response.get("Strict-Transport-Security")).toContain("max-age=31536000");
});

test("serves the pages' stylesheet", async () => {
  expect((await api.get("/assets/page.css")).type).toBe("text/css");
});

test("a second instance exits with code 0 on SIGTERM", async () => {
  const secondInstance = await startCompiledServer(environment);

  expect(await secondInstance.stop()).toBe(0);
});
