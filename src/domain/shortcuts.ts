import type { Feature } from "@/constants/color-tokens";
import { createAppUrl } from "@/constants/links";
import type { Permission } from "@/domain/reference";

export interface Shortcut {
  feature: Extract<Feature, "water" | "checklist" | "welfare">;
  url: string;
  permission: Permission;
}

export const SHORTCUTS: Shortcut[] = [
  { feature: "water", url: createAppUrl("water"), permission: "water.write" },
  { feature: "checklist", url: createAppUrl("checklists"), permission: "checklist.write" },
  { feature: "welfare", url: createAppUrl("welfare"), permission: "welfare.write" },
];
