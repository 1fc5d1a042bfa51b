-- Up Migration

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  -- Set for a comment.
  row_id uuid REFERENCES table_rows,
  reply_to_id uuid,
  author_id uuid NOT NULL,
  body text NOT NULL,
  attachment_ids uuid[] NOT NULL,
  mentions uuid[] NOT NULL,
  -- Everyone who was ever notified of this message, so that an edit notifies nobody twice.
  notified_user_ids uuid[] NOT NULL,
  -- { <emoji>: [<user id>] }
  reactions jsonb NOT NULL,
  -- The change sequence at creation. It is the order that every device shows.
  sequence bigint NOT NULL,
  -- The approximate size as JSON. It bounds a pull page without reading the body.
  byte_count integer NOT NULL,
  change_sequence bigint NOT NULL,
  sent_at timestamptz NOT NULL,
  edited_at timestamptz,
  deleted_at timestamptz
);
CREATE INDEX messages_change_index ON messages (workspace_id, change_sequence);
CREATE INDEX messages_chat_index ON messages (workspace_id, sequence) WHERE row_id IS NULL;
CREATE INDEX messages_row_index ON messages (row_id) WHERE row_id IS NOT NULL;

CREATE TABLE read_markers (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  user_id uuid NOT NULL REFERENCES users,
  sequence bigint NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (workspace_id, user_id)
);
