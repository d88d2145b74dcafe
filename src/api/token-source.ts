/**
 * One user's login. Both methods reject with `LoginRejectedError` if the server has definitely
 * refused the login, and with any other error if a later call may succeed.
 */
export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Resolves with the token that replaces `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

export class LoginRejectedError extends Error {
  override name = "LoginRejectedError";
}
