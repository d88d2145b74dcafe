import { expect, test } from "vitest";

import { createTestConfig } from "../../test/config.js";
import { database } from "../../test/database.js";
import { createUser } from "../../test/factories.js";
import { scheduleCleanUp } from "../clean-up.js";
import { createLogger } from "../logger.js";
import { issuePasswordLink } from "../password-links/password-links.js";

const { PasswordLink } = database.models;

test("deletes expired password links at start and keeps valid ones", async () => {
  const [expiredUser, validUser] = [await createUser(), await createUser()];
  const userIds = [expiredUser.id, validUser.id];
  for (const userId of userIds) await issuePasswordLink(database, "", userId);
  await PasswordLink.update({ expiresAt: new Date(0) }, { where: { userId: expiredUser.id } });

  const stopCleanUp = scheduleCleanUp({
    config: createTestConfig(),
    database,
    logger: createLogger("silent"),
  });
  await stopCleanUp();

  expect(await PasswordLink.findAll({ where: { userId: userIds } })).toMatchObject([
    { userId: validUser.id },
  ]);
});
