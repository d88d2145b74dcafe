import { type Request, type Response, Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { createFormParser } from "../middleware/body-parsers.js";
import { createPageErrorHandler } from "../pages/error-page.js";
import { getLanguage } from "../pages/language.js";
import { isPasswordLengthValid } from "../users/password.js";
import {
  type Account,
  renderExpiredLinkPage,
  renderPasswordForm,
  renderSavedPage,
} from "./pages.js";
import { findLinkUser, PASSWORD_LINK_PATH, redeemPasswordLink } from "./password-links.js";
import { passwordFormSchema, passwordLinkQuerySchema } from "./schemas.js";

interface ValidLink extends Account {
  userId: string;
  token: string;
}

export function createPasswordLinkRouter({ config, database }: Dependencies): Router {
  async function findValidLink(request: Request): Promise<ValidLink | null> {
    const token = passwordLinkQuerySchema.safeParse(request.query).data?.token ?? "";
    const user = await findLinkUser(database, token);
    if (!user) return null;
    const facility = await database.models.Facility.findByPk(user.facilityId, {
      rejectOnEmpty: true,
    });
    return { userId: user.id, token, username: user.username, facilityName: facility.name };
  }

  async function showForm(request: Request, response: Response): Promise<void> {
    const language = getLanguage(request);
    const link = await findValidLink(request);
    if (link) response.send(renderPasswordForm(config, language, link));
    else response.status(410).send(renderExpiredLinkPage(config, language));
  }

  async function submitForm(request: Request, response: Response): Promise<void> {
    const language = getLanguage(request);
    const link = await findValidLink(request);
    const { password = "", confirmation } = passwordFormSchema.safeParse(request.body).data ?? {};

    if (link && !isPasswordLengthValid(password)) {
      response.status(400).send(renderPasswordForm(config, language, link, "length"));
    } else if (link && password !== confirmation) {
      response.status(400).send(renderPasswordForm(config, language, link, "mismatch"));
    } else if (link && (await redeemPasswordLink(database, { ...link, password }))) {
      response.send(renderSavedPage(config, language, link));
    } else {
      response.status(410).send(renderExpiredLinkPage(config, language));
    }
  }

  return Router()
    .get(PASSWORD_LINK_PATH, showForm)
    .post(PASSWORD_LINK_PATH, createFormParser(), submitForm)
    .use(createPageErrorHandler(config));
}
