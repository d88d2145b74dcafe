import type { Migration } from "../src/database/migrations.js";

export const up: Migration = ({ sequelize, transaction }) =>
  sequelize.query(
    `
    CREATE TABLE facilities (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      name_key text NOT NULL UNIQUE,
      timezone text NOT NULL,
      reference_revision uuid NOT NULL
    );

    CREATE TABLE change_counters (
      facility_id uuid PRIMARY KEY REFERENCES facilities,
      last_sequence bigint NOT NULL DEFAULT 0
    );

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      username text NOT NULL,
      display_name text NOT NULL,
      roles text[] NOT NULL,
      permissions text[] NOT NULL,
      password_hash text,
      is_active boolean NOT NULL,
      UNIQUE (facility_id, username)
    );

    CREATE TABLE enclosures (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      name text NOT NULL,
      type text NOT NULL CHECK (type IN ('exhibit', 'tank', 'holding')),
      habitat text,
      sort_order integer NOT NULL,
      assigned_user_ids uuid[] NOT NULL,
      is_archived boolean NOT NULL
    );
    CREATE INDEX ON enclosures (facility_id);

    CREATE TABLE animals (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      identifier text NOT NULL,
      taxon text NOT NULL,
      common_name text,
      is_group boolean NOT NULL,
      count integer NOT NULL CHECK (count >= 0),
      is_archived boolean NOT NULL
    );
    CREATE INDEX ON animals (facility_id);
    CREATE INDEX ON animals (enclosure_id);

    CREATE TABLE parameters (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      name text NOT NULL,
      unit text NOT NULL,
      min double precision,
      max double precision CHECK (min <= max),
      decimals integer NOT NULL,
      measurement_type text,
      sort_order integer NOT NULL,
      is_archived boolean NOT NULL
    );
    CREATE INDEX ON parameters (facility_id);

    CREATE TABLE enclosure_parameters (
      facility_id uuid NOT NULL REFERENCES facilities,
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      parameter_id uuid NOT NULL REFERENCES parameters,
      min double precision,
      max double precision CHECK (min <= max),
      interval_days integer CHECK (interval_days > 0),
      PRIMARY KEY (enclosure_id, parameter_id)
    );
    CREATE INDEX ON enclosure_parameters (facility_id);
    CREATE INDEX ON enclosure_parameters (parameter_id);

    CREATE TABLE checklist_templates (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      name text NOT NULL,
      enclosure_ids uuid[] NOT NULL,
      weekdays integer[],
      sort_order integer NOT NULL,
      is_archived boolean NOT NULL
    );
    CREATE INDEX ON checklist_templates (facility_id);

    CREATE TABLE checklist_items (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      template_id uuid NOT NULL REFERENCES checklist_templates,
      label text NOT NULL,
      kind text NOT NULL CHECK (kind IN ('bool', 'number', 'text', 'choice')),
      unit text,
      choices text[],
      required boolean NOT NULL,
      expected_value jsonb,
      min double precision,
      max double precision CHECK (min <= max),
      sort_order integer NOT NULL,
      is_archived boolean NOT NULL
    );
    CREATE INDEX ON checklist_items (facility_id);
    CREATE INDEX ON checklist_items (template_id);

    CREATE TABLE checklist_requirements (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      item_id uuid NOT NULL REFERENCES checklist_items,
      enclosure_id uuid NOT NULL REFERENCES enclosures,
      weekdays integer[],
      start_date date NOT NULL,
      end_date date
    );
    CREATE INDEX ON checklist_requirements (facility_id);
    CREATE INDEX ON checklist_requirements (item_id);
    CREATE INDEX ON checklist_requirements (enclosure_id);

    CREATE TABLE welfare_protocols (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      name text NOT NULL,
      scale_min integer NOT NULL,
      scale_max integer NOT NULL CHECK (scale_min < scale_max),
      score_direction text NOT NULL CHECK (score_direction IN ('higherIsBetter', 'lowerIsBetter')),
      score_labels text[],
      interval_days integer CHECK (interval_days > 0),
      sort_order integer NOT NULL,
      is_archived boolean NOT NULL
    );
    CREATE INDEX ON welfare_protocols (facility_id);

    CREATE TABLE welfare_criteria (
      id uuid PRIMARY KEY,
      facility_id uuid NOT NULL REFERENCES facilities,
      protocol_id uuid NOT NULL REFERENCES welfare_protocols,
      label text NOT NULL,
      weight double precision NOT NULL CHECK (weight >= 0),
      sort_order integer NOT NULL
    );
    CREATE INDEX ON welfare_criteria (facility_id);
    CREATE INDEX ON welfare_criteria (protocol_id);
    `,
    { transaction },
  );
