import { act, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { ChoosePinScreen } from "@/components/auth/choose-pin-screen";
import { AppProviders } from "@/components/shell/app-providers";
import { AppServicesContext } from "@/hooks/use-app-services";
import { createAppServices } from "@/services/create-app-services";

import { createRouteContext } from "../../../../test/fixtures/render-signed-in";
import { startSharedDevice } from "../../../../test/fixtures/shared-device";
import { createTestDeviceServices } from "../../../../test/stand-ins/create-test-device-services";

afterEach(() => jest.restoreAllMocks());

test("Android's Back cancels the sign-in, so that nobody else can choose its PIN", async () => {
  const sharedDevice = await startSharedDevice();
  await sharedDevice.signInWithBrowser("keeper");
  const services = { ...createAppServices(createTestDeviceServices()), auth: sharedDevice.auth };
  const context = createRouteContext({
    "./index.tsx": () => (
      <AppServicesContext value={services}>
        <AppProviders>
          <ChoosePinScreen />
        </AppProviders>
      </AppServicesContext>
    ),
  });
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await render(<ExpoRoot context={context} location="/" />);
  await screen.findByText("Choose a 6-digit PIN");

  // Android calls the newest listener first, and stops at the first that returns true.
  const listeners = addListener.mock.calls.map(([, listener]) => listener as () => boolean);
  await act(async () => listeners.reverse().some((listener) => listener()));

  await waitFor(() => expect(sharedDevice.getState().status).toBe("signedOut"));
});
