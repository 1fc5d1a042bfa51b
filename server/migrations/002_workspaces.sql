-- Up Migration

CREATE TABLE workspaces (
  id uuid PRIMARY KEY,
  organization_id uuid REFERENCES organizations,
  name text NOT NULL,
  kind text NOT NULL,
  color text NOT NULL,
  template_key text,
  -- The last sequence number assigned to a change. Raised only while this row is locked.
  change_sequence bigint NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX workspaces_organization_index ON workspaces (organization_id);

-- A removed membership is kept, and a new invitation adds a new one.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces,
  user_id uuid REFERENCES users,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invited_by uuid REFERENCES users,
  change_sequence bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (user_id IS NOT NULL OR status <> 'active')
);
CREATE UNIQUE INDEX memberships_email_index ON memberships (email, workspace_id)
  WHERE status <> 'removed';
CREATE INDEX memberships_user_index ON memberships (user_id, workspace_id);
CREATE INDEX memberships_change_index ON memberships (workspace_id, change_sequence);

-- @socket.io/postgres-adapter stores events here that exceed the NOTIFY payload limit.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
