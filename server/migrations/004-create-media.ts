import type { Migration } from "../src/database/migrations.js";

export const up: Migration = ({ sequelize, transaction }) =>
  sequelize.query(
    `
    CREATE TABLE media_attachments (
      id uuid NOT NULL,
      facility_id uuid NOT NULL REFERENCES facilities,
      user_id uuid NOT NULL REFERENCES users,
      parent_type text NOT NULL,
      parent_id uuid NOT NULL,
      media_kind text NOT NULL CHECK (media_kind IN ('photo', 'video', 'audio')),
      mime_type text NOT NULL,
      bytes integer NOT NULL CHECK (bytes > 0),
      sha256 text NOT NULL,
      duration_ms integer,
      recorded_at timestamptz NOT NULL,
      remote_key text NOT NULL,
      registered_at timestamptz NOT NULL,
      uploaded_at timestamptz,
      PRIMARY KEY (id, facility_id)
    );
    CREATE INDEX ON media_attachments (facility_id, parent_id);
    CREATE INDEX ON media_attachments (user_id);
    CREATE INDEX ON media_attachments (registered_at) WHERE uploaded_at IS NULL;
    `,
    { transaction },
  );
