import type { Schemas } from "../api-types";
import type { FacilityDefinitions } from "../demo/facility-definitions";

export type FakeUser = Schemas["CurrentUser"] & { password: string; isActive: boolean };

export interface FakeFacility extends FacilityDefinitions {
  users: FakeUser[];
}

export interface FakeSwitches {
  /** Delays every response by `SLOW_RESPONSE_DELAY_MS`. */
  slow: boolean;
  /** Fails every request as a network error. */
  offline: boolean;
  /** Answers every new entry with 403. */
  forbidden: boolean;
  /** Answers every new checklist entry with 409, by committing a colleague's answer first. */
  conflict: boolean;
}

/** The fake server's entire state. A test may read and modify any of it. */
export interface FakeState extends FakeFacility {
  /** In commit order: the change at index `i` has sequence number `i + 1`. */
  changes: Schemas["Change"][];
  switches: FakeSwitches;
  /** By token. Clear it to expire every access token. */
  accessTokens: Map<string, FakeLogin>;
  refreshTokens: Map<string, FakeLogin & { predecessor: string | null }>;
  now(): number;
}

export interface FakeLogin {
  loginId: string;
  userId: string;
}

export interface AuthenticatedEnvironment {
  Variables: { user: FakeUser };
}

export function createReceipt(state: FakeState): { sequence: number; receivedAt: string } {
  return { sequence: state.changes.length + 1, receivedAt: new Date(state.now()).toISOString() };
}

export function getAccessRefusal(user: FakeUser): "account_deactivated" | "no_field_access" | null {
  if (!user.isActive) return "account_deactivated";
  return user.permissions.includes("field.access") ? null : "no_field_access";
}
