/** Draws the icons and the splash image into `assets/`. */
import { readFileSync } from "node:fs";
import path from "node:path";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { chromium } from "@playwright/test";

import {
  ARTWORK_FOREGROUND_COLOR,
  colorTokens,
  FEATURE_GLYPH_COLOR,
  featureColors,
} from "@/constants/color-tokens";
import { featureIcons } from "@/constants/icons";
import { SHORTCUTS } from "@/domain/shortcuts";

import { findChromium } from "../../e2e/support/find-chromium";
import { ROOT_DIRECTORY } from "../tooling/paths";
import { drawFrond, drawSea, traceWave } from "./emblem";

const SIZE = 1024;
const ICON_FONT_FILE =
  require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf");

const PALETTES = {
  light: {
    sky: ["#17908C", "#0B4F5A"],
    frond: ARTWORK_FOREGROUND_COLOR,
    farSea: "#2BA3A6",
    nearSea: featureColors.water,
  },
  dark: {
    sky: [colorTokens.dark.accentTint, colorTokens.dark.page],
    frond: featureColors.checklist,
    farSea: colorTokens.light.accent,
    nearSea: "#2BA3A6",
  },
  tinted: { sky: ["#000", "#000"], frond: "#FFF", farSea: "#555", nearSea: "#999" },
};

type Palette = (typeof PALETTES)["light"];

function drawSky({ sky }: Palette): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="${SIZE}" height="${SIZE}" fill="url(#sky)"/>`;
}

function drawScene({ frond, farSea, nearSea }: Palette): string {
  return drawSea(790, -20, farSea) + drawFrond(frond) + drawSea(850, 250, nearSea);
}

function scaleFromCenter(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

/** A launcher shows the middle two thirds of an adaptive icon, possibly as a circle. */
function fitAdaptiveIcon(content: string): string {
  return scaleFromCenter(content, 0.6);
}

function drawMonochrome(): string {
  const wave = traceWave(850, 250);
  return `<mask id="above"><rect width="${SIZE}" height="${SIZE}" fill="#FFF"/>
      <path d="${wave}V1500H-1020Z" stroke="#000" stroke-width="56"/></mask>
    <g mask="url(#above)">${drawFrond("#FFF")}</g>${drawSea(850, 250, "#FFF")}`;
}

function drawSplash(): string {
  return `<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
    <g clip-path="url(#disc)">${drawSky(PALETTES.light)}${scaleFromCenter(drawScene(PALETTES.light), 0.9)}</g>`;
}

function drawGlyph(codePoint: number): string {
  return `<text x="512" y="512" font-family="icons" font-size="400" text-anchor="middle"
    dominant-baseline="central" fill="${FEATURE_GLYPH_COLOR}">&#${codePoint};</text>`;
}

const pictures: Record<string, string> = {
  icon: drawSky(PALETTES.light) + drawScene(PALETTES.light),
  "icon-dark": drawSky(PALETTES.dark) + drawScene(PALETTES.dark),
  "icon-tinted": drawSky(PALETTES.tinted) + drawScene(PALETTES.tinted),
  "adaptive-background": drawSky(PALETTES.light),
  "adaptive-foreground": fitAdaptiveIcon(drawScene(PALETTES.light)),
  "adaptive-monochrome": fitAdaptiveIcon(drawMonochrome()),
  splash: drawSplash(),
  ...Object.fromEntries(
    SHORTCUTS.map(({ feature }) => [
      `shortcut-${feature}`,
      drawGlyph(glyphMap[featureIcons[feature]]),
    ]),
  ),
};

async function writePictures(): Promise<void> {
  const fontUrl = `data:font/ttf;base64,${readFileSync(ICON_FONT_FILE, "base64")}`;
  const style = `<style>body{margin:0} @font-face{font-family:icons;src:url(${fontUrl})}</style>`;
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(pictures)) {
    await page.setContent(`${style}<svg width="${SIZE}" height="${SIZE}">${content}</svg>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, "assets", `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void writePictures();
