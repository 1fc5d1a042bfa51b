-- Up Migration

-- created_by, updated_by and changed_by have no foreign key: an actor need not be a user.

CREATE TABLE data_tables (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  name text NOT NULL,
  position integer NOT NULL,
  group_field_id uuid,
  -- These count the records that are not deleted, so that checking a limit needs no scan.
  field_count integer NOT NULL DEFAULT 0,
  row_count integer NOT NULL DEFAULT 0,
  change_sequence bigint NOT NULL,
  created_by uuid NOT NULL,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (workspace_id, id)
);

CREATE TABLE fields (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  table_id uuid NOT NULL,
  name text NOT NULL,
  type text NOT NULL,
  required boolean NOT NULL,
  options jsonb NOT NULL,
  position integer NOT NULL,
  revision_id uuid,
  conversion jsonb,
  change_sequence bigint NOT NULL,
  created_by uuid NOT NULL,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  FOREIGN KEY (workspace_id, table_id) REFERENCES data_tables (workspace_id, id)
);
CREATE INDEX fields_change_index ON fields (workspace_id, change_sequence);
CREATE INDEX fields_table_index ON fields (table_id);

CREATE TABLE table_rows (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  table_id uuid NOT NULL,
  version integer NOT NULL,
  -- { <field id>: { data, updatedAt, updatedBy } }
  field_values jsonb NOT NULL,
  -- The approximate size of field_values as JSON. It bounds a pull page without reading them.
  byte_count integer NOT NULL,
  change_sequence bigint NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  FOREIGN KEY (workspace_id, table_id) REFERENCES data_tables (workspace_id, id)
);
CREATE INDEX table_rows_change_index ON table_rows (workspace_id, change_sequence);
CREATE INDEX table_rows_table_index ON table_rows (table_id, id);

-- One entry per changed value. The values that a row was created with have no entry: each is the
-- previous_data of the field's first entry, or else still the current value.
CREATE TABLE value_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  row_id uuid NOT NULL REFERENCES table_rows ON DELETE CASCADE,
  field_id uuid NOT NULL,
  row_version integer NOT NULL,
  previous_data jsonb,
  data jsonb,
  -- { type, options } of the field before a type change. NULL for an ordinary edit.
  previous_field jsonb,
  changed_by uuid NOT NULL,
  changed_at timestamptz NOT NULL
);
CREATE INDEX value_history_row_index ON value_history (row_id, id);
