import { useTranslation } from "react-i18next";

import { useReference } from "@/hooks/session/use-reference";

/** Returns a lookup that gives "You" for the active user. */
export function useAuthorName(): (userId: string) => string {
  const { t } = useTranslation();
  const { user, colleaguesById } = useReference();
  return (userId) =>
    userId === user.id
      ? t("common.you")
      : (colleaguesById.get(userId)?.displayName ?? t("corrections.unknownAuthor"));
}
