-- Up Migration

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  name text NOT NULL,
  -- mime, byte_count, width and height are the device's claims until is_uploaded.
  mime text NOT NULL,
  byte_count integer NOT NULL,
  width integer,
  height integer,
  is_uploaded boolean NOT NULL,
  has_thumbnail boolean NOT NULL,
  object_key text NOT NULL,
  -- The number of messages that contain it and are not deleted.
  message_count integer NOT NULL,
  -- Never reset, because a row's history can restore a removed file.
  is_used_in_row boolean NOT NULL,
  change_sequence bigint NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX attachments_change_index ON attachments (workspace_id, change_sequence);
