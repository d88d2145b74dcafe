import { type BrowserContext, expect, type Page, type Route } from "@playwright/test";
import type { TFunction } from "i18next";

import { DEMO_FACILITY_NAME, DEMO_PASSWORD, type DemoUsername } from "../../dev/demo/accounts";
import { API_URL, PREVIEW_URL } from "./addresses";
import type { TestFacility } from "./test-facility";

export const TEST_PIN = "482915";
export const OFFLINE_STORAGE_KEY = "test.isOffline";

const FIRST_SYNC_TIMEOUT_MS = 40_000;

function abortAsOffline(route: Route): Promise<void> {
  return route.abort("internetdisconnected");
}

/** One phone or tablet: a browser context with its own storage, running the preview. */
export class Device {
  readonly context: BrowserContext;
  /** The enclosures whose history the app has downloaded. */
  private readonly downloadedEnclosureIds = new Set<string>();

  constructor(
    readonly page: Page,
    /** Translates a key into the device's language. */
    readonly t: TFunction,
    private readonly facility: Pick<TestFacility, "definitions">,
  ) {
    this.context = page.context();
    page.on("requestfinished", (request) => {
      const enclosureIds = new URL(request.url()).searchParams.get("enclosureIds");
      for (const id of enclosureIds?.split(",") ?? []) this.downloadedEnclosureIds.add(id);
    });
  }

  /** Starts the app afresh at `path`, as a deep link does. Storage is kept. */
  async open(path: string): Promise<void> {
    await this.quit();
    await this.page.goto(`${PREVIEW_URL}${path}`);
  }

  /** Kills the app and starts it at its first screen. It works while offline. */
  restart(): Promise<void> {
    return this.open("/");
  }

  /** Kills the app, and waits until it has released the database's files. */
  async quit(): Promise<void> {
    const closedWorkers = this.page.workers().map((worker) => worker.waitForEvent("close"));
    await this.page.goto("about:blank");
    await Promise.all(closedWorkers);
  }

  /** From Sign-in, through the server's page and a new PIN, to the end of the first sync. */
  async signIn(username: DemoUsername): Promise<void> {
    await this.submitCredentials(username);
    const pull = this.page.waitForResponse(`${API_URL}/changes*`, {
      timeout: FIRST_SYNC_TIMEOUT_MS,
    });
    await Promise.all([pull, this.choosePin()]);
    await this.waitForHistory();
  }

  private async waitForHistory(): Promise<void> {
    const enclosures = this.facility.definitions.enclosures.filter(({ isArchived }) => !isArchived);
    await expect
      .poll(() => enclosures.filter(({ id }) => !this.downloadedEnclosureIds.has(id)).length, {
        message: "count of enclosures whose history was not downloaded",
        intervals: [50],
        timeout: FIRST_SYNC_TIMEOUT_MS,
      })
      .toBe(0);
    // Home shows its progress until the last response is stored.
    const anyCounts = { completedCount: "\\d+", totalCount: "\\d+" };
    const progress = this.page.getByText(new RegExp(this.t("home.historyProgress", anyCounts)));
    await progress.waitFor({ state: "detached" });
  }

  /** Types the facility's name, and returns the server's sign-in page. */
  async openSignInPage(facilityName = DEMO_FACILITY_NAME): Promise<Page> {
    await this.page.getByRole("textbox", { name: this.t("auth.facilityName") }).fill(facilityName);
    const [signInPage] = await Promise.all([
      this.page.waitForEvent("popup"),
      this.page.getByRole("button", { name: this.t("auth.continue"), exact: true }).click(),
    ]);
    return signInPage;
  }

  async submitCredentials(username: string, facilityName = DEMO_FACILITY_NAME): Promise<void> {
    const signInPage = await this.openSignInPage(facilityName);
    await signInPage.locator("[name=username]").fill(username);
    await signInPage.locator("[name=password]").fill(DEMO_PASSWORD);
    // The app closes the page, so a click that waited for the navigation would fail.
    await Promise.all([
      signInPage.waitForEvent("close"),
      signInPage.locator("form").evaluate((form: HTMLFormElement) => {
        setTimeout(() => form.requestSubmit());
      }),
    ]);
  }

  async choosePin(pin = TEST_PIN): Promise<void> {
    await this.page.getByText(this.t("auth.pin.chooseTitle")).waitFor();
    await this.enterPin(pin);
    const confirmationTitle = this.page.getByText(this.t("auth.pin.confirmTitle"));
    await confirmationTitle.waitFor();
    await this.enterPin(pin);
    await confirmationTitle.waitFor({ state: "hidden" });
  }

  async enterPin(pin = TEST_PIN): Promise<void> {
    for (const digit of pin) {
      await this.page.getByRole("button", { name: digit, exact: true }).click();
    }
  }

  /** Airplane mode: cuts the API and reports no network. The app's own files still load. */
  async goOffline(): Promise<void> {
    await this.context.route(`${API_URL}/**`, abortAsOffline);
    await this.reportNetworkStatus("offline");
  }

  async goOnline(): Promise<void> {
    await this.context.unroute(`${API_URL}/**`, abortAsOffline);
    await this.reportNetworkStatus("online");
  }

  /** Changes only what the system reports, which on a phone can be wrong. */
  async reportNetworkStatus(status: "online" | "offline"): Promise<void> {
    await this.page.evaluate(
      ([storageKey, eventName]) => {
        localStorage.setItem(storageKey, String(eventName === "offline"));
        dispatchEvent(new Event(eventName));
      },
      [OFFLINE_STORAGE_KEY, status] as const,
    );
  }

  /** Chromium supplies a test pattern and a tone. Until this call, access is denied. */
  grantCameraAndMicrophone(): Promise<void> {
    return this.context.grantPermissions(["camera", "microphone"]);
  }
}
