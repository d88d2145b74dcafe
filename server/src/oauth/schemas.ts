import { z } from "zod";

import { createTextSchema, uuidSchema } from "../validation/scalars.js";

export const CLIENT_ID = "tidefern-app";

const tokenSchema = createTextSchema(256).min(1);
const redirectUriSchema = createTextSchema(2000).min(1);

export const authorizeQuerySchema = z.object({
  facility_id: uuidSchema,
  response_type: z.literal("code"),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: redirectUriSchema,
  state: z.string().regex(/^[\x20-\x7e]{1,512}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
  ui_locales: createTextSchema(100).optional().describe("`en` or `es`. Default: Accept-Language."),
  login_hint: createTextSchema(254).optional().describe("Prefills the username."),
});

export const credentialsSchema = z.object({
  username: createTextSchema(254),
  password: createTextSchema(1024),
});

export const tokenRequestSchema = z
  .discriminatedUnion("grant_type", [
    z.object({
      grant_type: z.literal("authorization_code"),
      client_id: z.string(),
      code: tokenSchema,
      code_verifier: tokenSchema,
      redirect_uri: redirectUriSchema,
    }),
    z.object({
      grant_type: z.literal("refresh_token"),
      client_id: z.string(),
      refresh_token: tokenSchema,
    }),
  ])
  .meta({ id: "TokenRequest" });

export const tokenResponseSchema = z
  .object({
    access_token: z.string(),
    token_type: z.literal("Bearer"),
    expires_in: z.int(),
    refresh_token: z.string(),
    user_id: uuidSchema,
    facility_id: uuidSchema,
  })
  .meta({ id: "TokenResponse" });

export const revokeRequestSchema = z
  .object({ token: tokenSchema, client_id: z.string().optional() })
  .meta({ id: "RevokeRequest" });

export const oauthErrorSchema = z
  .object({
    error: z.enum([
      "invalid_request",
      "invalid_client",
      "invalid_grant",
      "unsupported_grant_type",
      "account_deactivated",
      "no_field_access",
    ]),
    error_description: z.string(),
  })
  .meta({ id: "OAuthError" });

export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
