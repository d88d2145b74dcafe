import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EnterPinScreen } from "@/components/auth/enter-pin-screen";
import { useAccounts } from "@/hooks/auth/use-accounts";

export default function EnterPinRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const account = useAccounts().find(({ id }) => id === accountId);
  return account ? <EnterPinScreen account={account} /> : <Redirect href="/sign-in" />;
}
