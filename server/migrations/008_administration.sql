-- Up Migration

ALTER TABLE organizations ADD COLUMN allows_guest_invitations boolean NOT NULL DEFAULT true;

ALTER TABLE users ADD COLUMN last_seen_at timestamptz;
CREATE INDEX users_name_index ON users (organization_id, lower(coalesce(display_name, email)), id);

-- When a revoked session's device first got the answer that makes it erase its data.
ALTER TABLE sessions ADD COLUMN erased_at timestamptz;

-- A deactivated guest keeps the account, and loses access to this organization's workspaces.
CREATE TABLE deactivated_guests (
  organization_id uuid NOT NULL REFERENCES organizations,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (organization_id, user_id)
);

-- One row per workspace and UTC day, so that writers of different workspaces share no row.
CREATE TABLE workspace_activity (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  day date NOT NULL,
  change_count integer NOT NULL,
  message_count integer NOT NULL,
  last_activity_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, day)
);
CREATE INDEX workspace_activity_day_index ON workspace_activity (day);

CREATE INDEX memberships_owner_index ON memberships (workspace_id) INCLUDE (user_id)
  WHERE role = 'owner' AND status = 'active';

CREATE INDEX attachments_storage_index ON attachments (workspace_id) INCLUDE (byte_count)
  WHERE is_uploaded;
