import { CodeGenerator } from "expo/config-plugins";

interface Insertion {
  /** Names the generated block, which a later prebuild replaces. */
  tag: string;
  anchor: RegExp;
  code: string;
}

/** Inserts `code` above the line that matches `anchor`. It throws if the template has no such line. */
export function insertCode(source: string, { tag, anchor, code }: Insertion): string {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: code,
    tag,
    anchor,
    offset: 0,
    comment: "//",
  }).contents;
}
