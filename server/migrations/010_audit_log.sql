-- Up Migration

-- Names are copied into each entry, so that a later rename does not change the log.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  organization_id uuid NOT NULL REFERENCES organizations,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  category text NOT NULL,
  action text NOT NULL,
  -- A user or an API key. NULL is the server's operator.
  actor_id uuid,
  actor_name text NOT NULL,
  actor_email text,
  target_id uuid,
  target text NOT NULL,
  workspace_id uuid,
  description text NOT NULL,
  search_words tsvector NOT NULL
);
CREATE INDEX audit_entries_time_index ON audit_entries (organization_id, created_at, id);
CREATE INDEX audit_entries_actor_index ON audit_entries (organization_id, actor_id, created_at, id);
CREATE INDEX audit_entries_action_index ON audit_entries (organization_id, action, created_at, id);
CREATE INDEX audit_entries_category_index
  ON audit_entries (organization_id, category, created_at, id);
CREATE INDEX audit_entries_search_index ON audit_entries USING gin (search_words);

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only, got %', TG_OP;
END
$$;
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
