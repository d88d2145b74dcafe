import { type Database, initializeDatabase } from "@/db/database";
import type { CoreServices } from "@/device/core-services";

export interface DatabaseRegistry {
  /** Rejects if the database does not open or migrate. The next call then tries again. */
  getDatabase(facilityId: string): Promise<Database>;
}

/** Holds one connection per facility for the life of the process, shared by all its sessions. */
export function createDatabaseRegistry(
  device: Pick<CoreServices, "openDatabase">,
): DatabaseRegistry {
  const databases = new Map<string, Promise<Database>>();

  return {
    getDatabase(facilityId) {
      let database = databases.get(facilityId);
      if (!database) {
        database = device.openDatabase(`facility-${facilityId}.db`).then(initializeDatabase);
        databases.set(facilityId, database);
        database.catch(() => databases.delete(facilityId));
      }
      return database;
    },
  };
}
