export type ColorScheme = "light" | "dark";

const lightColorTokens = {
  page: "#F7F5EC",
  card: "#FFFEFA",
  input: "#EDEADC",
  border: "#E0DCCB",
  text: "#17302E",
  textSecondary: "#4F635F",
  accent: "#0E6B68",
  onAccent: "#FFFFFF",
  accentTint: "#DCEDE8",
  success: "#35682D",
  successTint: "#E5EFDB",
  warning: "#855A0A",
  warningTint: "#F8EBCB",
  danger: "#AE3223",
  dangerTint: "#FAE4DE",
};

export type ColorName = keyof typeof lightColorTokens;
export type ColorTokens = Record<ColorName, string>;

export const colorTokens: Record<ColorScheme, ColorTokens> = {
  light: lightColorTokens,
  dark: {
    page: "#0A1514",
    card: "#142322",
    input: "#1E3230",
    border: "#27403D",
    text: "#EAF1E8",
    textSecondary: "#A2B7B1",
    accent: "#63CBBE",
    onAccent: "#06211F",
    accentTint: "#173B38",
    success: "#9CCB84",
    successTint: "#20331D",
    warning: "#E8B95F",
    warningTint: "#382D14",
    danger: "#F59483",
    dangerTint: "#40201B",
  },
};

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const toneColorNames: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "input" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
};

/** Backgrounds of round icons and avatars, the same in both color schemes. */
export const featureColors = {
  checklist: "#A9C98A",
  water: "#7CC4D2",
  welfare: "#EBA58F",
  sync: "#E6C470",
  note: "#BDB4E3",
};

export type Feature = keyof typeof featureColors;

export const FEATURE_GLYPH_COLOR = "#10211F";
export const ARTWORK_FOREGROUND_COLOR = "#FFFDF2";
