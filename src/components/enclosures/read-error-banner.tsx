import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { NoticeBanner } from "@/components/ui/notice-banner";

/** Replaces one section of the overview, so that a failed query never reads as "nothing to report". */
export function ReadErrorBanner({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticeBanner
      tone="danger"
      title={title}
      trailing={<Chip label={t("common.tryAgain")} onPress={onRetry} />}
    />
  );
}
