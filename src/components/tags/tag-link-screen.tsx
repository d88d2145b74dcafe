import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/ui/stack-screen";
import { NotFoundMessage } from "@/components/ui/status-message";
import { resolveTag, type EnclosureTag } from "@/domain/enclosure-tag";
import { useReference } from "@/hooks/session/use-reference";

/** Where a tag leads when the system's own camera scans it. */
export function TagLinkScreen({ tag }: { tag: EnclosureTag }): ReactElement {
  const { t } = useTranslation();
  const resolution = resolveTag(tag, useReference());
  if (resolution.problem === null)
    return <Redirect href={`/enclosure/${resolution.enclosureId}`} />;
  return (
    <StackScreen title={t("enclosures.scan.title")}>
      <NotFoundMessage
        title={t(`enclosures.problems.${resolution.problem}.title`)}
        message={t(`enclosures.problems.${resolution.problem}.message`)}
      />
    </StackScreen>
  );
}
