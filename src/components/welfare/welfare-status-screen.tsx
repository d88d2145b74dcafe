import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage, NotFoundMessage } from "@/components/ui/status-message";

/** A screen with the Welfare header, for a state that has no content of its own. */
export function WelfareStatusScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <StackScreen title={t("welfare.title")}>{children}</StackScreen>;
}

export function WelfareNotFoundScreen(): ReactElement {
  return (
    <WelfareStatusScreen>
      <NotFoundMessage />
    </WelfareStatusScreen>
  );
}

interface WelfareLoadingScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function WelfareLoadingScreen({
  hasFailed,
  onRetry,
}: WelfareLoadingScreenProps): ReactElement {
  return (
    <WelfareStatusScreen>
      {hasFailed ? <ErrorMessage onRetry={onRetry} /> : <SkeletonList />}
    </WelfareStatusScreen>
  );
}
