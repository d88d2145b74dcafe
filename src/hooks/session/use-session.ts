import { createContext, use } from "react";

import type { Session } from "@/sync/open-session";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a SessionProvider above the component");
  return session;
}
