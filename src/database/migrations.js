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
];
