import { fetchHistory } from "@/api/download-requests";
import { listDownloadedEnclosureIds, storeHistory } from "@/db/repositories/feed";
import type { Reference } from "@/domain/reference";
import type { SyncContext } from "@/sync/sync-context";

/** Small enough that a push which waits for one request is not noticeably delayed. */
const ENCLOSURES_PER_REQUEST = 10;

/** The enclosures whose history the device lacks, the user's own first. */
export async function listMissingHistory(
  { database }: SyncContext,
  reference: Reference,
): Promise<string[]> {
  const downloadedIds = new Set(await database.read(listDownloadedEnclosureIds));
  const enclosures = new Set([...reference.assignedEnclosures, ...reference.enclosures]);
  return [...enclosures].map(({ id }) => id).filter((id) => !downloadedIds.has(id));
}

/** Downloads the first few of `missingIds`, and resolves with the rest. */
export async function downloadHistoryChunk(
  { database, api }: SyncContext,
  missingIds: string[],
): Promise<string[]> {
  const enclosureIds = missingIds.slice(0, ENCLOSURES_PER_REQUEST);
  const changes = await fetchHistory(api, enclosureIds);
  await database.write((transaction) => storeHistory(transaction, enclosureIds, changes));
  return missingIds.slice(ENCLOSURES_PER_REQUEST);
}
