import type { User } from "../models/user.js";

export interface AccessDenial {
  code: "account_deactivated" | "no_field_access";
  description: string;
}

/** Returns why `user` cannot use the app, or null. The code is an OAuth error and a problem code. */
export function getAccessDenial(user: Pick<User, "isActive" | "permissions">): AccessDenial | null {
  if (!user.isActive) {
    return { code: "account_deactivated", description: "The user's account is deactivated." };
  }
  if (!user.permissions.includes("field.access")) {
    return { code: "no_field_access", description: "The user lacks the permission field.access." };
  }
  return null;
}
