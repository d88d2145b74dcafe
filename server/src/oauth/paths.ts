import type { RouteConfig } from "@asteasolutions/zod-to-openapi";

import {
  describeFormBody,
  describeHtmlResponse,
  describeJsonResponse,
  describeProblems,
} from "../openapi/describe.js";
import {
  authorizeQuerySchema,
  credentialsSchema,
  oauthErrorSchema,
  revokeRequestSchema,
  tokenRequestSchema,
  tokenResponseSchema,
} from "./schemas.js";

export const oauthPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/oauth/authorize",
    summary: "The sign-in page",
    security: [],
    request: { query: authorizeQuerySchema },
    responses: {
      200: describeHtmlResponse("The sign-in form."),
      400: describeHtmlResponse("The parameters are invalid. Nothing is redirected."),
    },
  },
  {
    method: "post",
    path: "/oauth/authorize",
    summary: "Submit the sign-in form",
    security: [],
    request: { query: authorizeQuerySchema, body: describeFormBody(credentialsSchema) },
    responses: {
      303: {
        description:
          "To `redirect_uri` with `state`, and `code` or `error` (no_field_access, account_deactivated).",
      },
      400: describeHtmlResponse("The parameters are invalid, or the credentials are wrong."),
      429: describeHtmlResponse("Too many failed attempts."),
    },
  },
  {
    method: "post",
    path: "/oauth/token",
    summary: "Exchange an authorization code or a refresh token",
    security: [],
    request: { body: describeFormBody(tokenRequestSchema) },
    responses: {
      200: describeJsonResponse("A new token pair.", tokenResponseSchema),
      400: describeJsonResponse("A definite rejection.", oauthErrorSchema),
      ...describeProblems(413, 429),
    },
  },
  {
    method: "post",
    path: "/oauth/revoke",
    summary: "End the login that an access or refresh token belongs to",
    security: [],
    request: { body: describeFormBody(revokeRequestSchema) },
    responses: {
      200: { description: "The token is no longer valid, or never was." },
      400: describeJsonResponse("The request is malformed.", oauthErrorSchema),
      ...describeProblems(413, 429),
    },
  },
];
