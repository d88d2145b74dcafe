import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createTemporaryDatabase } from "../../dev/tooling/databases";
import { type Backend, openBackend } from "../../dev/tooling/open-backend";
import { createServerEnvironment } from "../../dev/tooling/server-environment";
import { API_URL, PREVIEW_URL } from "./addresses";
import { listenOnFreePort, type RunningServer } from "./listen";

export interface TestServer extends RunningServer {
  backend: Backend;
}

/** The real server on a free port, with a database and a media directory that `stop` deletes. */
export async function startTestServer(): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "tidefern-media-"));
  async function deleteData(): Promise<void> {
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  try {
    const addresses = { publicUrl: API_URL, previewUrl: PREVIEW_URL };
    const backend = await openBackend(
      createServerEnvironment({ ...addresses, databaseUrl: database.url, mediaDirectory }),
    );
    await backend.runAdminCommand(["migrate"]);
    const httpServer = await listenOnFreePort(backend.createRequestListener());
    return {
      ...httpServer,
      backend,
      async stop() {
        await httpServer.stop();
        await backend.close();
        await deleteData();
      },
    };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
