-- Up Migration

CREATE TABLE sso_providers (
  organization_id uuid PRIMARY KEY REFERENCES organizations,
  issuer text NOT NULL,
  client_id text NOT NULL,
  encrypted_client_secret bytea NOT NULL,
  is_required boolean NOT NULL DEFAULT false
);

-- A subject is unique only within its issuer, and an issuer is trusted only by its organization.
CREATE TABLE sso_identities (
  organization_id uuid NOT NULL REFERENCES organizations,
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (organization_id, issuer, subject)
);

-- The provider's callback clears state_hash, then sets code_hash and outcome.
CREATE TABLE sso_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES sso_providers ON DELETE CASCADE,
  state_hash bytea UNIQUE,
  nonce text NOT NULL,
  pkce_verifier text NOT NULL,
  device_challenge text NOT NULL,
  code_hash bytea UNIQUE,
  outcome jsonb,
  expires_at timestamptz NOT NULL
);

-- A domain that an organization has yet to prove. Several organizations may claim the same one.
CREATE TABLE domain_claims (
  organization_id uuid PRIMARY KEY REFERENCES organizations,
  domain text NOT NULL,
  token text NOT NULL
);
