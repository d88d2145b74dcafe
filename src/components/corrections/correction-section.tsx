import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  CorrectionHistory,
  type CorrectionHistoryProps,
} from "@/components/corrections/correction-history";
import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import type { CorrectableEntry } from "@/domain/entries";

/** The history under a heading. It renders nothing for an entry with one version. */
export function CorrectionSection<Payload extends CorrectableEntry>(
  props: CorrectionHistoryProps<Payload>,
): ReactElement | null {
  const { t } = useTranslation();
  if (props.chain.versions.length === 1) return null;
  return (
    <>
      <SectionLabel title={t("corrections.title")} />
      <Card>
        <CorrectionHistory {...props} />
      </Card>
    </>
  );
}
