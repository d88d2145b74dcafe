import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { startApp } from "../../../test/app.js";
import { createFacility } from "../../../test/factories.js";

test("ignores case, accents and extra spaces", async () => {
  const { api } = await startApp();
  const suffix = randomUUID();
  const facility = await createFacility({ name: `Acuario de Gijón ${suffix}` });

  const { body } = await api
    .get("/facilities/resolve")
    .query({ name: ` acuario  DE gijon ${suffix} ` });

  expect(body).toEqual({
    id: facility.id,
    name: facility.name,
    timezone: facility.timezone,
    signInUrl: `http://tidefern.test/oauth/authorize?facility_id=${facility.id}`,
  });
});

test.each(["No Such Zoo", "%", " "])("answers facility_not_found for %j", async (name) => {
  const { api } = await startApp();
  await createFacility();

  const { body } = await api.get("/facilities/resolve").query({ name });

  expect(body).toMatchObject({ status: 404, code: "facility_not_found" });
});
