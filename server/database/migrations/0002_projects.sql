-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  client text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  currency text NOT NULL,
  cost_cap numeric NOT NULL CHECK (cost_cap > 0),
  committed_cost numeric NOT NULL DEFAULT 0 CHECK (committed_cost BETWEEN 0 AND cost_cap),
  status text NOT NULL CHECK (status IN ('draft', 'active', 'closed')),
  requires_design_approval boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX projects_org_index ON projects (org_id, created_at, id);

CREATE TYPE visit_kind AS ENUM ('recce', 'deploy');
CREATE TYPE visit_outcome AS ENUM ('store_closed', 'store_refused', 'store_not_found');
-- A rejection is stored as 'draft' or 'in_progress' together with sites.rejection_kind.
CREATE TYPE recce_status AS ENUM ('not_started', 'draft', 'submitted', 'approved');
CREATE TYPE deploy_status AS ENUM ('blocked', 'pending', 'in_progress', 'submitted', 'completed');

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  recce_status recce_status NOT NULL DEFAULT 'not_started',
  deploy_status deploy_status NOT NULL DEFAULT 'blocked',
  is_cancelled boolean NOT NULL DEFAULT false,
  rejection_kind visit_kind,
  -- Set by a visit that could not be completed, and cleared by the next submission.
  outcome visit_outcome,
  assignee_id uuid REFERENCES users,
  vendor_id uuid REFERENCES vendors,
  latitude double precision CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision CHECK (longitude BETWEEN -180 AND 180),
  region text NOT NULL DEFAULT '',
  region_key text COLLATE "C" NOT NULL DEFAULT '',
  store_id text NOT NULL,
  store_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  city text NOT NULL DEFAULT '',
  -- Store ID, name and city, from buildSearchKey (domain/sites.ts).
  search_key text NOT NULL,
  address text NOT NULL DEFAULT '',
  contact_role text NOT NULL DEFAULT '',
  contact_phone text NOT NULL DEFAULT '',
  rejection_comment text,
  CHECK ((latitude IS NULL) = (longitude IS NULL)),
  CONSTRAINT sites_store_key_unique UNIQUE (project_id, store_key)
);
CREATE INDEX sites_search_index ON sites USING gin (search_key gin_trgm_ops);
-- Serves status counts as an index-only scan. Being partial also keeps the planner from choosing it for a look-up by
-- store_key in a project that the statistics do not cover yet, which would make an import quadratic.
CREATE INDEX sites_progress_index
  ON sites (project_id, recce_status, deploy_status, rejection_kind, vendor_id, region_key) WHERE NOT is_cancelled;
CREATE INDEX sites_assignee_index ON sites (assignee_id, project_id, store_key) WHERE assignee_id IS NOT NULL;
-- id lets a vendor's scope be checked without reading the table.
CREATE INDEX sites_vendor_index ON sites (vendor_id, project_id, store_key) INCLUDE (id) WHERE vendor_id IS NOT NULL;

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX comments_site_index ON comments (site_id, created_at, id);

CREATE TABLE rates (
  project_id uuid NOT NULL REFERENCES projects,
  type_key text COLLATE "C" NOT NULL,
  type text NOT NULL,
  position integer NOT NULL,
  unit text NOT NULL CHECK (unit IN ('sq_ft', 'sq_m', 'piece')),
  rate numeric CHECK (rate > 0),
  PRIMARY KEY (project_id, type_key)
);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects,
  requested_by uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('recce_deck', 'completion_deck', 'tracker')),
  filter jsonb NOT NULL,
  time_zone text NOT NULL,
  -- What the requester could see when the job started, from computeAccessHash (server/features/reports/access.ts).
  access_hash bytea,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'running', 'completed', 'failed')),
  site_count integer NOT NULL DEFAULT 0,
  processed_site_count integer NOT NULL DEFAULT 0,
  failure_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  progressed_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX reports_requester_index ON reports (requested_by, project_id, created_at, id);
