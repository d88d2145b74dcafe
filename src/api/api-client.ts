import { gzipSync, strToU8 } from "fflate";
import createClient, { type Client } from "openapi-fetch";

import { ApiError, createResponseError } from "@/api/api-error";
import type { paths } from "@/api/schema";
import { LoginRejectedError, type TokenSource } from "@/api/token-source";
import { isUrlAllowed } from "@/api/url-policy";
import type { CoreServices } from "@/device/core-services";

const DEFAULT_TIMEOUT_MS = 30_000;
const GZIP_LEVEL = 4;

/** The device times at which a request left and its response arrived, and the server's time. */
export interface ServerContact {
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

export interface RequestOptions {
  /** Covers the token refresh and the whole response body. */
  timeoutMs?: number;
}

type SendRequest<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface ApiClient {
  /**
   * Resolves with the response's data, which is undefined for a 204, or rejects with an `ApiError`.
   * After a 401 it refreshes the token and calls `send` once more. A request with the header
   * `Content-Encoding: gzip` has its body compressed.
   */
  request<Data>(send: SendRequest<Data>, options?: RequestOptions): Promise<Data>;
  /** Fails every request in flight, and every later one. */
  close(): void;
}

export interface ApiClientOptions {
  device: Pick<CoreServices, "buildSettings" | "clock" | "fetch">;
  /** Omitted for the routes that need no login. */
  tokenSource?: TokenSource;
  onServerContact?(contact: ServerContact): void;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof LoginRejectedError) return new ApiError("signInRequired", { cause: error });
  // openapi-fetch parses every successful response as JSON.
  const isParseError = (error as Error | undefined)?.name === "SyntaxError";
  return new ApiError(isParseError ? "unexpectedResponse" : "network", { cause: error });
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { device, tokenSource, onServerContact } = options;
  const cancellations = new Set<(error: ApiError) => void>();
  let refresh: { rejectedToken: string; accessToken: Promise<string> } | null = null;
  let isClosed = false;

  /** Concurrent requests that were refused with the same token share one refresh. */
  function refreshAccessToken(source: TokenSource, rejectedToken: string): Promise<string> {
    if (refresh?.rejectedToken !== rejectedToken) {
      const accessToken = source.refreshAccessToken(rejectedToken).finally(() => (refresh = null));
      refresh = { rejectedToken, accessToken };
    }
    return refresh.accessToken;
  }

  async function fetchRequest(request: Request, signal: AbortSignal): Promise<Response> {
    const text = request.method === "GET" ? undefined : await request.text();
    const isCompressed = text && request.headers.get("Content-Encoding") === "gzip";
    const body = isCompressed ? gzipSync(strToU8(text), { level: GZIP_LEVEL }) : text;
    const headers: Record<string, string> = {};
    request.headers.forEach((value, name) => (headers[name] = value));
    if (signal.aborted) throw new ApiError("network");
    return device.fetch(request.url, { method: request.method, headers, body, signal });
  }

  async function sendOnce<Data>(send: SendRequest<Data>, signal: AbortSignal, token?: string) {
    const client = createClient<paths>({
      baseUrl: device.buildSettings.apiUrl,
      headers: { Authorization: token && `Bearer ${token}` },
      fetch: (request) => fetchRequest(request, signal),
    });
    const sentAt = device.clock.now();
    const { data, error, response } = await send(client);
    const serverTime = Date.parse(response.headers.get("Server-Time") ?? "");
    if (serverTime) onServerContact?.({ sentAt, receivedAt: device.clock.now(), serverTime });

    if (!response.ok) throw createResponseError(response.status, error, response.headers);
    if (data === undefined && response.status !== 204) throw new ApiError("unexpectedResponse");
    return data as Data;
  }

  async function sendAuthorized<Data>(send: SendRequest<Data>, signal: AbortSignal) {
    if (!tokenSource) return sendOnce(send, signal);
    const token = await tokenSource.getAccessToken();
    try {
      return await sendOnce(send, signal, token);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "signInRequired")) throw error;
      return sendOnce(send, signal, await refreshAccessToken(tokenSource, token));
    }
  }

  return {
    request(send, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      if (isClosed) return Promise.reject(new ApiError("network"));
      if (!isUrlAllowed(device.buildSettings.apiUrl, device.buildSettings)) {
        return Promise.reject(new ApiError("https_required"));
      }
      const controller = new AbortController();
      // Rejects without waiting for the abort, which does not interrupt a token refresh.
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => cancelRequest(new ApiError("timeout")), timeoutMs);
        function stopTracking() {
          clearTimeout(timer);
          cancellations.delete(cancelRequest);
        }
        function cancelRequest(error: ApiError) {
          reject(error);
          stopTracking();
          controller.abort();
        }
        cancellations.add(cancelRequest);
        sendAuthorized(send, controller.signal)
          .finally(stopTracking)
          .then(resolve, (error: unknown) => reject(toApiError(error)));
      });
    },

    close() {
      isClosed = true;
      cancellations.forEach((cancelRequest) => cancelRequest(new ApiError("network")));
    },
  };
}
