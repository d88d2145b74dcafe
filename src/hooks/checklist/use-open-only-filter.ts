import { useEffect, useState } from "react";

import type { ItemStatus } from "@/domain/checklist";

/** Rows must not move between two quick taps, or the second tap would answer another item. */
const HIDE_DELAY_MS = 1200;

export interface OpenOnlyFilter {
  isEnabled: boolean;
  setIsEnabled(isEnabled: boolean): void;
  isVisible(itemId: string, status: ItemStatus): boolean;
  setFocusedItemId(itemId: string | null): void;
  markEdited(itemId: string): void;
}

/** Hides done items, except the one being typed in and the ones that were edited a moment ago. */
export function useOpenOnlyFilter(): OpenOnlyFilter {
  const [isEnabled, setIsEnabled] = useState(false);
  const [focusedItemId, setFocusedItemId] = useState<string | null>(null);
  const [recentItemIds, setRecentItemIds] = useState<string[]>([]);

  useEffect(() => {
    if (recentItemIds.length === 0) return;
    const timer = setTimeout(() => setRecentItemIds([]), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recentItemIds]);

  return {
    isEnabled,
    setIsEnabled,
    setFocusedItemId,
    isVisible: (itemId, status) =>
      !isEnabled || status !== "done" || itemId === focusedItemId || recentItemIds.includes(itemId),
    markEdited(itemId) {
      if (isEnabled) setRecentItemIds((itemIds) => [...itemIds, itemId]);
    },
  };
}
