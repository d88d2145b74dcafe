import escapeHtml from "escape-html";
import createQrCode from "qrcode-generator";

import { colorTokens } from "@/constants/color-tokens";
import { createTagUrl } from "@/domain/enclosure-tag";
import type { Enclosure, Facility } from "@/domain/reference";

/** In points, 72 to the inch. */
export const PAGE_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type PaperName = keyof typeof PAGE_DIMENSIONS;

export const TAGS_PER_PAGE = 6;

/** The QR standard requires a blank margin of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;
const AUTOMATIC_VERSION = 0;
const LONG_NAME_LENGTH = 22;

export interface TagSheetOptions {
  facility: Pick<Facility, "id" | "name">;
  enclosures: Pick<Enclosure, "id" | "name" | "type">[];
  paperName: PaperName;
  /** Text translated into `language`. */
  labels: { language: string; instruction: string; holding: string };
}

function createQrSvg(text: string): string {
  // Level Q still decodes with a quarter of the code lost to salt or scratches.
  const qrCode = createQrCode(AUTOMATIC_VERSION, "Q");
  qrCode.addData(text);
  qrCode.make();
  return qrCode.createSvgTag({ cellSize: 1, margin: QUIET_ZONE_MODULE_COUNT, scalable: true });
}

/** Sizes are relative to the page's width, because iOS and Android scale a printed page differently. */
function createStyles(paperName: PaperName): string {
  const { text, textSecondary, accent } = colorTokens.light;
  return `
    @page { size: ${paperName}; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body { color: ${text}; font-family: system-ui, sans-serif; text-align: center; }
    section { display: flex; flex-wrap: wrap; gap: 3vw; padding: 5vw 6vw 0; break-inside: avoid; }
    section + section { break-before: page; }
    article { display: flex; flex-direction: column; align-items: center; justify-content: center; width: 42vw; height: 37vw;
      padding: 1.5vw; border: 0.3vw solid ${accent}; border-radius: 2.5vw; overflow: hidden; }
    h1 { font: bold 3.2vw/1.15 Rockwell, Georgia, serif; overflow-wrap: anywhere; }
    h1.long { font-size: 2vw; }
    svg { flex: none; width: 23vw; height: 23vw; shape-rendering: crispEdges; }
    p { color: ${textSecondary}; font-size: 1.5vw; }`;
}

export function createTagSheetHtml({
  facility,
  enclosures,
  paperName,
  labels,
}: TagSheetOptions): string {
  const tags = enclosures.map(({ id, name, type }) => {
    const caption = type === "holding" ? `${labels.holding} · ${facility.name}` : facility.name;
    return `<article>
      <h1 class="${name.length > LONG_NAME_LENGTH ? "long" : ""}">${escapeHtml(name)}</h1>
      <p>${escapeHtml(caption)}</p>
      ${createQrSvg(createTagUrl({ facilityId: facility.id, enclosureId: id }))}
      <p>${escapeHtml(labels.instruction)}</p>
    </article>`;
  });
  const pages = Array.from({ length: Math.ceil(tags.length / TAGS_PER_PAGE) }, (_, pageIndex) => {
    const pageTags = tags.slice(pageIndex * TAGS_PER_PAGE, (pageIndex + 1) * TAGS_PER_PAGE);
    return `<section>${pageTags.join("")}</section>`;
  });
  return `<!doctype html><html lang="${labels.language}"><head><meta charset="utf-8">
    <title>${escapeHtml(facility.name)}</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${createStyles(paperName)}</style></head><body>${pages.join("")}</body></html>`;
}
