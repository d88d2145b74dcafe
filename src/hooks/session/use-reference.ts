import { useValue } from "@legendapp/state/react";

import { hasPermission, type Permission, type Reference } from "@/domain/reference";
import { useSession } from "@/hooks/session/use-session";

export function useReference(): Reference {
  return useValue(useSession().reference$);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useReference(), permission);
}
