import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import type { ChangeTopic } from "@/db/database";
import { useReference } from "@/hooks/session/use-reference";
import { SessionContext } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { FormattersContext } from "@/hooks/use-formatters";
import { useZoneFormatters } from "@/hooks/use-zone-formatters";
import type { Session } from "@/sync/open-session";

interface SessionProviderProps {
  /** Must not change while the provider is mounted: give the provider a `key` per session. */
  session: Session;
  children: ReactNode;
}

function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Only database queries have topics. A failed download is routine.
      onError(error, { meta }) {
        if (meta?.topics) reportError(error);
      },
    }),
    defaultOptions: {
      // Queries read SQLite, and go stale only when a transaction marks one of their topics. An
      // unmounted query is dropped, so that a form never starts from a stale result.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Shares one instance, because each has its own timer and its own locale and clock subscriptions. */
function FormattersProvider({ children }: { children: ReactNode }): ReactElement {
  const formatters = useZoneFormatters(useReference().facility.timezone);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const { reportError } = useAppServices();
  const [queryClient] = useState(() => createQueryClient(reportError));

  useEffect(
    () =>
      session.database.subscribe((changedTopics) => {
        // A read in flight is queued behind this commit on the mutex, so it needs no restart.
        void queryClient.invalidateQueries(
          {
            predicate: ({ meta }) =>
              (meta?.topics as ChangeTopic[] | undefined)?.some((topic) =>
                changedTopics.has(topic),
              ) ?? false,
          },
          { cancelRefetch: false },
        );
      }),
    [session, queryClient],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <FormattersProvider>{children}</FormattersProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
