import type { AccountProfile } from "@/auth/account-registry";
import type { Session } from "@/sync/open-session";

/** Why the server refused a login. Each reason has its own message on Sign-in. */
export type LoginRejection = "loginExpired" | "accountDeactivated" | "noFieldAccess";

export type AuthState =
  | { status: "starting" }
  | { status: "signedOut"; rejection: LoginRejection | null }
  /** The sign-in page accepted the user, who has no usable PIN on this device yet. */
  | { status: "choosingPin"; profile: AccountProfile }
  | { status: "signedIn"; session: Session }
  /** The active user's database did not open. It is left as it is; `start()` tries again. */
  | { status: "databaseFailure" };
