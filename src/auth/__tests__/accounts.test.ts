import { findDraft, saveDraft } from "@/db/repositories/drafts";

import { createDemoConfiguration } from "../../../dev/demo/create-demo-configuration";
import { createFakeFacility } from "../../../dev/fake-server/create-fake-facility";
import { createFakeServer } from "../../../dev/fake-server/create-fake-server";
import { type SharedDevice, startSharedDevice } from "../../../test/fixtures/shared-device";
import { getServerIds, readAllEntries, readQueue } from "../../../test/fixtures/sync-queries";
import { waitUntil } from "../../../test/fixtures/wait-until";

let tablet: SharedDevice;

beforeEach(async () => {
  tablet = await startSharedDevice();
  await tablet.signIn("aquarist");
});

describe("start", () => {
  it("resumes the active user without a PIN", async () => {
    await tablet.restart();

    expect(tablet.getSession().userId).toBe(tablet.getUser("aquarist").id);
  });

  it("resumes nobody after a switch", async () => {
    await tablet.auth.signOut();

    await tablet.restart();

    expect(tablet.getState()).toEqual({ status: "signedOut", rejection: null });
  });

  it("keeps the open session when it is called again", async () => {
    const session = tablet.getSession();

    await Promise.all([tablet.auth.start(), tablet.auth.start()]);

    expect(tablet.getSession()).toBe(session);
  });

  it("reports a database that does not open", async () => {
    jest.spyOn(tablet.device, "openDatabase").mockRejectedValueOnce(new Error("disk I/O error"));

    await tablet.restart();

    expect(tablet.getState().status).toBe("databaseFailure");
  });

  it("retries a database that did not open, with its queue intact", async () => {
    tablet.setOnline(false);
    await tablet.saveReading();
    jest.spyOn(tablet.device, "openDatabase").mockRejectedValueOnce(new Error("disk I/O error"));
    await tablet.restart();

    await tablet.auth.start();

    expect(await readQueue(tablet.getSession())).toHaveLength(1);
  });
});

describe("switching user", () => {
  async function switchWithQueuedReading() {
    tablet.setOnline(false);
    const reading = await tablet.saveReading();
    await tablet.auth.signOut();
    tablet.setOnline(true);
    await tablet.signIn("volunteer");
    return reading;
  }

  it("does not sync the previous user's entries", async () => {
    await switchWithQueuedReading();

    expect(getServerIds(tablet.server)).toEqual([]);
  });

  it("syncs them under their author once the author signs in again", async () => {
    const reading = await switchWithQueuedReading();
    await tablet.auth.signOut();

    await tablet.enterPin("aquarist");
    await tablet.sync();

    expect(tablet.server.state.changes).toMatchObject([{ id: reading.id, userId: reading.userId }]);
  });

  it("does not pass on the previous user's permissions offline", async () => {
    await tablet.signIn("volunteer");
    await tablet.signIn("curator");
    tablet.setOnline(false);
    await tablet.auth.signOut();

    await tablet.enterPin("volunteer");

    const { permissions } = tablet.getSession().reference$.peek();
    expect([...permissions]).toEqual(tablet.getUser("volunteer").permissions);
  });

  it("shows another facility's user none of this facility's entries", async () => {
    await tablet.saveReading();
    await tablet.sync();
    const configuration = createDemoConfiguration("Europe/Madrid");
    configuration.facility.name = "Demo Zoo";
    tablet.server = createFakeServer(createFakeFacility(configuration));

    await tablet.signIn("aquarist", { facilityName: "Demo Zoo" });

    expect(await readAllEntries(tablet.getSession())).toEqual([]);
  });
});

describe("failure scenario 2: the login expires with a draft half filled", () => {
  const key = "welfare";
  const values = { scores: [3, 4, null, null] };

  function readDraft() {
    const { database, userId } = tablet.getSession();
    return database.read((connection) => findDraft(connection, { userId, key }));
  }

  beforeEach(async () => {
    const { database, userId } = tablet.getSession();
    await database.write((transaction) =>
      saveDraft(transaction, { userId, key, values, updatedAt: 0 }),
    );
    tablet.server.state.accessTokens.clear();
    tablet.server.state.refreshTokens.clear();
    await tablet.sync();
  });

  it("signs the user out", () => {
    expect(tablet.getState()).toEqual({ status: "signedOut", rejection: "loginExpired" });
  });

  it("gives the draft back to the same user", async () => {
    await tablet.signIn("aquarist");

    expect(await readDraft()).toMatchObject({ values });
  });

  it("does not give the draft to another user", async () => {
    await tablet.signIn("keeper");

    expect(await readDraft()).toBeNull();
  });
});

describe("removing an account", () => {
  const removeAquarist = () => tablet.auth.removeAccount(tablet.getAccount("aquarist").id);

  it("signs the user out and takes the account off the list", async () => {
    await removeAquarist();

    expect(tablet.getState().status).toBe("signedOut");
    expect(tablet.auth.accounts$.peek()).toEqual([]);
  });

  it("revokes its tokens", async () => {
    await removeAquarist();

    await waitUntil(() => tablet.server.state.refreshTokens.size === 0);
    expect(tablet.server.state.accessTokens.size).toBe(0);
  });

  it("revokes its tokens later if the device is offline", async () => {
    tablet.setOnline(false);
    await removeAquarist();
    await tablet.restart();

    tablet.setOnline(true);

    await waitUntil(() => tablet.server.state.refreshTokens.size === 0);
    expect(tablet.server.state.accessTokens.size).toBe(0);
  });

  it("forgets its PIN", async () => {
    await removeAquarist();

    await tablet.signInWithBrowser("aquarist");

    expect(tablet.getState().status).toBe("choosingPin");
  });

  it("is refused while it has an unsynced entry", async () => {
    tablet.setOnline(false);
    await tablet.saveReading();

    expect(await removeAquarist()).toBe("hasUnsyncedWork");
    expect(tablet.getState().status).toBe("signedIn");
  });
});
