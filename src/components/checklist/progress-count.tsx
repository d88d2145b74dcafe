import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import type { ChecklistProgress } from "@/domain/checklist";

/** "4/7". Nothing if no item is required. */
export function ProgressCount({ progress }: { progress: ChecklistProgress }): ReactElement | null {
  const { doneCount, requiredCount } = progress;
  if (requiredCount === 0) return null;
  return (
    <AppText variant="value" color={doneCount === requiredCount ? "success" : "text"}>
      {`${doneCount}/${requiredCount}`}
    </AppText>
  );
}
