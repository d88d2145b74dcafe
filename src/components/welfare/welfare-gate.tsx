import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/ui/stack-screen";
import { NoPermissionMessage } from "@/components/ui/status-message";
import { usePermission } from "@/hooks/session/use-reference";

/** A screen with the Welfare header, for a state that has no content of its own. */
export function WelfareStatusScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <StackScreen title={t("welfare.title")}>{children}</StackScreen>;
}

/** Renders its screen only for a user with `welfare.write`. */
export function WelfareGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (usePermission("welfare.write")) return children;
  return (
    <WelfareStatusScreen>
      <NoPermissionMessage message={t("welfare.noPermission")} />
    </WelfareStatusScreen>
  );
}
