import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/shell/app-providers";
import { useSignInForm } from "@/hooks/auth/use-sign-in-form";
import { AppServicesContext } from "@/hooks/use-app-services";
import { createAppServices } from "@/services/create-app-services";

import { createTestDeviceServices } from "../../../../test/stand-ins/create-test-device-services";

test("refuses a facility name over 200 characters", async () => {
  const services = createAppServices(createTestDeviceServices());
  const signInSpy = jest.spyOn(services.auth, "signInWithBrowser");
  const { result } = await renderHook(useSignInForm, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppServicesContext value={services}>
        <AppProviders>{children}</AppProviders>
      </AppServicesContext>
    ),
  });
  await act(async () => result.current.changeFacilityName("x".repeat(203)));

  await act(async () => result.current.submit());

  expect(result.current.errorMessage).toBe("Shorten this by 3 characters. The limit is 200.");
  expect(signInSpy).not.toHaveBeenCalled();
});
