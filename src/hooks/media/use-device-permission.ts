import { Camera, type PermissionResponse } from "expo-camera";
import { useEffect, useState } from "react";

import { useAppServices } from "@/hooks/use-app-services";

export type DevicePermission = "camera" | "microphone";

export interface DevicePermissionState {
  status: "checking" | "granted" | "denied";
  openSettings(): void;
}

function getPermission(permission: DevicePermission): Promise<PermissionResponse> {
  return permission === "camera"
    ? Camera.getCameraPermissionsAsync()
    : Camera.getMicrophonePermissionsAsync();
}

async function requestPermission(permission: DevicePermission): Promise<PermissionResponse> {
  const current = await getPermission(permission);
  if (current.granted || !current.canAskAgain) return current;
  return permission === "camera"
    ? Camera.requestCameraPermissionsAsync()
    : Camera.requestMicrophonePermissionsAsync();
}

/** Requests the permission on mount, and reads it again when the user returns from the settings. */
export function useDevicePermission(permission: DevicePermission): DevicePermissionState {
  const { device, reportError } = useAppServices();
  const [status, setStatus] = useState<DevicePermissionState["status"]>("checking");

  useEffect(() => {
    function applyResponse(response: Promise<PermissionResponse>): void {
      response.then(
        ({ granted }) => setStatus(granted ? "granted" : "denied"),
        (error: unknown) => {
          reportError(error);
          setStatus("denied");
        },
      );
    }

    applyResponse(requestPermission(permission));
    return device.lifecycle.subscribe((isInForeground) => {
      if (isInForeground) applyResponse(getPermission(permission));
    });
  }, [device, permission, reportError]);

  return { status, openSettings: () => void device.media.openSettings().catch(reportError) };
}
