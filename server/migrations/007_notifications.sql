-- Up Migration

ALTER TABLE users ADD COLUMN emails_notifications boolean NOT NULL DEFAULT true;

-- A notification holds no text, so deleting its target leaves nothing to erase here.
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  row_id uuid,
  actor_id uuid,
  is_read boolean NOT NULL,
  is_mailed boolean NOT NULL DEFAULT false,
  change_sequence bigint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_change_index ON notifications (workspace_id, user_id, change_sequence);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
