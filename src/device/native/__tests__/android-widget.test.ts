import { AppRegistry, NativeModules } from "react-native";

import { colorTokens } from "@/constants/color-tokens";
import { createNativeWidgets } from "@/device/native/create-native-widgets";
import type { WidgetSnapshot } from "@/widgets/widget-snapshot";

interface WidgetNode {
  props: Record<string, unknown>;
  children?: WidgetNode[];
}

jest.mock("@bacons/apple-targets", () => ({}));
jest.mock("react-native", () => ({
  Platform: { OS: "android" },
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: { AndroidWidget: { drawWidgetById: jest.fn() } },
  StyleSheet: { create: (styles: object) => styles },
}));

const SMALL_WIDTH = 160;
const MEDIUM_WIDTH = 330;

const counts = {
  dateLabel: "Sun, Jan 10",
  expiresAt: Infinity,
  progress: 16 / 24,
  checklist: {
    count: 8,
    label: "items open",
    detail: "16 of 24 done",
    url: "app.tidefern://checklists",
  },
  alerts: { count: 2, label: "alerts", detail: "Out of range", url: "app.tidefern://alerts" },
};
const snapshot = { title: "Tidefern", message: "Open Tidefern to see today’s counts.", counts };

/** Runs the headless task, and returns the trees that the library hands to its native module. */
async function drawWidget(
  content: WidgetSnapshot,
  width: number,
): Promise<Record<"light" | "dark", WidgetNode>> {
  createNativeWidgets().setSnapshotSource(async () => content);
  const [, createTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!;
  await createTask()({ widgetAction: "WIDGET_UPDATE", widgetId: 1, width });
  return NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
}

function listProps(node: WidgetNode): WidgetNode["props"][] {
  return [node.props, ...(node.children ?? []).flatMap(listProps)];
}

function listTexts(node: WidgetNode) {
  return listProps(node).flatMap(({ text }) => text ?? []);
}

test("the small widget shows the date and both counts", async () => {
  const { light } = await drawWidget(snapshot, SMALL_WIDTH);

  expect(listTexts(light)).toEqual(["Sun, Jan 10", "8", "items open", "2", "alerts"]);
});

test("the medium widget adds a line to each count", async () => {
  const { light } = await drawWidget(snapshot, MEDIUM_WIDTH);

  expect(listTexts(light)).toEqual([
    "Sun, Jan 10",
    "8",
    "items open",
    "16 of 24 done",
    "2",
    "alerts",
    "Out of range",
  ]);
});

test.each([SMALL_WIDTH, MEDIUM_WIDTH])(
  "at width %d each count is a labeled link to its screen",
  async (width) => {
    const { light } = await drawWidget(snapshot, width);

    expect(listProps(light).filter(({ clickAction }) => clickAction === "OPEN_URI")).toMatchObject([
      { accessibilityLabel: "8 items open", clickActionData: { uri: "app.tidefern://checklists" } },
      { accessibilityLabel: "2 alerts", clickActionData: { uri: "app.tidefern://alerts" } },
    ]);
  },
);

test("each color scheme has its own tree", async () => {
  const { light, dark } = await drawWidget(snapshot, SMALL_WIDTH);

  expect(light.props.backgroundColor).toBe(colorTokens.light.page);
  expect(dark.props.backgroundColor).toBe(colorTokens.dark.page);
});

test("without alerts, nothing is red", async () => {
  const alerts = { ...counts.alerts, count: 0, detail: "Nothing flagged" };

  const { light } = await drawWidget({ ...snapshot, counts: { ...counts, alerts } }, MEDIUM_WIDTH);

  expect(JSON.stringify(light)).not.toContain(colorTokens.light.danger);
});

test("expired counts are replaced by the message", async () => {
  const { light } = await drawWidget(
    { ...snapshot, counts: { ...counts, expiresAt: Date.now() } },
    SMALL_WIDTH,
  );

  expect(listTexts(light)).toEqual(["Tidefern", "Open Tidefern to see today’s counts."]);
});
