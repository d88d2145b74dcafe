import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import type { NumberPadKey } from "@/utils/number-pad-keys";

/** The focused number input, which the accessory bar acts on. */
export interface NumberPadTarget {
  hasQualifierKeys: boolean;
  onKey: (key: NumberPadKey) => void;
  onNext: () => void;
}

type SetTarget = (update: (target: NumberPadTarget | null) => NumberPadTarget | null) => void;

// Two contexts, so that a focus change re-renders the bar and no input.
export const NumberPadTargetContext = createContext<NumberPadTarget | null>(null);
const SetTargetContext = createContext<SetTarget | null>(null);

export function NumberPadProvider({ children }: { children: ReactNode }): ReactElement {
  const [target, setTarget] = useState<NumberPadTarget | null>(null);
  return (
    <SetTargetContext value={setTarget}>
      <NumberPadTargetContext value={target}>{children}</NumberPadTargetContext>
    </SetTargetContext>
  );
}

/** Connects an input to the accessory bar of its form screen while `isFocused` is true. */
export function useNumberPadTarget(
  isFocused: boolean,
  { hasQualifierKeys, onKey, onNext }: NumberPadTarget,
): void {
  const setTarget = use(SetTargetContext);
  const handleKey = useEffectEvent(onKey);
  const handleNext = useEffectEvent(onNext);

  useEffect(() => {
    if (!isFocused || !setTarget) return;
    const target: NumberPadTarget = {
      hasQualifierKeys,
      onKey: (key) => handleKey(key),
      onNext: () => handleNext(),
    };
    setTarget(() => target);
    return () => setTarget((current) => (current === target ? null : current));
  }, [isFocused, hasQualifierKeys, setTarget]);
}
