/** The characters that a phone's decimal pad lacks. */
export type NumberPadKey = "-" | "<" | ">";

/** Toggles the sign or the qualifier of `text`, wherever the cursor is. */
export function applyNumberPadKey(text: string, key: NumberPadKey): string {
  const [, qualifier = "", sign = "", digits = ""] =
    /^\s*([<>]?)\s*([-−]?)([^]*)$/.exec(text) ?? [];
  if (key === "-") return `${qualifier}${sign ? "" : "-"}${digits}`;
  return `${qualifier === key ? "" : key}${sign}${digits}`;
}
