import type { Migration } from "../src/database/migrations.js";

export const up: Migration = ({ sequelize, transaction }) =>
  sequelize.query(
    `
    CREATE TABLE password_links (
      user_id uuid PRIMARY KEY REFERENCES users,
      token_hash text NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL
    );
    `,
    { transaction },
  );
