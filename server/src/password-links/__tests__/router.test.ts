import { expect, test } from "vitest";

import { startApp } from "../../../test/app.js";
import { database } from "../../../test/database.js";
import { createUser } from "../../../test/factories.js";
import type { User } from "../../models/user.js";
import { verifyPassword } from "../../users/password.js";
import { issuePasswordLink } from "../password-links.js";

const PASSWORD = "correct horse battery";

async function setUpLink(userOverrides: Partial<User> = {}) {
  const app = await startApp();
  const { user, api: userApi } = await app.signIn(userOverrides);
  const linkPath = await issuePasswordLink(database, "", user.id);
  return {
    app,
    user,
    userApi,
    linkPath,
    openLink: () => app.api.get(linkPath),
    submitForm: (password = PASSWORD, confirmation = password) =>
      app.api.post(linkPath).type("form").send({ password, confirmation }),
  };
}

test("sets the password after the link was opened", async () => {
  const { user, openLink, submitForm } = await setUpLink();
  await openLink().expect(200);

  await submitForm().expect(200);

  expect(await verifyPassword(String((await user.reload()).passwordHash), PASSWORD)).toBe(true);
});

test("accepts one of several simultaneous submissions", async () => {
  const { submitForm } = await setUpLink();

  const responses = await Promise.all([submitForm(), submitForm(), submitForm()]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 410, 410]);
});

test("revokes the user's logins", async () => {
  const { userApi, submitForm } = await setUpLink();

  await submitForm();

  expect((await userApi.get("/reference")).status).toBe(401);
});

test.each([
  ["a short password", "short", "short", "between 10 and 200"],
  ["a different confirmation", PASSWORD, `${PASSWORD}!`, "don’t match"],
])("explains %s and keeps the link valid", async (_title, password, confirmation, message) => {
  const { submitForm } = await setUpLink();

  const { text } = await submitForm(password, confirmation).expect(400);

  expect(text).toContain(message);
  await submitForm().expect(200);
});

test("refuses an expired link", async () => {
  const { user, submitForm } = await setUpLink();
  await database.models.PasswordLink.update(
    { expiresAt: new Date(0) },
    { where: { userId: user.id } },
  );

  expect((await submitForm()).status).toBe(410);
});

test("refuses a link after a newer one was issued", async () => {
  const { user, openLink } = await setUpLink();
  await issuePasswordLink(database, "", user.id);

  expect((await openLink()).status).toBe(410);
});

test("refuses the link of a deactivated user", async () => {
  const { submitForm } = await setUpLink({ isActive: false });

  expect((await submitForm()).status).toBe(410);
});

test("shows the username as text", async () => {
  const { openLink } = await setUpLink({ username: '"><script>' });

  expect((await openLink()).text).toContain("&#34;&#62;&#60;script&#62;");
});

test("changes nothing in another facility, whatever token and username come with the link", async () => {
  const { app, user, linkPath } = await setUpLink();
  const otherUser = await createUser({ username: user.username });
  const { api } = await app.signIn({ facilityId: otherUser.facilityId });
  const form = { username: otherUser.username, password: PASSWORD, confirmation: PASSWORD };

  await api.post(linkPath).type("form").send(form).expect(200);

  expect((await otherUser.reload()).passwordHash).toBeNull();
});
