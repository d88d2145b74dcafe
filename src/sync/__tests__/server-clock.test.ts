import { createServerClock } from "@/sync/server-clock";

import { createTestCoreServices } from "../../../test/stand-ins/create-test-core-services";

describe("the server clock", () => {
  it("keeps a correct device clock, however slow the response was", () => {
    const clock = createServerClock(createTestCoreServices());

    clock.recordContact({ sentAt: 1000, serverTime: 1100, receivedAt: 21_000 });

    expect(clock.getOffsetMs()).toBe(0);
  });

  it("corrects a device clock that is behind", () => {
    const clock = createServerClock(createTestCoreServices());

    clock.recordContact({ sentAt: 1000, serverTime: 601_100, receivedAt: 1200 });

    expect(clock.getOffsetMs()).toBe(599_900);
  });

  it("drops the offset when the app returns to the foreground", () => {
    const device = createTestCoreServices();
    const clock = createServerClock(device);
    clock.recordContact({ sentAt: 1000, serverTime: 601_100, receivedAt: 1200 });

    device.lifecycle.setInForeground(true);

    expect(clock.getOffsetMs()).toBe(0);
  });
});
