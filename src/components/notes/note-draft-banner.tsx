import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/ui/notice-banner";
import { useHasNoteDraft } from "@/hooks/notes/use-has-note-draft";

export function NoteDraftBanner({ enclosureId }: { enclosureId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  if (!useHasNoteDraft(enclosureId)) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="pencil-outline"
      title={t("common.notSaved")}
      message={t("notes.finishDraft")}
      onPress={() => router.push(`/note/new?enclosureId=${enclosureId}`)}
    />
  );
}
