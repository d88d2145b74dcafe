import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo, Text } from "react-native";

import { Sheet } from "@/components/ui/sheet";
import { SheetHost } from "@/components/ui/sheet-host";
import { ToastProvider } from "@/components/ui/toast-provider";
import { type Toast, useToast } from "@/hooks/use-toast";
import { createI18n } from "@/i18n/create-i18n";

const TOAST_WITH_ACTION = { message: "Saved", action: { label: "Next", onPress: jest.fn() } };

function SaveButton({ toast }: { toast: Toast }) {
  const showToast = useToast();
  return <Text onPress={() => showToast({ ...toast })}>Save</Text>;
}

function createScreen(toast: Toast, stackDepth: number, { isSheetOpen = false } = {}) {
  return (
    <I18nextProvider i18n={createI18n("en")}>
      <ToastProvider stackDepth={stackDepth}>
        <SheetHost>
          <SaveButton toast={toast} />
          <Sheet isOpen={isSheetOpen} title="Entry" onClose={jest.fn()} />
        </SheetHost>
      </ToastProvider>
    </I18nextProvider>
  );
}

async function showToastAndNavigate(toast: Toast, depths: { from: number; to: number }) {
  await render(createScreen(toast, depths.from));
  await fireEvent.press(screen.getByText("Save"));
  await screen.rerender(createScreen(toast, depths.to));
}

test("a toast stays after its screen closes", async () => {
  await showToastAndNavigate(TOAST_WITH_ACTION, { from: 2, to: 1 });

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("a toast with an action closes when another screen opens", async () => {
  await showToastAndNavigate(TOAST_WITH_ACTION, { from: 1, to: 2 });

  expect(screen.queryByText("Saved")).toBeNull();
});

test("a toast without an action stays when another screen opens", async () => {
  await showToastAndNavigate({ message: "Saved" }, { from: 1, to: 2 });

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("a toast closes when a sheet opens", async () => {
  await render(createScreen({ message: "Saved" }, 1));
  await fireEvent.press(screen.getByText("Save"));

  await screen.rerender(createScreen({ message: "Saved" }, 1, { isSheetOpen: true }));

  expect(screen.queryByText("Saved", { includeHiddenElements: true })).toBeNull();
});

test("a repeated toast is announced again", async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await render(createScreen({ message: "Saved" }, 1));

  await fireEvent.press(screen.getByText("Save"));
  await fireEvent.press(screen.getByText("Save"));

  expect(announce.mock.calls.map(([message]) => message)).toEqual(["Saved", "Saved"]);
});
