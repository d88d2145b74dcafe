import type { Dependencies } from "./dependencies.js";
import { deleteAbandonedUploads } from "./media/delete-abandoned-uploads.js";
import { deleteExpiredTokens } from "./oauth/tokens.js";
import { deleteExpiredPasswordLinks } from "./password-links/password-links.js";

const CLEAN_UP_INTERVAL_MS = 60 * 60_000;

/** Every step is idempotent, so several instances may run it at once. */
async function deleteExpiredData({ config, database }: Dependencies): Promise<void> {
  await deleteExpiredTokens(database);
  await deleteExpiredPasswordLinks(database);
  await deleteAbandonedUploads(database, config.mediaDirectory);
}

/** Runs now and every hour. The returned function cancels it and waits for a run in progress. */
export function scheduleCleanUp(dependencies: Dependencies): () => Promise<void> {
  const runCleanUp = (): Promise<void> =>
    deleteExpiredData(dependencies).catch((error: unknown) =>
      dependencies.logger.error({ err: error }, "Clean-up failed"),
    );
  let lastRun = runCleanUp();
  const interval = setInterval(() => {
    lastRun = lastRun.then(runCleanUp);
  }, CLEAN_UP_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    return lastRun;
  };
}
