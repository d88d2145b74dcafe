import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SyncNotices } from "@/components/home/sync-notices";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { Home } from "@/hooks/home/use-home";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";

const MAX_NAMED_ALERT_COUNT = 3;

export function HomeNotices({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatShortDate } = useFormatters();
  const { enclosuresById } = useReference();
  const { alerts } = home.openAlerts;
  const [firstDraft] = home.unlistedDrafts;

  const alertNames = alerts
    .slice(0, MAX_NAMED_ALERT_COUNT)
    .map(({ enclosure, parameter }) => `${enclosure.name} ${parameter.name}`);
  const unnamedCount = alerts.length - alertNames.length;
  if (unnamedCount > 0) alertNames.push(t("home.moreAlerts", { count: unnamedCount }));

  return (
    <>
      {home.openAlerts.status === "error" && (
        <NoticeBanner
          tone="warning"
          title={t("home.alertsFailed")}
          message={t("home.alertsFailedMessage")}
          onPress={home.retry}
        />
      )}
      {alerts.length > 0 && (
        <NoticeBanner
          tone="danger"
          title={t("home.alertCount", { count: alerts.length })}
          message={alertNames.join(" · ")}
          onPress={() => router.navigate("/alerts")}
        />
      )}
      <SyncNotices />
      {firstDraft && (
        <NoticeBanner
          tone="warning"
          icon="pencil-outline"
          title={t("home.unsavedChecklistCount", { count: home.unlistedDrafts.length })}
          message={[
            enclosuresById.get(firstDraft.enclosureId)?.name,
            formatShortDate(firstDraft.date),
          ].join(" · ")}
          onPress={() =>
            router.navigate({ pathname: "/checklists/[enclosureId]", params: { ...firstDraft } })
          }
        />
      )}
    </>
  );
}
