import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { parseArgs } from "node:util";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import { DEMO_ACCOUNTS, DEMO_FACILITY_NAME, DEMO_PASSWORD } from "../demo/accounts";
import { getDevelopmentDatabaseUrl } from "../tooling/databases";
import {
  DATA_DIRECTORY,
  PREVIEW_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from "../tooling/paths";
import { createServerEnvironment } from "../tooling/server-environment";
import { SetupError } from "../tooling/setup-error";
import {
  assertPortsFree,
  type DevelopmentAddresses,
  getDevelopmentAddresses,
} from "./development-addresses";
import { prepareDatabase } from "./prepare-database";

const READINESS_POLL_INTERVAL_MS = 500;

async function prepareRealServer(
  addresses: DevelopmentAddresses,
): Promise<ConcurrentlyCommandInput> {
  const environment = createServerEnvironment({
    databaseUrl: getDevelopmentDatabaseUrl(),
    publicUrl: addresses.apiUrl,
    previewUrl: addresses.previewUrl,
    mediaDirectory: path.join(DATA_DIRECTORY, "media"),
  });
  await prepareDatabase(environment);
  return {
    name: "server",
    command: "npm run --silent dev",
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PORT: addresses.ports.api },
  };
}

function defineFakeServer({ ports }: DevelopmentAddresses): ConcurrentlyCommandInput {
  return { name: "fake", command: "tsx dev/fake-server/main.ts", env: { PORT: ports.api } };
}

function defineBundlers({ apiUrl, host, ports }: DevelopmentAddresses): ConcurrentlyCommandInput[] {
  const polyfillPath = JSON.stringify(path.join(__dirname, "promise-with-resolvers.cjs"));
  const env = {
    EXPO_PUBLIC_API_URL: apiUrl,
    // A development build needs nothing from Expo's servers.
    EXPO_OFFLINE: "1",
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --require ${polyfillPath}`,
  };
  return [
    { name: "metro", command: `expo start --dev-client --port ${ports.metro}`, env },
    {
      name: "preview",
      command: `expo start --port ${ports.preview}`,
      cwd: PREVIEW_DIRECTORY,
      // Otherwise it would advertise itself to development builds, and install a native debugger.
      env: { ...env, EXPO_UNSTABLE_HEADLESS: "1" },
    },
  ];
}

async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(READINESS_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printSummaryWhenReady(
  addresses: DevelopmentAddresses,
  isFake: boolean,
): Promise<void> {
  const { ports, previewUrl, metroUrl, apiUrl } = addresses;
  await waitUntilServing(`http://127.0.0.1:${ports.api}/health`);
  await waitUntilServing(`http://127.0.0.1:${ports.metro}/status`);
  await waitUntilServing(`http://127.0.0.1:${ports.preview}/status`);
  const accounts = Object.entries(DEMO_ACCOUNTS);
  console.log(`
Tidefern is running. Ctrl-C stops everything.

  Browser preview    ${previewUrl}
  Development build  ${metroUrl}
  API                ${apiUrl}${isFake ? ` (fake; its switches are at ${apiUrl}/switches)` : ""}

  Facility           ${DEMO_FACILITY_NAME}
  Password           ${DEMO_PASSWORD}
  Usernames
${accounts.map(([username, { purpose }]) => `    ${username.padEnd(17)}${purpose}`).join("\n")}
`);
}

async function startDevelopment(): Promise<void> {
  const { fake: isFake = false } = parseArgs({ options: { fake: { type: "boolean" } } }).values;
  const addresses = getDevelopmentAddresses();
  await assertPortsFree(Object.values(addresses.ports));
  const server = isFake ? defineFakeServer(addresses) : await prepareRealServer(addresses);

  const { result } = concurrently([server, ...defineBundlers(addresses)], {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ["failure", "success"],
    prefix: "name",
    prefixColors: "auto",
  });
  void printSummaryWhenReady(addresses, isFake);
  // The process that failed has already printed why.
  await result.catch(() => (process.exitCode = 1));
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exitCode = 1;
});
