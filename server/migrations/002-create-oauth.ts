import type { Migration } from "../src/database/migrations.js";

export const up: Migration = ({ sequelize, transaction }) =>
  sequelize.query(
    `
    CREATE TABLE authorization_codes (
      code_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      redirect_uri text NOT NULL,
      code_challenge text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON authorization_codes (user_id);

    CREATE TABLE logins (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      is_revoked boolean NOT NULL
    );
    CREATE INDEX ON logins (user_id);

    CREATE TABLE token_pairs (
      id uuid PRIMARY KEY,
      login_id uuid NOT NULL REFERENCES logins ON DELETE CASCADE,
      predecessor_id uuid,
      access_token_hash text NOT NULL UNIQUE,
      access_token_expires_at timestamptz NOT NULL,
      refresh_token_hash text NOT NULL UNIQUE,
      refresh_token_expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON token_pairs (login_id);

    -- The columns and their order are those that rate-limiter-flexible expects.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
    `,
    { transaction },
  );
