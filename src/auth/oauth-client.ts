import { createApiClient } from "@/api/api-client";
import { ApiError } from "@/api/api-error";
import { fetchReference } from "@/api/download-requests";
import type { components } from "@/api/schema";
import { LoginRejectedError, type TokenSource } from "@/api/token-source";
import type { LoginRejection } from "@/auth/auth-state";
import type { CoreServices } from "@/device/core-services";
import type { ReferenceData } from "@/domain/reference";

export const CLIENT_ID = "tidefern-app";

const FORM_ENCODING = {
  headers: { "Content-Type": "application/x-www-form-urlencoded" },
  bodySerializer: (body: Record<string, string>) => new URLSearchParams(body).toString(),
};
/** Someone is waiting for this request, and it is the first sign of a missing connection. */
const RESOLVE_TIMEOUT_MS = 10_000;

/** The error codes with which the server definitely refuses a login. */
const REJECTION_BY_ERROR_CODE = new Map<string | null | undefined, LoginRejection>([
  ["invalid_grant", "loginExpired"],
  ["account_deactivated", "accountDeactivated"],
  ["no_field_access", "noFieldAccess"],
]);

export function findLoginRejection(errorCode: string | null | undefined): LoginRejection | null {
  return REJECTION_BY_ERROR_CODE.get(errorCode) ?? null;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type TokenResult =
  { status: "issued"; tokens: Tokens } | { status: "rejected"; rejection: LoginRejection };

/** The requests that run outside a session. Each rejects with an `ApiError` if it has no answer. */
export interface OAuthClient {
  resolveFacility(name: string): Promise<components["schemas"]["ResolvedFacility"]>;
  exchangeCode(code: string, codeVerifier: string): Promise<TokenResult>;
  refreshTokens(refreshToken: string): Promise<TokenResult>;
  revokeToken(token: string): Promise<void>;
  downloadReference(accessToken: string): Promise<ReferenceData>;
}

export function createOAuthClient(device: CoreServices): OAuthClient {
  const api = createApiClient({ device });

  async function requestTokens(body: components["schemas"]["TokenRequest"]): Promise<TokenResult> {
    let oauthErrorCode: string | undefined;
    try {
      const data = await api.request(async (client) => {
        const result = await client.POST("/oauth/token", { body, ...FORM_ENCODING });
        // OAuth errors are not problem documents, so the API client cannot classify them.
        if (result.response.status === 400) {
          oauthErrorCode = (result.error as components["schemas"]["OAuthError"] | undefined)?.error;
        }
        return result;
      });
      // Storing another service's JSON as tokens would end a valid login.
      if (!data.access_token || !data.refresh_token) throw new ApiError("unexpectedResponse");
      return {
        status: "issued",
        tokens: { accessToken: data.access_token, refreshToken: data.refresh_token },
      };
    } catch (error) {
      const rejection = findLoginRejection(oauthErrorCode);
      if (!rejection) throw error;
      return { status: "rejected", rejection };
    }
  }

  return {
    resolveFacility: (name) =>
      api.request((client) => client.GET("/facilities/resolve", { params: { query: { name } } }), {
        timeoutMs: RESOLVE_TIMEOUT_MS,
      }),

    exchangeCode: (code, codeVerifier) =>
      requestTokens({
        grant_type: "authorization_code",
        client_id: CLIENT_ID,
        code,
        code_verifier: codeVerifier,
        redirect_uri: device.signInBrowser.redirectUri,
      }),

    refreshTokens: (refreshToken) =>
      requestTokens({
        grant_type: "refresh_token",
        client_id: CLIENT_ID,
        refresh_token: refreshToken,
      }),

    async revokeToken(token) {
      await api.request(async (client) => {
        const body = { token, client_id: CLIENT_ID };
        const result = await client.POST("/oauth/revoke", { body, ...FORM_ENCODING });
        // A success has no body, which the API client accepts only from a 204.
        return { ...result, data: null };
      });
    },

    async downloadReference(accessToken) {
      const tokenSource: TokenSource = {
        getAccessToken: () => Promise.resolve(accessToken),
        refreshAccessToken: () => Promise.reject(new LoginRejectedError("accessToken was refused")),
      };
      const reference = await fetchReference(createApiClient({ device, tokenSource }));
      if (!reference) throw new ApiError("unexpectedResponse");
      return reference;
    },
  };
}
