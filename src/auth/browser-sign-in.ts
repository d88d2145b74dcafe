import { ApiError, type ApiErrorCode } from "@/api/api-error";
import { isUrlAllowed } from "@/api/url-policy";
import type { LoginRejection } from "@/auth/auth-state";
import { CLIENT_ID, findLoginRejection, type OAuthClient, type Tokens } from "@/auth/oauth-client";
import { createCodeChallenge, createUrlSafeSecret } from "@/auth/pkce";
import type { CoreServices } from "@/device/core-services";
import type { ReferenceData } from "@/domain/reference";

export interface SignInRequest {
  facilityName: string;
  /** The language of the sign-in page. */
  language?: string;
  /** Prefills the sign-in page. Anyone may still sign in on it. */
  username?: string;
}

export type SignInFailure =
  | LoginRejection
  | "canceled"
  | "facilityNotFound"
  | "offline"
  | "serverUnavailable"
  | "insecureAddress"
  | "invalidResponse";

/** A login that the server has just issued, and that the device has not stored yet. */
export interface NewLogin {
  tokens: Tokens;
  reference: ReferenceData;
}

export type BrowserSignInResult =
  { status: "authenticated"; login: NewLogin } | { status: "failed"; failure: SignInFailure };

const FAILURE_BY_ERROR_CODE: Partial<Record<ApiErrorCode, SignInFailure>> = {
  facility_not_found: "facilityNotFound",
  // The server refuses a name that no facility can have, such as one with a control character.
  validation_failed: "facilityNotFound",
  https_required: "insecureAddress",
  network: "offline",
  timeout: "offline",
  unexpectedResponse: "offline",
  unavailable: "serverUnavailable",
};

function createFailure(failure: SignInFailure): BrowserSignInResult {
  return { status: "failed", failure };
}

async function runAuthorizationFlow(
  { buildSettings, random, signInBrowser }: CoreServices,
  oauth: OAuthClient,
  { facilityName, language, username }: SignInRequest,
): Promise<BrowserSignInResult> {
  const { signInUrl } = await oauth.resolveFacility(facilityName.trim());
  if (!isUrlAllowed(signInUrl, buildSettings)) return createFailure("insecureAddress");

  const state = createUrlSafeSecret(random);
  const codeVerifier = createUrlSafeSecret(random);
  const query = new URLSearchParams({
    response_type: "code",
    client_id: CLIENT_ID,
    redirect_uri: signInBrowser.redirectUri,
    state,
    code_challenge: createCodeChallenge(codeVerifier),
    code_challenge_method: "S256",
    ...(language && { ui_locales: language }),
    ...(username && { login_hint: username }),
  });
  // `signInUrl` already has a query, which names the facility.
  const returnUrl = await signInBrowser.open(`${signInUrl}&${query.toString()}`);
  if (returnUrl === null) return createFailure("canceled");

  const { searchParams } = new URL(returnUrl);
  if (searchParams.get("state") !== state) return createFailure("invalidResponse");
  const code = searchParams.get("code");
  if (code === null) {
    return createFailure(findLoginRejection(searchParams.get("error")) ?? "invalidResponse");
  }

  const result = await oauth.exchangeCode(code, codeVerifier);
  if (result.status === "rejected") return createFailure(result.rejection);
  const reference = await oauth.downloadReference(result.tokens.accessToken);
  return { status: "authenticated", login: { tokens: result.tokens, reference } };
}

/** Runs the authorization code flow with PKCE in the system browser. It stores nothing. */
export async function authenticateInBrowser(
  device: CoreServices,
  oauth: OAuthClient,
  request: SignInRequest,
): Promise<BrowserSignInResult> {
  try {
    return await runAuthorizationFlow(device, oauth, request);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createFailure(FAILURE_BY_ERROR_CODE[error.code] ?? "invalidResponse");
  }
}
