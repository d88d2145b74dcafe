import { mkdir, readdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect, test } from "vitest";

import { createTestConfig } from "../../test/config.js";
import { database } from "../../test/database.js";
import { createUser } from "../../test/factories.js";
import { setUpOAuthClient } from "../../test/oauth.js";
import { createTemporaryDirectory } from "../../test/temporary-directory.js";
import { scheduleCleanUp } from "../clean-up.js";
import { createLogger } from "../logger.js";
import { issuePasswordLink } from "../password-links/password-links.js";

const { Login, PasswordLink, TokenPair } = database.models;
const PAST_INSTANT = new Date(0);

/** Waits for the run that the schedule makes at start. */
async function runCleanUp(mediaDirectory?: string) {
  const config = createTestConfig({
    mediaDirectory: mediaDirectory ?? (await createTemporaryDirectory()),
  });
  const stopCleanUp = scheduleCleanUp({ config, database, logger: createLogger("silent") });
  await stopCleanUp();
}

test("deletes expired password links and keeps valid ones", async () => {
  const [expiredUser, validUser] = [await createUser(), await createUser()];
  const userIds = [expiredUser.id, validUser.id];
  for (const userId of userIds) await issuePasswordLink(database, "", userId);
  await PasswordLink.update({ expiresAt: PAST_INSTANT }, { where: { userId: expiredUser.id } });

  await runCleanUp();

  expect(await PasswordLink.findAll({ where: { userId: userIds } })).toMatchObject([
    { userId: validUser.id },
  ]);
});

test("deletes a login whose tokens have expired", async () => {
  const { user, signIn } = await setUpOAuthClient();
  await signIn();
  const login = await Login.findOne({ where: { userId: user.id }, rejectOnEmpty: true });
  await TokenPair.update({ refreshTokenExpiresAt: PAST_INSTANT }, { where: { loginId: login.id } });

  await runCleanUp();

  expect(await Login.findByPk(login.id)).toBeNull();
});

test("deletes an abandoned partial upload", async () => {
  const mediaDirectory = await createTemporaryDirectory();
  const filePath = path.join(mediaDirectory, "incoming", "partial");
  await mkdir(path.dirname(filePath));
  await writeFile(filePath, "");
  await utimes(filePath, PAST_INSTANT, PAST_INSTANT);

  await runCleanUp(mediaDirectory);

  expect(await readdir(path.dirname(filePath))).toEqual([]);
});
