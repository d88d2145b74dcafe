import { act, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot, Stack } from "expo-router";
import { Text } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import RootLayout from "@/app/_layout";
import { HasRestartedContext } from "@/hooks/system/restart-context";
import { AppServicesContext } from "@/hooks/use-app-services";

import { createRouteContext } from "../../../../test/fixtures/render-signed-in";
import { type RunningApp, startApp } from "../../../../test/fixtures/running-app";

const routes = createRouteContext({
  "./_layout.tsx": RootLayout,
  "./(signed-in)/_layout.tsx": () => <Stack />,
  "./(signed-in)/index.tsx": () => <Text>Home screen</Text>,
  "./(signed-in)/water.tsx": () => <Text>Water screen</Text>,
  "./(signed-in)/checklists.tsx": () => <Text>Checklists screen</Text>,
  "./(signed-in)/welfare.tsx": () => <Text>Welfare screen</Text>,
  "./(signed-out)/_layout.tsx": () => <Stack />,
  "./(signed-out)/sign-in.tsx": () => <Text>Sign-in screen</Text>,
});

async function renderApp(
  app: RunningApp,
  firstScreenText: string,
  { location = "/", hasRestarted = false } = {},
) {
  await render(
    <AppServicesContext value={app.services}>
      <HasRestartedContext value={hasRestarted}>
        <ExpoRoot context={routes} location={location} />
      </HasRestartedContext>
    </AppServicesContext>,
  );
  await screen.findByText(firstScreenText);
}

function getShortcuts(app: RunningApp) {
  return app.device.system.shortcuts.setItems.mock.lastCall?.[0] ?? [];
}

test.each([
  ["New water test", "Water screen"],
  ["Today's checklist", "Checklists screen"],
  ["Welfare", "Welfare screen"],
])("the shortcut %s opens its screen in a running app", async (title, expectedText) => {
  const app = await startApp();
  await app.signIn("aquarist");
  await renderApp(app, "Home screen");
  const shortcut = getShortcuts(app).find((item) => item.title === title)!;

  await act(() => app.device.system.shortcuts.open(shortcut.url));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the shortcuts follow the permissions of the user who takes over", async () => {
  const app = await startApp();
  await app.signIn("aquarist");
  await renderApp(app, "Home screen");

  await act(() => app.signIn("volunteer"));

  await waitFor(() =>
    expect(getShortcuts(app).map(({ title }) => title)).toEqual([
      "New water test",
      "Today's checklist",
    ]),
  );
});

test.each(["shortcuts", "links"] as const)(
  "%s wait for sign-in and then continue",
  async (source) => {
    const app = await startApp();
    await renderApp(app, "Sign-in screen");
    await act(() => app.device.system[source].open("app.tidefern://water"));
    expect(screen.queryByText("Water screen")).not.toBeOnTheScreen();

    await act(() => app.signIn("aquarist"));

    expect(await screen.findByText("Water screen")).toBeOnTheScreen();
  },
);

test("the sign-in redirect does not replace the link that started the app", async () => {
  const app = await startApp();
  app.device.system.links.getInitialUrl.mockResolvedValue("app.tidefern://welfare");
  await renderApp(app, "Sign-in screen", { location: "/welfare" });

  await act(() => app.device.system.links.open("app.tidefern://oauth/callback?code=1"));
  await act(() => app.signIn("aquarist"));

  expect(await screen.findByText("Welfare screen")).toBeOnTheScreen();
});

test("a link is not opened again for the next user", async () => {
  const app = await startApp();
  await renderApp(app, "Sign-in screen");
  await act(() => app.device.system.links.open("app.tidefern://water"));
  await act(() => app.signIn("aquarist"));
  await screen.findByText("Water screen");
  await act(() => app.auth.signOut());

  await act(() => app.signIn("keeper"));

  expect(await screen.findByText("Home screen")).toBeOnTheScreen();
});

test("the link that started the app is not opened again after a crash", async () => {
  const app = await startApp();
  app.device.system.links.getInitialUrl.mockResolvedValue("app.tidefern://welfare");
  await renderApp(app, "Sign-in screen", { hasRestarted: true });

  await act(() => app.signIn("aquarist"));

  expect(await screen.findByText("Home screen")).toBeOnTheScreen();
});

test.each([
  { initial: false, expected: null },
  { initial: true, expected: "/" },
])("the sign-in redirect with initial=$initial routes to $expected", ({ initial, expected }) => {
  const path = "app.tidefern://oauth/callback?code=1";

  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
