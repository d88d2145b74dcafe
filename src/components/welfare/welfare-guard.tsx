import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoPermissionMessage } from "@/components/ui/status-message";
import { WelfareStatusScreen } from "@/components/welfare/welfare-status-screen";
import { usePermission } from "@/hooks/session/use-reference";

/** Renders its screen only for a user with `welfare.write`. */
export function WelfareGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (usePermission("welfare.write")) return children;
  return (
    <WelfareStatusScreen>
      <NoPermissionMessage message={t("welfare.noPermission")} />
    </WelfareStatusScreen>
  );
}
