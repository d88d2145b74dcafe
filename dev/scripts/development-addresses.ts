import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

import { SetupError } from "../tooling/setup-error";

/** A development build looks for Metro on this port. */
const DEFAULT_FIRST_PORT = 8081;
const MAX_FIRST_PORT = 65_533;
const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|tun|utun|vbox|veth|vEthernet|virbr|vmnet)/;

export interface DevelopmentAddresses {
  /** This machine's address as a phone on the same network sees it. */
  host: string;
  metroUrl: string;
  previewUrl: string;
  apiUrl: string;
  ports: { metro: number; preview: number; api: number };
}

function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

export function getDevelopmentAddresses(): DevelopmentAddresses {
  const portSetting = process.env.TIDEFERN_PORT;
  const firstPort = Number(portSetting || DEFAULT_FIRST_PORT);
  if (!Number.isInteger(firstPort) || firstPort < 1 || firstPort > MAX_FIRST_PORT) {
    throw new SetupError(`TIDEFERN_PORT (${portSetting}) must be from 1 to ${MAX_FIRST_PORT}.`);
  }
  const host = process.env.TIDEFERN_HOST || (findLanAddress() ?? "localhost");
  const ports = { metro: firstPort, preview: firstPort + 1, api: firstPort + 2 };
  return {
    host,
    metroUrl: `http://${host}:${ports.metro}`,
    // A browser offers the camera and its file system to localhost, but not to a LAN address.
    previewUrl: `http://localhost:${ports.preview}`,
    apiUrl: `http://${host}:${ports.api}`,
    ports,
  };
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port);
    await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Port ${port} is not available (${error.code}). Stop the other "npm run dev", or set TIDEFERN_PORT to the first of three free ports.`,
      );
    });
    await once(server.close(), "close");
  }
}
