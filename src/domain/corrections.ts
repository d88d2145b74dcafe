import { getChainId, type CorrectableEntry, type StoredEntry } from "@/domain/entries";

/** An original entry and its corrections. */
export interface CorrectionChain<Payload extends CorrectableEntry> {
  /** The id of the original. */
  id: string;
  /** Newest first. */
  versions: StoredEntry<Payload>[];
  /** The version in force, which may be a void. It is a rejected one only if all of them are. */
  head: StoredEntry<Payload>;
}

export interface CorrectionDetails {
  id: string;
  userId: string;
  recordedAt: string;
  correctionReason: string;
  isVoid: boolean;
}

/** A correction is a full copy of the entry, and always names the original as its root. */
export function createCorrection<Payload extends CorrectableEntry>(
  correctedEntry: Payload,
  details: CorrectionDetails,
): Payload {
  return { ...correctedEntry, ...details, rootEntryId: getChainId(correctedEntry) };
}

/** The original is oldest, then the synced corrections in the server's order, then the unsynced. */
function compareNewestFirst(
  first: StoredEntry<CorrectableEntry>,
  second: StoredEntry<CorrectableEntry>,
): number {
  const getRank = ({ entry, sequence }: StoredEntry<CorrectableEntry>) =>
    entry.rootEntryId === null ? 0 : (sequence ?? Number.MAX_SAFE_INTEGER);
  return (
    getRank(second) - getRank(first) ||
    Date.parse(second.entry.recordedAt) - Date.parse(first.entry.recordedAt)
  );
}

/** Returns the chains with the latest `head.occurredAt` first. */
export function groupIntoChains<Payload extends CorrectableEntry>(
  storedEntries: StoredEntry<Payload>[],
): CorrectionChain<Payload>[] {
  const chains = new Map<string, CorrectionChain<Payload>>();
  for (const version of [...storedEntries].sort(compareNewestFirst)) {
    const id = getChainId(version.entry);
    const chain = chains.get(id) ?? { id, versions: [], head: version };
    chain.versions.push(version);
    if (version.isCurrent || (chain.head.isRejected && !version.isRejected)) chain.head = version;
    chains.set(id, chain);
  }
  return [...chains.values()].sort(
    (first, second) => second.head.occurredAt - first.head.occurredAt,
  );
}
