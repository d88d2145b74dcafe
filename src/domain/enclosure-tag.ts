import { URL_SCHEME } from "@/constants/links";
import type { Reference } from "@/domain/reference";

export interface EnclosureTag {
  facilityId: string;
  enclosureId: string;
}

export type TagProblem = "foreignCode" | "otherFacility" | "unknownEnclosure" | "archivedEnclosure";

export type TagResolution = { problem: null; enclosureId: string } | { problem: TagProblem };

// Printed tags outlive releases, so this format must keep working.
const TAG_URL_PREFIX = `${URL_SCHEME}://tag/`;
const TAG_PATH_PATTERN = /^([\w-]+)\/([\w-]+)$/;

export function createTagUrl({ facilityId, enclosureId }: EnclosureTag): string {
  return `${TAG_URL_PREFIX}${facilityId}/${enclosureId}`;
}

/** Returns null for any text that is not a tag's link. */
export function parseTagUrl(text: string): EnclosureTag | null {
  if (!text.startsWith(TAG_URL_PREFIX)) return null;
  const [, facilityId, enclosureId] =
    TAG_PATH_PATTERN.exec(text.slice(TAG_URL_PREFIX.length)) ?? [];
  return facilityId && enclosureId ? { facilityId, enclosureId } : null;
}

export function resolveTag(
  tag: EnclosureTag | null,
  { facility, enclosuresById }: Reference,
): TagResolution {
  if (!tag) return { problem: "foreignCode" };
  if (tag.facilityId !== facility.id) return { problem: "otherFacility" };
  const enclosure = enclosuresById.get(tag.enclosureId);
  if (!enclosure) return { problem: "unknownEnclosure" };
  return enclosure.isArchived
    ? { problem: "archivedEnclosure" }
    : { problem: null, enclosureId: enclosure.id };
}
