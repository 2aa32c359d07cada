-- Up Migration

-- A column named *_key or *_keys holds text normalised by toComparisonKey (domain/text.ts), so that
-- comparisons do not depend on the database's locale.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the account is deleted.
  email text UNIQUE,
  auth_provider_id text GENERATED ALWAYS AS ('email:' || email) STORED,
  display_name text,
  is_email_enabled boolean NOT NULL DEFAULT true,
  last_latitude double precision,
  last_longitude double precision,
  last_check_in_at timestamptz(3),
  last_seen_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  -- The name that other members see.
  visible_name text GENERATED ALWAYS AS (coalesce(display_name, email, 'Deleted user')) STORED
);

CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  redeemed_at timestamptz(3)
);
CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email, id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- The first successful result of each write that carried a clientRef.
CREATE TABLE client_requests (
  user_id uuid NOT NULL REFERENCES users,
  client_ref uuid NOT NULL,
  request_hash bytea NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, client_ref)
);

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  currency text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  rights text[] NOT NULL,
  UNIQUE (org_id, name_key)
);

CREATE TABLE vendors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  region text NOT NULL DEFAULT '',
  UNIQUE (org_id, name_key)
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users,
  role_id uuid NOT NULL REFERENCES roles,
  scope_type text NOT NULL CHECK (scope_type IN ('all', 'region', 'sites', 'vendor')),
  scope_ids text[] NOT NULL DEFAULT '{}',
  scope_keys text[] NOT NULL DEFAULT '{}',
  project_ids uuid[] NOT NULL DEFAULT '{}',
  vendor_id uuid REFERENCES vendors,
  active boolean NOT NULL DEFAULT true,
  invited_at timestamptz(3) NOT NULL DEFAULT now(),
  -- NULL until the member first opens this organisation. users.last_seen_at covers every organisation.
  last_seen_at timestamptz(3),
  UNIQUE (user_id, org_id)
);
CREATE INDEX memberships_org_index ON memberships (org_id);
