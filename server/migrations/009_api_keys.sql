-- Up Migration

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations,
  label text NOT NULL,
  key_hash bytea NOT NULL UNIQUE,
  -- The first characters of the key, so that an admin can tell which key a system holds.
  key_prefix text NOT NULL,
  is_read_only boolean NOT NULL,
  -- NULL means every workspace of the organization, later ones too.
  workspace_ids uuid[],
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz,
  revoked_at timestamptz,
  -- When a use after revocation was last written to the audit log.
  refusal_audited_at timestamptz
);
CREATE INDEX api_keys_organization_index ON api_keys (organization_id, created_at, id);
