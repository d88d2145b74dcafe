import { createContext, use } from "react";

export interface Toast {
  message: string;
  detail?: string;
  /** Defaults to "success". */
  tone?: "success" | "warning" | "danger";
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);
export const DismissToastContext = createContext<() => void>(() => {});

/** A toast is drawn above the navigator, so it stays visible after its screen closes. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a UiProviders ancestor");
  return showToast;
}
