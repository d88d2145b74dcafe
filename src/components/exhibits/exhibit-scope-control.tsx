import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ExhibitScopeState } from "@/hooks/use-exhibit-scope";

interface ExhibitScopeControlProps {
  state: ExhibitScopeState;
  isCompact?: boolean;
}

/** Renders nothing for a user without `exhibits.all`. */
export function ExhibitScopeControl({
  state,
  isCompact,
}: ExhibitScopeControlProps): ReactElement | null {
  const { t } = useTranslation();
  if (!state.canSeeAll) return null;
  return (
    <SegmentedControl
      label={t("water.scopeLabel")}
      options={[
        { value: "mine", label: t("common.myExhibits") },
        { value: "all", label: t("common.allExhibits") },
      ]}
      value={state.scope}
      onChange={state.setScope}
      isCompact={isCompact}
    />
  );
}
