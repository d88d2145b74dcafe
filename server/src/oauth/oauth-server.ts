import OAuth2Server from "@node-oauth/oauth2-server";

import type { Database } from "../database/connect.js";
import type { TokenPair } from "../models/oauth.js";
import { getAccessDenial } from "./access-denial.js";
import { CLIENT_ID } from "./schemas.js";
import {
  addSuccessorPair,
  createLogin,
  deleteSupersededPairs,
  generateToken,
  hashToken,
  type IssuedTokens,
} from "./tokens.js";

export const ACCESS_TOKEN_LIFETIME_SECONDS = 60 * 60;
const REFRESH_TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60;

const client = { id: CLIENT_ID, grants: ["authorization_code", "refresh_token"] };

/** The library's `user`, which it passes from a grant's lookup to `saveToken` and the result. */
export interface Grantee {
  userId: string;
  facilityId: string;
  /** The pair whose refresh token is being exchanged. */
  usedPair?: TokenPair;
}

// Only the token endpoint uses the library, so the model has no methods for the other handlers.
type TokenEndpointModel = Partial<
  OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel
>;

async function loadGrantee({ models }: Database, userId: string): Promise<Grantee> {
  const user = await models.User.findByPk(userId, { rejectOnEmpty: true });
  const denial = getAccessDenial(user);
  if (denial)
    throw new OAuth2Server.OAuthError(denial.description, { name: denial.code, code: 400 });
  return { userId, facilityId: user.facilityId };
}

function createModel(database: Database): TokenEndpointModel {
  const { AuthorizationCode, Login, TokenPair } = database.models;
  return {
    getClient: (clientId) => Promise.resolve(clientId === CLIENT_ID && client),
    generateAccessToken: () => Promise.resolve(generateToken()),
    generateRefreshToken: () => Promise.resolve(generateToken()),

    async getAuthorizationCode(authorizationCode) {
      const code = await AuthorizationCode.findByPk(hashToken(authorizationCode), { raw: true });
      if (!code) return null;
      const user = await loadGrantee(database, code.userId);
      return { ...code, authorizationCode, codeChallengeMethod: "S256", client, user };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const where = { codeHash: hashToken(authorizationCode) };
      return (await AuthorizationCode.destroy({ where })) > 0;
    },

    async getRefreshToken(refreshToken) {
      const pair = await TokenPair.findOne({
        where: { refreshTokenHash: hashToken(refreshToken) },
      });
      const login = pair && (await Login.findByPk(pair.loginId));
      if (!pair || !login) return null;
      const user: Grantee = { ...(await loadGrantee(database, login.userId)), usedPair: pair };
      if (login.isRevoked) return null;
      return { refreshToken, refreshTokenExpiresAt: pair.refreshTokenExpiresAt, client, user };
    },

    async revokeToken({ user }) {
      await deleteSupersededPairs(database, (user as Required<Grantee>).usedPair);
      return true;
    },

    async saveToken(token, _client, user) {
      const { userId, usedPair } = user as Grantee;
      const tokens = token as IssuedTokens;
      if (usedPair) await addSuccessorPair(database, usedPair, tokens);
      else await createLogin(database, userId, tokens);
      return { ...tokens, client, user };
    },
  };
}

export function createOAuthServer(database: Database): OAuth2Server {
  return new OAuth2Server({
    model: createModel(database) as OAuth2Server.AuthorizationCodeModel,
    accessTokenLifetime: ACCESS_TOKEN_LIFETIME_SECONDS,
    refreshTokenLifetime: REFRESH_TOKEN_LIFETIME_SECONDS,
    requirePKCE: true,
    // An app on a phone is a public client: it cannot keep a secret.
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });
}
