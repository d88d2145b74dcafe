import { createContext, use } from "react";

import type { Formatters } from "@/utils/formatters";

export const FormattersContext = createContext<Formatters | null>(null);

/** Formats times in the facility's zone, and times and numbers in the user's language. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error("useFormatters requires a SessionProvider above the component");
  return formatters;
}
