import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { NumberField } from "@/components/ui/number-field";
import { NumberPadBar } from "@/components/ui/number-pad-bar";
import { NumberPadProvider } from "@/components/ui/number-pad-context";
import { TextField } from "@/components/ui/text-field";
import { IsInSheetContext } from "@/components/ui/use-input-text";
import { createI18n } from "@/i18n/create-i18n";

describe("the number pad's accessory bar", () => {
  async function focusNumberField(props: { hasQualifierKeys?: boolean; onNext?: () => void } = {}) {
    function Form() {
      const [text, setText] = useState("0.02");
      return <NumberField label="Ammonia" value={text} onChangeText={setText} {...props} />;
    }
    jest.mocked(useKeyboardState).mockReturnValue(true);
    await render(
      <I18nextProvider i18n={createI18n("en")}>
        <NumberPadProvider>
          <Form />
          <NumberPadBar />
        </NumberPadProvider>
      </I18nextProvider>,
    );
    await fireEvent(screen.getByLabelText("Ammonia"), "focus");
  }

  test("its keys edit the focused input's current text", async () => {
    await focusNumberField({ hasQualifierKeys: true });

    await fireEvent.press(screen.getByRole("button", { name: "Minus" }));
    await fireEvent.press(screen.getByRole("button", { name: "Less than" }));

    expect(screen.getByLabelText("Ammonia")).toHaveDisplayValue("<-0.02");
  });

  test("it has no qualifier keys for a plain number", async () => {
    await focusNumberField();

    expect(screen.getByRole("button", { name: "Minus" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Less than" })).toBeNull();
  });

  test("Next calls the input's handler", async () => {
    const onNext = jest.fn();
    await focusNumberField({ onNext });

    await fireEvent.press(screen.getByRole("button", { name: "Next" }));

    expect(onNext).toHaveBeenCalledTimes(1);
  });

  test("it closes when the input loses the focus", async () => {
    await focusNumberField();

    await fireEvent(screen.getByLabelText("Ammonia"), "blur");

    expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
  });
});

describe("a text field in a sheet", () => {
  const createField = (value: string) => (
    <IsInSheetContext value>
      <TextField label="Reason" value={value} onChangeText={jest.fn()} />
    </IsInSheetContext>
  );

  test("shows typed text before its new value arrives", async () => {
    await render(createField(""));

    await fireEvent.changeText(screen.getByLabelText("Reason"), "Wrong");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong");
  });

  test("can be cleared by its owner after typing", async () => {
    await render(createField(""));
    await fireEvent.changeText(screen.getByLabelText("Reason"), "Wrong");

    await screen.rerender(createField("Wrong"));
    await screen.rerender(createField(""));

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("");
  });
});

test.each([
  ["drops a NUL", "Fed\0 twice", "Fed twice"],
  ["drops an unpaired surrogate", "Fed \uD83D", "Fed "],
  ["keeps an emoji", "Fed 🐠", "Fed 🐠"],
])("a text field %s", async (_title, pastedText, expectedText) => {
  const onChangeText = jest.fn();
  await render(<TextField label="Note" value="" onChangeText={onChangeText} />);

  await fireEvent.changeText(screen.getByLabelText("Note"), pastedText);

  expect(onChangeText).toHaveBeenCalledWith(expectedText);
});
