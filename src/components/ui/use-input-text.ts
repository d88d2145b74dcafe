import { createContext, use, useState } from "react";

import { removeUnstorableCharacters } from "@/domain/text-limits";

export const IsInSheetContext = createContext(false);

interface InputText {
  value?: string;
  onChangeText?: (text: string) => void;
}

/**
 * A sheet's content gets its props through a portal, one commit late. A controlled input would be
 * reset to the old text in between, which moves the cursor, so there it shows typed text at once.
 */
export function useInputText({ value, onChangeText }: InputText): InputText {
  const isInSheet = use(IsInSheetContext);
  const [typed, setTyped] = useState<{ text: string; replacedValue: string | undefined } | null>(
    null,
  );
  const isPending = typed !== null && typed.replacedValue === value;
  if (typed && !isPending) setTyped(null);
  return {
    value: isPending ? typed.text : value,
    onChangeText(rawText) {
      const text = removeUnstorableCharacters(rawText);
      if (isInSheet) setTyped({ text, replacedValue: value });
      onChangeText?.(text);
    },
  };
}
