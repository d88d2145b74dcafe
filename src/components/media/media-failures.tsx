import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/ui/notice-banner";
import { ErrorMessage } from "@/components/ui/status-message";

export function CaptureFailureBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticeBanner
      tone="danger"
      title={t("media.capture.failedTitle")}
      message={t("media.capture.failedMessage")}
    />
  );
}

export function PlaybackFailureMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorMessage title={t("media.player.failedTitle")} message={t("media.player.failedMessage")} />
  );
}
