import { eq } from "drizzle-orm";

import type { Connection, Transaction } from "@/db/database";
import { deviceUsers, facilityReference } from "@/db/schema";
import type { ReferenceData } from "@/domain/reference";

export interface CachedReference {
  data: ReferenceData;
  /** When the server last confirmed that `data` was current. */
  fetchedAt: number;
}

const SINGLETON_ID = 1;

export async function findReference(
  connection: Connection,
  userId: string,
): Promise<CachedReference | null> {
  const [shared] = await connection.select().from(facilityReference);
  const [own] = await connection.select().from(deviceUsers).where(eq(deviceUsers.userId, userId));
  if (!shared || !own) return null;
  return {
    data: { ...shared.data, user: own.user, revision: own.revision },
    fetchedAt: own.fetchedAt,
  };
}

export async function saveReference(
  transaction: Transaction,
  { data: { user, revision, ...data }, fetchedAt }: CachedReference,
): Promise<void> {
  await transaction.delete(facilityReference);
  await transaction.insert(facilityReference).values({ id: SINGLETON_ID, data });
  await transaction
    .insert(deviceUsers)
    .values({ userId: user.id, user, revision, fetchedAt })
    .onConflictDoUpdate({ target: deviceUsers.userId, set: { user, revision, fetchedAt } });
}

export async function listDeviceUserIds(connection: Connection): Promise<string[]> {
  const rows = await connection.select({ userId: deviceUsers.userId }).from(deviceUsers);
  return rows.map(({ userId }) => userId);
}

export async function deleteDeviceUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(deviceUsers).where(eq(deviceUsers.userId, userId));
}

export async function confirmReference(
  transaction: Transaction,
  userId: string,
  fetchedAt: number,
): Promise<void> {
  await transaction.update(deviceUsers).set({ fetchedAt }).where(eq(deviceUsers.userId, userId));
}
