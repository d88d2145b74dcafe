import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";
import { createAnimal, createEnclosure, createWelfareProtocol } from "../../../test/factories.js";

const { models } = database;

test("500 animals on 20 criteria are stored", async () => {
  const { facilityId, animal, buildAssessment, postEntry } = await setUpFacility();
  const { protocol, criteria } = await createWelfareProtocol({
    facilityId,
    weights: Array(20).fill(1),
  });
  const animals = await models.Animal.bulkCreate(
    Array.from({ length: 500 }, () => ({ ...animal.get(), id: randomUUID() })),
  );
  const animalIds = animals.map(({ id }) => id);
  const scores = animalIds.flatMap((animalId) =>
    criteria.map(({ id }) => ({
      id: randomUUID(),
      animalId,
      criterionId: id,
      score: 5,
      comment: null,
    })),
  );

  await postEntry(buildAssessment({ protocolId: protocol.id, animalIds, scores })).expect(201);

  expect(await models.WelfareScore.count({ where: { facilityId } })).toBe(10_000);
});

test("501 animals are refused with the limit", async () => {
  const { buildAssessment, postEntry } = await setUpFacility();
  const animalIds = Array.from({ length: 501 }, () => randomUUID());

  const response = await postEntry(buildAssessment({ animalIds }));

  expect(response.body.detail).toBe("animalIds: must have at most 500 elements, but has 501");
});

test.each([
  ["below the scale", { score: 0 }, "scores.1.score"],
  ["above the scale", { score: 6 }, "scores.1.score"],
  ["that is no integer", { score: 2.5 }, "scores.1.score"],
  ["for an unknown criterion", { criterionId: randomUUID() }, "scores.1"],
  ["for an animal that is no subject", { animalId: randomUUID() }, "scores.1"],
])("a score %s refuses the whole assessment", async (_title, fields, field) => {
  const { facilityId, buildAssessment, postEntry } = await setUpFacility();
  const assessment = buildAssessment();
  const [first, second] = assessment.scores;

  const response = await postEntry({ ...assessment, scores: [first, { ...second, ...fields }] });

  expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  expect(await models.WelfareAssessment.count({ where: { facilityId } })).toBe(0);
});

test("an unscored criterion is refused", async () => {
  const { buildAssessment, postEntry } = await setUpFacility();
  const assessment = buildAssessment();

  const response = await postEntry({ ...assessment, scores: assessment.scores.slice(1) });

  expect(response.body.errors).toMatchObject([{ field: "scores" }]);
});

test("a criterion that is scored twice is refused", async () => {
  const { buildAssessment, postEntry } = await setUpFacility();
  const assessment = buildAssessment();
  const [first] = assessment.scores;

  const response = await postEntry({ ...assessment, scores: [first, first] });

  expect(response.body.errors).toMatchObject([{ field: "scores.1" }]);
});

test("a repeated animal is refused", async () => {
  const { animal, buildAssessment, postEntry } = await setUpFacility();

  const response = await postEntry(buildAssessment({ animalIds: [animal.id, animal.id] }));

  expect(response.body.errors).toMatchObject([{ field: "animalIds" }]);
});

test("two animals in single mode are refused", async () => {
  const { facilityId, animal, buildAssessment, postEntry } = await setUpFacility();
  const animalIds = [animal.id, (await createAnimal({ facilityId })).id];

  const response = await postEntry(buildAssessment({ mode: "single", animalIds }));

  expect(response.body.errors).toMatchObject([{ field: "animalIds" }]);
});

test("an animal that has moved and was archived is still a valid subject", async () => {
  const { facilityId, animal, buildAssessment, postEntry } = await setUpFacility();
  await animal.update({
    enclosureId: (await createEnclosure({ facilityId })).id,
    isArchived: true,
  });

  expect((await postEntry(buildAssessment())).status).toBe(201);
});
