/** The `localStorage` key that holds the preview's font scale, such as 2 for 200% text. */
export const FONT_SCALE_STORAGE_KEY = "preview.fontScale";
