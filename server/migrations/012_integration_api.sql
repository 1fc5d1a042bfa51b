-- Up Migration

-- The keys that have written to a workspace. A pull sends their labels, to name them as authors.
CREATE TABLE workspace_integrations (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  api_key_id uuid NOT NULL REFERENCES api_keys,
  PRIMARY KEY (workspace_id, api_key_id)
);

CREATE INDEX table_rows_creation_index ON table_rows (table_id, created_at, id)
  WHERE deleted_at IS NULL;
