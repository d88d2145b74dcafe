import type { ApiClient } from "@/api/api-client";
import { type ChangePage, fetchChanges } from "@/api/download-requests";

export const PAGE_SIZE = 1000;
const CONCURRENT_PAGE_COUNT = 4;

export interface PageReader {
  /** Resolves with what follows the previous call's result: one page, or several joined into one. */
  readNextPage(): Promise<ChangePage>;
}

function isSuccessor(page: ChangePage, previousPage: ChangePage): boolean {
  const lastSequence = previousPage.changes.at(-1)?.sequence ?? NaN;
  return page.changes[0]?.sequence === lastSequence + 1;
}

/** Sequence numbers have no gaps, so a page is used only if it starts where the previous one ended. */
function joinSuccessors(previousPage: ChangePage, pages: (ChangePage | null)[]): ChangePage | null {
  let joined: ChangePage | null = null;
  for (const page of pages) {
    if (!page || !isSuccessor(page, joined ?? previousPage)) break;
    joined = joined ? { ...page, changes: joined.changes.concat(page.changes) } : page;
  }
  return joined;
}

async function fetchPagesAfter(
  api: ApiClient,
  previousPage: ChangePage,
): Promise<ChangePage | null> {
  const { cursor } = previousPage;
  // A failed request is repeated as a plain one, which reports the error.
  const requests = Array.from({ length: CONCURRENT_PAGE_COUNT }, (_, index) =>
    fetchChanges(api, { cursor, skip: index * PAGE_SIZE, limit: PAGE_SIZE }).catch(() => null),
  );
  return joinSuccessors(previousPage, await Promise.all(requests));
}

/**
 * Reads the feed from `startCursor`. After a full page it requests the next few at once, so that
 * round trips overlap each other and the caller's disk writes. They are joined, because a commit
 * rewrites most pages of the indexes by enclosure whether it adds 1,000 rows or 4,000.
 */
export function createPageReader(api: ApiClient, startCursor: string | null): PageReader {
  let cursor = startCursor ?? undefined;
  let prefetch: Promise<ChangePage | null> | null = null;

  return {
    async readNextPage() {
      const page = (await prefetch) ?? (await fetchChanges(api, { cursor, limit: PAGE_SIZE }));
      cursor = page.cursor;
      prefetch =
        page.hasMore && page.changes.length >= PAGE_SIZE ? fetchPagesAfter(api, page) : null;
      return page;
    },
  };
}
