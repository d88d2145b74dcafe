import { randomUUID } from "node:crypto";

import { findByName, findUser } from "../../demo/facility-definitions";
import { createFakeFacility } from "../create-fake-facility";
import { createFakeServer, SLOW_RESPONSE_DELAY_MS } from "../create-fake-server";

function createFixture() {
  const server = createFakeServer(createFakeFacility());
  const userId = findUser(server.state, "aquarist").id;
  const template = findByName(server.state.templates, "Morning round");
  const postAnswer = () =>
    server.fetch("http://fake.test/checklist-entries", {
      method: "POST",
      headers: { Authorization: `Bearer ${server.issueTokens(userId).access_token}` },
      body: JSON.stringify({
        kind: "checklist",
        id: randomUUID(),
        userId,
        recordedAt: "2027-01-10T16:00:00.000Z",
        templateId: template.id,
        enclosureId: template.enclosureIds[0],
        date: "2027-01-10",
        itemId: template.items[0]?.id,
        value: true,
        baseVersion: 0,
        supersedesId: null,
      }),
    });
  return { server, switches: server.state.switches, postAnswer };
}

it("accepts an answer with every switch off", async () => {
  const { postAnswer } = createFixture();

  expect((await postAnswer()).status).toBe(201);
});

it("fails like the network with the offline switch on", async () => {
  const { switches, postAnswer } = createFixture();
  switches.offline = true;

  await expect(postAnswer()).rejects.toThrow("Network request failed");
});

it("answers 403 with the forbidden switch on", async () => {
  const { switches, postAnswer } = createFixture();
  switches.forbidden = true;

  expect(await (await postAnswer()).json()).toMatchObject({ status: 403, code: "forbidden" });
});

it("answers 409 with a colleague's other value with the conflict switch on", async () => {
  const { switches, postAnswer } = createFixture();
  switches.conflict = true;

  expect(await (await postAnswer()).json()).toMatchObject({
    status: 409,
    current: { value: false, version: 1 },
  });
});

it("outlasts a shorter timeout with the slow switch on", async () => {
  const { server, switches } = createFixture();
  switches.slow = true;

  const signal = AbortSignal.timeout(SLOW_RESPONSE_DELAY_MS / 100);

  await expect(server.fetch("http://fake.test/health", { signal })).rejects.toMatchObject({
    name: "AbortError",
  });
});
