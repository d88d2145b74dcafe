import type { Animal } from "@/domain/reference";

export const TABLET_GRID_SIZES = { rowHeaderWidth: 280, minColumnWidth: 116, headerHeight: 68 };

const TOTAL_AND_PADDING_WIDTH = 64;
const CHARACTER_WIDTH = 9;
const MIN_IDENTIFIER_LENGTH = 5;
/** As wide as "group of 140" in the caption's smaller font. */
const GROUP_CAPTION_LENGTH = 9;
const MAX_PHONE_ROW_HEADER_WIDTH = 176;
const HEADING_CHARACTER_WIDTH = 7.4;
/** What the widest first column leaves of a screen that is 320 wide. */
const MAX_WORD_COLUMN_WIDTH = 110;

/** The first column is only as wide as its identifiers need, to leave room for the criteria. */
export function getPhoneGridSizes(animals: Animal[]): typeof TABLET_GRID_SIZES {
  const lengths = animals.map(({ identifier, isGroup }) =>
    Math.max(identifier.length, isGroup ? GROUP_CAPTION_LENGTH : 0),
  );
  const width =
    TOTAL_AND_PADDING_WIDTH + CHARACTER_WIDTH * Math.max(MIN_IDENTIFIER_LENGTH, ...lengths);
  return {
    rowHeaderWidth: Math.min(width, MAX_PHONE_ROW_HEADER_WIDTH),
    minColumnWidth: 82,
    headerHeight: 64,
  };
}

/** Widens a column whose heading has a word that would otherwise break in the middle. */
export function getColumnWidth(label: string, minWidth: number): number {
  const longestWordLength = Math.max(...label.split(" ").map(({ length }) => length));
  return Math.max(
    minWidth,
    Math.min(longestWordLength * HEADING_CHARACTER_WIDTH, MAX_WORD_COLUMN_WIDTH),
  );
}
