import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 700;

/** Follows `value` once it has stopped changing. */
export function useSettledValue<Value>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue;
}
