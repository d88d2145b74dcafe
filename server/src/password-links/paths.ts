import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import { describeFormBody, describeHtmlResponse } from "../openapi/describe.js";
import { passwordFormSchema, passwordLinkQuerySchema } from "./schemas.js";

const invalidLinkResponse = describeHtmlResponse("The link is unknown, used or expired.");

export const passwordLinkPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/set-password",
    summary: "The page of a one-time password link",
    security: [],
    request: { query: passwordLinkQuerySchema },
    responses: { 200: describeHtmlResponse("The password form."), 410: invalidLinkResponse },
  },
  {
    method: "post",
    path: "/set-password",
    summary: "Set the password, use up the link and revoke the user's logins",
    security: [],
    request: { query: passwordLinkQuerySchema, body: describeFormBody(passwordFormSchema) },
    responses: {
      200: describeHtmlResponse("The password is set."),
      400: describeHtmlResponse("The password is refused. The link stays valid."),
      410: invalidLinkResponse,
    },
  },
];
