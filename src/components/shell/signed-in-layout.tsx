import { useValue } from "@legendapp/state/react";
import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { MediaSheetHost } from "@/components/media/media-sheet-host";
import { ToastProvider } from "@/components/ui/toast-provider";
import { SessionProvider } from "@/hooks/session/session-provider";
import { useSyncAnnouncements } from "@/hooks/shell/use-sync-announcements";
import { useAppServices } from "@/hooks/use-app-services";

function SignedInStack(): ReactElement {
  const [stackDepth, setStackDepth] = useState(1);
  useSyncAnnouncements();
  return (
    <ToastProvider stackDepth={stackDepth}>
      <MediaSheetHost>
        <Stack
          screenOptions={{ headerShown: false }}
          screenListeners={{ state: ({ data }) => setStackDepth(data.state.routes.length) }}
        />
      </MediaSheetHost>
    </ToastProvider>
  );
}

/** Everything that belongs to the active user is mounted below it, and unmounts with the session. */
export function SignedInLayout(): ReactElement | null {
  const authState = useValue(useAppServices().auth.state$);
  if (authState.status !== "signedIn") return null;
  const { session } = authState;
  return (
    <SessionProvider key={session.userId} session={session}>
      <SignedInStack />
    </SessionProvider>
  );
}
