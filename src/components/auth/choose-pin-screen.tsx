import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";

import { NewPinPrompt } from "@/components/auth/new-pin-prompt";
import { StackScreen } from "@/components/ui/stack-screen";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { useAppServices } from "@/hooks/use-app-services";

export function ChoosePinScreen(): ReactElement | null {
  const { auth, reportError } = useAppServices();
  // The state moves on while this screen is still animating out, so it keeps the first value.
  const [state] = useState(useValue(auth.state$));
  const cancelSignIn = (): void => void auth.cancelSignIn().catch(reportError);
  // By default Back would close the app, and leave the login to whoever opens it next.
  useAndroidBackButton(cancelSignIn);
  if (state.status !== "choosingPin") return null;

  const { displayName, facility } = state.profile;
  return (
    <StackScreen title={displayName} subtitle={facility.name} onBack={cancelSignIn}>
      <NewPinPrompt name={displayName} onSave={auth.completeSignIn} />
    </StackScreen>
  );
}
