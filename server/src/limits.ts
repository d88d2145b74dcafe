// Limits on the size and count of what a client sends. docs/api.md lists the same values.

export const MAX_ENTRY_BODY_BYTES = 10 * 1024 * 1024;
export const MAX_SMALL_BODY_BYTES = 16 * 1024;
export const MAX_BATCH_ENTRY_COUNT = 1000;

export const MAX_NOTE_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_SIGNIFICANT_DIGITS = 7;
export const MAX_ASSESSMENT_ANIMAL_COUNT = 500;
export const MAX_ASSESSMENT_SCORE_COUNT = 25_000;

export const DEFAULT_PAGE_CHANGE_COUNT = 1000;
export const MAX_PAGE_CHANGE_COUNT = 10_000;
export const MAX_SKIPPED_CHANGE_COUNT = 100_000;
export const MAX_PAGE_BYTES = 5 * 1024 * 1024;
export const MAX_HISTORY_ENCLOSURE_COUNT = 50;

export const MAX_EXPORT_DAY_COUNT = 3660;
export const MAX_EXPORT_ENCLOSURE_COUNT = 100;

const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  photo: { maxBytes: 20 * MEGABYTE, maxSeconds: 0 },
  video: { maxBytes: 100 * MEGABYTE, maxSeconds: 60 },
  audio: { maxBytes: 20 * MEGABYTE, maxSeconds: 300 },
};
