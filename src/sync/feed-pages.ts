import type { ApiClient } from "@/api/api-client";
import { type ChangePage, fetchChanges } from "@/api/download-requests";

const PAGE_SIZE = 1000;
const MAX_CONCURRENT_PAGE_COUNT = 4;

export interface PageReader {
  /** Resolves with the page after the one that the previous call resolved with. */
  readNextPage(): Promise<ChangePage>;
}

function isSuccessor(page: ChangePage, previousPage: ChangePage): boolean {
  const lastSequence = previousPage.changes.at(-1)?.sequence ?? NaN;
  return page.changes[0]?.sequence === lastSequence + 1;
}

/**
 * Reads the feed from `startCursor`. While full pages follow each other, it requests several ahead
 * with `skip`, so that round trips overlap each other and the caller's disk writes. Sequence numbers
 * have no gaps, so a prefetched page is used only if it starts where the previous one ended.
 */
export function createPageReader(api: ApiClient, startCursor: string | null): PageReader {
  let previousPage: ChangePage | null = null;
  let prefetchedPages: Promise<ChangePage | null>[] = [];

  function prefetchAfter({ cursor, changes, hasMore }: ChangePage): void {
    if (!hasMore || changes.length < PAGE_SIZE) {
      prefetchedPages = [];
      return;
    }
    while (prefetchedPages.length < MAX_CONCURRENT_PAGE_COUNT) {
      const skip = prefetchedPages.length * PAGE_SIZE;
      // A failed prefetch is repeated as a plain request, which reports the error.
      prefetchedPages.push(fetchChanges(api, { cursor, skip, limit: PAGE_SIZE }).catch(() => null));
    }
  }

  return {
    async readNextPage() {
      let page = await prefetchedPages.shift();
      if (!page || !previousPage || !isSuccessor(page, previousPage)) {
        prefetchedPages = [];
        const cursor = previousPage?.cursor ?? startCursor ?? undefined;
        page = await fetchChanges(api, { cursor, limit: PAGE_SIZE });
      }
      previousPage = page;
      prefetchAfter(page);
      return page;
    },
  };
}
