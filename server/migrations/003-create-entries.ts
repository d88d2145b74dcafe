import type { Migration } from "../src/database/migrations.js";

// Devices choose the ids, so an id is unique within a facility only. A global key would let one
// facility detect or block another's entry.
const ENTRY_COLUMNS = `
  id uuid NOT NULL,
  facility_id uuid NOT NULL REFERENCES facilities,
  user_id uuid NOT NULL REFERENCES users,
  sequence bigint NOT NULL,
  recorded_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (id, facility_id)`;

// root_entry_id, supersedes_id and reading_id have no foreign key: they can name another user's
// entry that is still queued on a shared device.
const CORRECTION_COLUMNS = `
  root_entry_id uuid,
  correction_reason text,
  is_void boolean NOT NULL`;

/** The view has one row per correction chain: the last correction, or else the original. */
function createCurrentView(tableName: string): string {
  return `
    CREATE INDEX ON ${tableName} (root_entry_id) WHERE root_entry_id IS NOT NULL;

    CREATE VIEW current_${tableName} AS
    SELECT * FROM ${tableName} entry
    WHERE NOT EXISTS (
      SELECT FROM ${tableName} correction
      WHERE correction.root_entry_id = coalesce(entry.root_entry_id, entry.id)
        AND correction.facility_id = entry.facility_id
        AND (entry.root_entry_id IS NULL OR correction.sequence > entry.sequence)
    );`;
}

export const up: Migration = ({ sequelize, transaction }) =>
  sequelize.query(
    `
    -- facility_id has no foreign key, which would be checked once per row: every writer already
    -- holds the lock on the facility's counter.
    CREATE TABLE changes (
      facility_id uuid NOT NULL,
      sequence bigint NOT NULL,
      id uuid NOT NULL,
      parent_id uuid,
      received_at timestamptz NOT NULL,
      payload text NOT NULL,
      PRIMARY KEY (facility_id, sequence),
      UNIQUE (id, facility_id)
    );
    CREATE INDEX ON changes (received_at, facility_id);
    CREATE INDEX ON changes (parent_id) WHERE parent_id IS NOT NULL;

    CREATE TABLE checklist_entries (
      ${ENTRY_COLUMNS},
      template_id uuid NOT NULL,
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      date date NOT NULL,
      item_id uuid NOT NULL REFERENCES checklist_items,
      value jsonb,
      version integer NOT NULL,
      base_version integer NOT NULL,
      supersedes_id uuid
    );
    CREATE INDEX ON checklist_entries (enclosure_id, date, item_id, sequence);
    CREATE INDEX ON checklist_entries (facility_id, date);
    CREATE INDEX ON checklist_entries (item_id);
    CREATE INDEX ON checklist_entries (user_id);

    CREATE TABLE water_readings (
      ${ENTRY_COLUMNS},
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      parameter_id uuid NOT NULL REFERENCES parameters,
      value double precision NOT NULL,
      qualifier text CHECK (qualifier IN ('<', '>')),
      range_min double precision,
      range_max double precision,
      out_of_range boolean NOT NULL,
      note text,
      sampled_at timestamptz NOT NULL,
      ${CORRECTION_COLUMNS}
    );
    CREATE INDEX ON water_readings
      (enclosure_id, parameter_id, least(sampled_at, received_at), sequence);
    CREATE INDEX ON water_readings (facility_id, sampled_at);
    CREATE INDEX ON water_readings (parameter_id);
    CREATE INDEX ON water_readings (user_id);
    ${createCurrentView("water_readings")}

    CREATE TABLE welfare_assessments (
      ${ENTRY_COLUMNS},
      protocol_id uuid NOT NULL REFERENCES welfare_protocols,
      mode text NOT NULL CHECK (mode IN ('single', 'group')),
      assessed_at timestamptz NOT NULL,
      ${CORRECTION_COLUMNS}
    );
    CREATE INDEX ON welfare_assessments (facility_id, assessed_at);
    CREATE INDEX ON welfare_assessments (protocol_id);
    CREATE INDEX ON welfare_assessments (user_id);
    ${createCurrentView("welfare_assessments")}

    CREATE TABLE welfare_subjects (
      assessment_id uuid NOT NULL,
      facility_id uuid NOT NULL,
      animal_id uuid NOT NULL REFERENCES animals,
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      protocol_id uuid NOT NULL,
      effective_at timestamptz NOT NULL,
      sequence bigint NOT NULL,
      PRIMARY KEY (assessment_id, facility_id, animal_id),
      FOREIGN KEY (assessment_id, facility_id) REFERENCES welfare_assessments ON DELETE CASCADE
    );
    CREATE INDEX ON welfare_subjects (animal_id, protocol_id, effective_at, sequence);
    CREATE INDEX ON welfare_subjects (enclosure_id);

    CREATE TABLE welfare_scores (
      id uuid NOT NULL,
      assessment_id uuid NOT NULL,
      facility_id uuid NOT NULL,
      animal_id uuid NOT NULL,
      criterion_id uuid NOT NULL REFERENCES welfare_criteria,
      score integer NOT NULL,
      comment text,
      PRIMARY KEY (assessment_id, facility_id, animal_id, criterion_id),
      FOREIGN KEY (assessment_id, facility_id, animal_id)
        REFERENCES welfare_subjects ON DELETE CASCADE
    );
    CREATE INDEX ON welfare_scores (criterion_id);

    CREATE TABLE enclosure_notes (
      ${ENTRY_COLUMNS},
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      text text NOT NULL,
      reading_id uuid,
      ${CORRECTION_COLUMNS}
    );
    CREATE INDEX ON enclosure_notes (enclosure_id, received_at);
    CREATE INDEX ON enclosure_notes (facility_id, recorded_at);
    CREATE INDEX ON enclosure_notes (user_id);
    ${createCurrentView("enclosure_notes")}
    `,
    { transaction },
  );
