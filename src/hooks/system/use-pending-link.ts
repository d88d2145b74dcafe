import { when } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type Href, useRouter, useSegments } from "expo-router";
import { use, useEffect, useRef, useState } from "react";

import { HasRestartedContext } from "@/hooks/system/restart-context";
import { useAppServices } from "@/hooks/use-app-services";
import { getLinkPath } from "@/utils/link-paths";

/**
 * Opens shortcuts, and the links that the router drops because nobody is signed in. The latest one
 * waits until the signed-in screens are mounted.
 */
export function usePendingLink(): void {
  const { auth, device, reportError } = useAppServices();
  const hasRestarted = use(HasRestartedContext);
  const router = useRouter();
  const [rootSegment]: string[] = useSegments();
  const isSignedIn = useValue(() => auth.state$.get().status === "signedIn");
  const canNavigate = isSignedIn && rootSegment === "(signed-in)";
  // An object, so that the same path can be requested twice.
  const [request, setRequest] = useState<{ path: string } | null>(null);
  const openedRequest = useRef(request);

  useEffect(() => {
    const { links, shortcuts } = device.system;

    function requestUrl(url: string | null): void {
      const path = url && getLinkPath(url);
      if (path) setRequest({ path });
    }

    function requestUrlIfSignedOut(url: string | null): void {
      if (auth.state$.peek().status !== "signedIn") requestUrl(url);
    }

    if (!hasRestarted) {
      when(() => auth.state$.get().status !== "starting")
        .then(links.getInitialUrl)
        .then(requestUrlIfSignedOut, reportError);
    }
    const subscriptions = [shortcuts.subscribe(requestUrl), links.subscribe(requestUrlIfSignedOut)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [auth, device, hasRestarted, reportError]);

  useEffect(() => {
    if (!canNavigate || !request || request === openedRequest.current) return;
    openedRequest.current = request;
    // A path that matches no route opens the not-found screen.
    router.navigate(request.path as Href);
  }, [canNavigate, request, router]);
}
