import type { ApiClient } from "@/api/api-client";
import type { Database } from "@/db/database";
import type { ServerClock } from "@/sync/server-clock";

/** What every step of a sync pass works with. `api` sends the token of `userId` and no other. */
export interface SyncContext {
  userId: string;
  database: Database;
  api: ApiClient;
  clock: ServerClock;
}
