/**
 * The device's schema. Entry `n` upgrades `user_version` from `n` to `n + 1`.
 * Append only: a released entry never changes, and no entry may drop `outbox` or `failed_entries`.
 */
export const migrations = [
  `
  -- The server's last known state, written only by a pull.
  CREATE TABLE server_records (
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 0,
    previous_data TEXT,
    data TEXT NOT NULL,
    UNIQUE (id, type)
  );

  CREATE TABLE pull_states (
    workspace_id TEXT PRIMARY KEY,
    cursor TEXT,
    phase TEXT NOT NULL DEFAULT 'first' CHECK (phase IN ('first', 'repeat', 'restore', 'complete')),
    sync_epoch TEXT,
    downloaded_row_count INTEGER NOT NULL DEFAULT 0,
    remaining_row_count INTEGER
  );

  -- One entry is one save: the push items for one record.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    workspace_id TEXT NOT NULL,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    batch_id TEXT,
    is_acknowledged INTEGER NOT NULL DEFAULT 0,
    items TEXT NOT NULL
  );
  CREATE INDEX outbox_by_record ON outbox (record_id);
  CREATE INDEX outbox_by_workspace ON outbox (is_acknowledged, workspace_id, sequence);

  CREATE TABLE failed_entries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    workspace_id TEXT NOT NULL,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    field_id TEXT,
    code TEXT NOT NULL,
    reason TEXT NOT NULL,
    labels TEXT NOT NULL,
    items TEXT NOT NULL
  );
  CREATE INDEX failed_entries_by_record ON failed_entries (record_id);

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    data TEXT NOT NULL
  );

  -- The remaining tables are projections of server_records with the outbox applied.
  CREATE TABLE structure (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    data TEXT NOT NULL,
    UNIQUE (id, type)
  );
  CREATE INDEX structure_by_parent ON structure (type, parent_id);

  -- Rows that are not deleted. comparable_values is JSONB keyed by the fields' structure.key.
  CREATE TABLE row_index (
    table_key INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    id TEXT NOT NULL UNIQUE,
    comparable_values BLOB NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (table_key, created_at, id)
  ) WITHOUT ROWID;
  -- Counts a table's rows without reading their values.
  CREATE INDEX row_index_by_table ON row_index (table_key);

  -- Every word that a table's rows have held: the dictionary for correcting a search.
  CREATE TABLE table_words (
    table_key INTEGER NOT NULL,
    word_length INTEGER NOT NULL,
    word TEXT NOT NULL,
    PRIMARY KEY (table_key, word_length, word)
  ) WITHOUT ROWID;
  CREATE TRIGGER delete_table_words AFTER DELETE ON structure BEGIN
    DELETE FROM table_words WHERE table_key = OLD.key;
  END;

  CREATE TABLE latest_rows (
    workspace_id TEXT PRIMARY KEY,
    row_id TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  `,
  `
  -- Files that exist only on this device. The id is the attachment's.
  CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    workspace_id TEXT,
    state TEXT NOT NULL DEFAULT 'picked'
      CHECK (state IN ('picked', 'registered', 'queued', 'failed', 'discarded')),
    path TEXT NOT NULL,
    name TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    width INTEGER,
    height INTEGER,
    created_at TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    failure_reason TEXT
  );

  -- Files that the server also has.
  CREATE TABLE cached_files (
    attachment_id TEXT NOT NULL,
    variant TEXT NOT NULL CHECK (variant IN ('original', 'preview', 'thumbnail')),
    workspace_id TEXT NOT NULL,
    path TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    used_at INTEGER NOT NULL,
    PRIMARY KEY (attachment_id, variant)
  );

  CREATE INDEX attachments_by_time ON server_records (data ->> 'createdAt')
    WHERE type = 'attachment';
  `,
  `
  ALTER TABLE outbox ADD COLUMN queue TEXT NOT NULL DEFAULT 'tables';
  CREATE INDEX outbox_by_queue ON outbox (queue, is_acknowledged, workspace_id, sequence);

  ALTER TABLE failed_entries ADD COLUMN has_messages INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX failed_entries_with_messages ON failed_entries (workspace_id) WHERE has_messages;

  -- A thread is a workspace's chat (row_id is '') or the comments of one row.
  -- is_incoming marks a chat message of another user that is not deleted.
  CREATE TABLE message_index (
    workspace_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL UNIQUE,
    is_deleted INTEGER NOT NULL,
    is_incoming INTEGER NOT NULL,
    mentions_user INTEGER NOT NULL,
    mentioned_ids TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (workspace_id, row_id, position, id)
  ) WITHOUT ROWID;
  CREATE INDEX message_index_incoming
    ON message_index (workspace_id, position, mentions_user, is_incoming) WHERE is_incoming = 1;
  CREATE INDEX message_index_comments ON message_index (row_id, is_deleted) WHERE row_id != '';

  CREATE TABLE notification_index (
    id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    is_read INTEGER NOT NULL
  );
  CREATE INDEX notification_index_by_time ON notification_index (created_at);
  CREATE INDEX notification_index_unread ON notification_index (workspace_id) WHERE is_read = 0;
  `,
  `
  -- The fields of unsent values, kept across a sign-out to label them if they fail.
  CREATE TABLE retained_fields (
    id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    data TEXT NOT NULL
  );
  `,
  `
  -- A projection: the attachments that each live row and message holds.
  CREATE TABLE attachment_uses (
    record_id TEXT NOT NULL,
    attachment_id TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    table_id TEXT,
    PRIMARY KEY (record_id, attachment_id)
  ) WITHOUT ROWID;
  CREATE INDEX attachment_uses_by_attachment ON attachment_uses (attachment_id);
  `,
];
