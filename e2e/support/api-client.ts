import { createHash, randomBytes } from "node:crypto";

import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@/api/schema";

import type { Schemas } from "../../dev/api-types";
import { DEMO_FACILITY_NAME, DEMO_PASSWORD } from "../../dev/demo/accounts";

export const CLIENT_ID = "tidefern-app";
const REDIRECT_URI = "app.tidefern://oauth/callback";

export type ApiClient = Client<paths>;

export interface Authorization {
  status: number;
  /** The query of the redirect to the app. It is empty if the server did not redirect. */
  redirectQuery: URLSearchParams;
  state: string;
  codeVerifier: string;
}

export function createApiClient(serverUrl: string, accessToken?: string): ApiClient {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return createClient<paths>({ baseUrl: serverUrl, headers });
}

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
}

/** A URL that the server returns names its public host, which only the browser can resolve. */
export function toLocalUrl(serverUrl: string, publicUrl: string): string {
  const { pathname, search } = new URL(publicUrl);
  return `${serverUrl}${pathname}${search}`;
}

/** Submits the sign-in form without a browser. */
export async function authorizeUser(
  serverUrl: string,
  username: string,
  password = DEMO_PASSWORD,
  facilityName = DEMO_FACILITY_NAME,
): Promise<Authorization> {
  const { data: facility, error } = await createApiClient(serverUrl).GET("/facilities/resolve", {
    params: { query: { name: facilityName } },
  });
  if (!facility) throw new Error(`GET /facilities/resolve failed: ${JSON.stringify(error)}`);

  const state = randomBytes(16).toString("hex");
  const codeVerifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    response_type: "code",
    client_id: CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    state,
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
  });
  const url = `${toLocalUrl(serverUrl, facility.signInUrl)}&${query}`;
  const { status, headers } = await postForm(url, { username, password });
  const redirectQuery = new URL(headers.get("Location") ?? REDIRECT_URI).searchParams;
  return { status, redirectQuery, state, codeVerifier };
}

export function exchangeCode(serverUrl: string, authorization: Authorization): Promise<Response> {
  return postForm(`${serverUrl}/oauth/token`, {
    grant_type: "authorization_code",
    client_id: CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    code: authorization.redirectQuery.get("code") ?? "",
    code_verifier: authorization.codeVerifier,
  });
}

export async function requestTokens(
  serverUrl: string,
  username: string,
  facilityName = DEMO_FACILITY_NAME,
): Promise<Schemas["TokenResponse"]> {
  const response = await exchangeCode(
    serverUrl,
    await authorizeUser(serverUrl, username, DEMO_PASSWORD, facilityName),
  );
  if (!response.ok) throw new Error(`Sign-in of "${username}" failed: ${await response.text()}`);
  return (await response.json()) as Schemas["TokenResponse"];
}

export async function signInToApi(serverUrl: string, username: string): Promise<ApiClient> {
  return createApiClient(serverUrl, (await requestTokens(serverUrl, username)).access_token);
}
