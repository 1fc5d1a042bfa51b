-- Up Migration

-- Exactly one row. Every pull cursor carries the epoch, so changing it expires all cursors.
CREATE TABLE sync_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_state DEFAULT VALUES;

CREATE TABLE sync_batches (
  user_id uuid NOT NULL REFERENCES users,
  batch_id uuid NOT NULL,
  -- No foreign key: results for an unknown workspace are stored too.
  workspace_id uuid NOT NULL,
  item_count integer NOT NULL,
  -- { <item index>: { status, code, reason } }. Every other item succeeded.
  failed_results jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, batch_id)
);
CREATE INDEX sync_batches_age_index ON sync_batches (created_at);
