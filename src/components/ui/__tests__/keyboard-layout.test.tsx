import { act, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { Dimensions, Text } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { FormScreen } from "@/components/ui/form-screen";
import { Sheet } from "@/components/ui/sheet";
import { SheetHost } from "@/components/ui/sheet-host";
import { createI18n } from "@/i18n/create-i18n";

jest.mock("@/components/ui/stack-header", () => ({ StackHeader: () => null }));

const PORTRAIT = { width: 390, height: 844, keyboardHeight: 336 };
const LANDSCAPE = { width: 844, height: 390, keyboardHeight: 208 };

async function renderAboveKeyboard(
  element: ReactElement,
  { keyboardHeight, ...size }: typeof PORTRAIT,
) {
  await act(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select?.({ isVisible: true, height: keyboardHeight } as never));
  await render(
    <I18nextProvider i18n={createI18n("en")}>
      <SheetHost>{element}</SheetHost>
    </I18nextProvider>,
  );
}

const form = (
  <FormScreen title="Water" footer={<Text>Save</Text>}>
    {null}
  </FormScreen>
);

test("a sheet's content ends above the keyboard", async () => {
  await renderAboveKeyboard(<Sheet isOpen title="Note" onClose={jest.fn()} />, PORTRAIT);

  expect(screen.getByLabelText("Note")).toHaveStyle({ paddingBottom: PORTRAIT.keyboardHeight });
});

test("a sheet's footer is hidden while the keyboard is open on a phone in landscape", async () => {
  const sheet = <Sheet isOpen title="Note" footer={<Text>Save</Text>} onClose={jest.fn()} />;

  await renderAboveKeyboard(sheet, LANDSCAPE);

  expect(screen.queryByText("Save")).toBeNull();
});

test("a form's footer stays above the keyboard in portrait", async () => {
  await renderAboveKeyboard(form, PORTRAIT);

  expect(screen.getByText("Save")).toBeVisible();
});

test("a form's footer is hidden while the keyboard is open on a phone in landscape", async () => {
  await renderAboveKeyboard(form, LANDSCAPE);

  expect(screen.getByText("Save", { includeHiddenElements: true })).not.toBeVisible();
});
