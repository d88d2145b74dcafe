// The widget library calls components as plain functions, so React Compiler must not add hooks.
"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";

import { type ColorScheme, colorTokens, featureColors } from "@/constants/color-tokens";
import {
  getAlertAppearance,
  getChecklistAppearance,
  Line,
  MediumTile,
  ProgressBar,
  SmallTile,
  type WidgetColors,
} from "@/widgets/android-widget-tiles";
import { WIDGET_FONTS } from "@/widgets/widget-settings";
import {
  getCurrentCounts,
  type WidgetCounts,
  type WidgetSnapshot,
} from "@/widgets/widget-snapshot";

const MEDIUM_MIN_WIDTH = 250;
const FULL_SIZE = { width: "match_parent", height: "match_parent" } as const;

function drawWaves({ accent }: WidgetColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 20" fill="none" stroke-width="3" stroke-linecap="round"><path d="M2 6q5-6 10 0t10 0t10 0t10 0" stroke="${accent}"/><path d="M2 14q5-6 10 0t10 0t10 0t10 0" stroke="${featureColors.water}"/></svg>`;
}

function MessageLayout({
  snapshot,
  colors,
}: {
  snapshot: WidgetSnapshot;
  colors: WidgetColors;
}): ReactElement {
  return (
    <FlexWidget style={{ ...FULL_SIZE, justifyContent: "center", padding: 6 }}>
      <SvgWidget svg={drawWaves(colors)} style={{ width: 44, height: 20, marginBottom: 6 }} />
      <Line
        text={snapshot.title}
        color={colors.text}
        fontSize={21}
        fontFamily={WIDGET_FONTS.title}
      />
      <TextWidget
        text={snapshot.message}
        allowFontScaling={false}
        style={{ color: colors.textSecondary, fontSize: 13, marginTop: 2 }}
      />
    </FlexWidget>
  );
}

function CountsLayout({
  counts,
  colors,
  isMedium,
}: {
  counts: WidgetCounts;
  colors: WidgetColors;
  isMedium: boolean;
}): ReactElement {
  const Tile = isMedium ? MediumTile : SmallTile;
  return (
    <FlexWidget style={FULL_SIZE}>
      <FlexWidget
        style={{
          width: "match_parent",
          flexDirection: "row",
          alignItems: "center",
          paddingHorizontal: 4,
          marginBottom: 6,
        }}
      >
        <Line
          text={counts.dateLabel}
          color={colors.text}
          fontSize={15}
          fontFamily={WIDGET_FONTS.title}
        />
        {isMedium && <ProgressBar counts={counts} colors={colors} />}
      </FlexWidget>
      <FlexWidget
        style={{
          flex: 1,
          width: "match_parent",
          height: 0,
          flexDirection: isMedium ? "row" : "column",
          flexGap: 6,
        }}
      >
        <Tile tile={counts.checklist} appearance={getChecklistAppearance(colors)} />
        <Tile tile={counts.alerts} appearance={getAlertAppearance(colors, counts.alerts.count)} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** `width` is the widget's, in dp. The launcher shows the tree that matches the system's theme. */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  width: number,
  nowMs: number,
): Record<ColorScheme, ReactElement> {
  const counts = getCurrentCounts(snapshot, nowMs);

  function renderInScheme(colorScheme: ColorScheme): ReactElement {
    const colors = colorTokens[colorScheme] as WidgetColors;
    return (
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={`${snapshot.title}. ${counts?.dateLabel ?? snapshot.message}`}
        style={{ ...FULL_SIZE, padding: 10, borderRadius: 22, backgroundColor: colors.page }}
      >
        {counts ? (
          <CountsLayout counts={counts} colors={colors} isMedium={width >= MEDIUM_MIN_WIDTH} />
        ) : (
          <MessageLayout snapshot={snapshot} colors={colors} />
        )}
      </FlexWidget>
    );
  }

  return { light: renderInScheme("light"), dark: renderInScheme("dark") };
}
