// The widget library calls components as plain functions, so React Compiler must not add hooks.
"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from "react-native-android-widget";

import { type ColorName, FEATURE_GLYPH_COLOR, featureColors } from "@/constants/color-tokens";
import { WIDGET_FONTS } from "@/widgets/widget-settings";
import type { WidgetCounts, WidgetTile } from "@/widgets/widget-snapshot";

export type WidgetColors = Record<ColorName, HexColor>;

const CHECKLIST_PATH = "M8.5 12l2 2 3.5-4M8.5 20l2 2 3.5-4M18 12.5h5.5M18 20.5h5.5";
const EXCLAMATION_PATH = "M16 9.5v8M16 22.4v.1";
const DROP_PATH = "M16 8.5c3 3.8 5.5 6.6 5.5 9.5a5.5 5.5 0 0 1-11 0c0-2.9 2.5-5.7 5.5-9.5z";
const PROGRESS_STEP_COUNT = 100;

interface TileAppearance {
  badgeSvg: string;
  backgroundColor: HexColor;
  borderColor: HexColor;
  countColor: HexColor;
  labelColor: HexColor;
}

export interface TileProps {
  tile: WidgetTile;
  appearance: TileAppearance;
}

function drawBadge(path: string, fill: string, stroke: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><circle cx="16" cy="16" r="16" fill="${fill}"/><path d="${path}" fill="none" stroke="${stroke}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

function getNeutralAppearance(colors: WidgetColors, badgeSvg: string): TileAppearance {
  return {
    badgeSvg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    countColor: colors.text,
    labelColor: colors.textSecondary,
  };
}

export function getChecklistAppearance(colors: WidgetColors): TileAppearance {
  const badgeSvg = drawBadge(CHECKLIST_PATH, featureColors.checklist, FEATURE_GLYPH_COLOR);
  return getNeutralAppearance(colors, badgeSvg);
}

export function getAlertAppearance(colors: WidgetColors, alertCount: number): TileAppearance {
  if (alertCount === 0) {
    const badgeSvg = drawBadge(DROP_PATH, featureColors.water, FEATURE_GLYPH_COLOR);
    return getNeutralAppearance(colors, badgeSvg);
  }
  return {
    badgeSvg: drawBadge(EXCLAMATION_PATH, colors.danger, colors.dangerTint),
    backgroundColor: colors.dangerTint,
    borderColor: colors.dangerTint,
    countColor: colors.danger,
    labelColor: colors.danger,
  };
}

function getTileProps({ count, label, url }: WidgetTile) {
  return {
    clickAction: "OPEN_URI",
    clickActionData: { uri: url },
    accessibilityLabel: `${count} ${label}`,
  };
}

function getTileStyle({ backgroundColor, borderColor }: TileAppearance) {
  return { flex: 1, backgroundColor, borderColor, borderWidth: 1, borderRadius: 14 };
}

/** A widget has a fixed size and cannot scroll, so its text ignores the system's font scale. */
export function Line({
  text,
  ...style
}: {
  text: string;
  color: HexColor;
  fontSize: number;
  fontFamily?: string;
  fontWeight?: "600";
}): ReactElement {
  return (
    <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />
  );
}

export function SmallTile({ tile, appearance }: TileProps): ReactElement {
  return (
    <FlexWidget
      {...getTileProps(tile)}
      style={{
        ...getTileStyle(appearance),
        width: "match_parent",
        height: 0,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: 8,
      }}
    >
      <SvgWidget svg={appearance.badgeSvg} style={{ width: 28, height: 28, marginRight: 8 }} />
      <FlexWidget>
        <Line
          text={String(tile.count)}
          color={appearance.countColor}
          fontSize={20}
          fontFamily={WIDGET_FONTS.value}
        />
        <Line text={tile.label} color={appearance.labelColor} fontSize={11} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function MediumTile({ tile, appearance }: TileProps): ReactElement {
  return (
    <FlexWidget
      {...getTileProps(tile)}
      style={{
        ...getTileStyle(appearance),
        width: 0,
        height: "match_parent",
        justifyContent: "center",
        paddingHorizontal: 12,
      }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center" }}>
        <SvgWidget svg={appearance.badgeSvg} style={{ width: 30, height: 30, marginRight: 8 }} />
        <Line
          text={String(tile.count)}
          color={appearance.countColor}
          fontSize={28}
          fontFamily={WIDGET_FONTS.value}
        />
      </FlexWidget>
      <Line text={tile.label} color={appearance.countColor} fontSize={14} fontWeight="600" />
      <Line text={tile.detail} color={appearance.labelColor} fontSize={12} />
    </FlexWidget>
  );
}

export function ProgressBar({
  counts,
  colors,
}: {
  counts: WidgetCounts;
  colors: WidgetColors;
}): ReactElement {
  const doneStepCount = Math.round(counts.progress * PROGRESS_STEP_COUNT);
  const barStyle = { height: 6, borderRadius: 3 };
  return (
    <FlexWidget
      style={{
        ...barStyle,
        flex: 1,
        width: 0,
        flexDirection: "row",
        marginLeft: 12,
        backgroundColor: colors.border,
      }}
    >
      <FlexWidget
        style={{ ...barStyle, flex: doneStepCount, width: 0, backgroundColor: colors.accent }}
      />
      <FlexWidget style={{ ...barStyle, flex: PROGRESS_STEP_COUNT - doneStepCount, width: 0 }} />
    </FlexWidget>
  );
}
