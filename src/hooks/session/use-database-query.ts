import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { ChangeTopic, Connection } from "@/db/database";
import { useSession } from "@/hooks/session/use-session";

export interface DatabaseQueryOptions<Result> {
  /** Must hold every value that `query` depends on. */
  key: QueryKey;
  topics: ChangeTopic[];
  /** Must not resolve with undefined. */
  query(connection: Connection): PromiseLike<Result>;
  isEnabled?: boolean;
  /** Keeps the previous key's result on screen while a new key loads. */
  keepsPreviousResult?: boolean;
}

/** Reads the device database, and reads again after each commit that marks one of `topics`. */
export function useDatabaseQuery<Result>({
  key,
  topics,
  query,
  isEnabled = true,
  keepsPreviousResult = false,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useSession();
  return useQuery<Result>({
    queryKey: key,
    queryFn: () => database.read(query),
    meta: { topics },
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}
