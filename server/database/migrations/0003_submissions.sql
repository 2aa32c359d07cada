-- Up Migration

CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  uploaded_by uuid NOT NULL REFERENCES users,
  client_ref uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'document', 'report')),
  report_id uuid REFERENCES reports,
  file_name text NOT NULL,
  content_type text NOT NULL,
  byte_count integer NOT NULL,
  content_hash bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (client_ref, uploaded_by)
);
CREATE INDEX files_content_hash_index ON files (content_hash);
CREATE INDEX files_report_index ON files (report_id) WHERE report_id IS NOT NULL;

-- A row starts as a check-in and is immutable once submitted_at is set. A resubmission is a new row.
CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  kind visit_kind NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  client_ref uuid NOT NULL,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  check_in_at timestamptz(3) NOT NULL,
  accuracy_m double precision,
  is_mocked boolean NOT NULL DEFAULT false,
  -- NULL when the site had no coordinates.
  distance_m integer,
  distance_reason text,
  outcome visit_outcome,
  outcome_note text,
  submitted_at timestamptz
);
CREATE INDEX visits_site_index ON visits (site_id, kind, submitted_at);
CREATE INDEX visits_user_index ON visits (user_id, check_in_at);

-- The site's latest submitted recce, whose elements are the site's elements.
ALTER TABLE sites ADD recce_visit_id uuid REFERENCES visits;

CREATE TABLE elements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  visit_id uuid NOT NULL REFERENCES visits,
  position integer NOT NULL,
  type text NOT NULL,
  type_key text COLLATE "C" NOT NULL,
  width_cm integer NOT NULL CHECK (width_cm > 0),
  height_cm integer NOT NULL CHECK (height_cm > 0),
  width_inches numeric,
  height_inches numeric,
  qty integer NOT NULL CHECK (qty > 0),
  notes text NOT NULL DEFAULT '',
  UNIQUE (visit_id, position)
);

-- One row for each element that a deployment visit covers.
CREATE TABLE installations (
  visit_id uuid NOT NULL REFERENCES visits,
  element_id uuid NOT NULL REFERENCES elements,
  install_date date,
  not_installed_reason text,
  remarks text NOT NULL DEFAULT '',
  PRIMARY KEY (visit_id, element_id),
  CHECK ((install_date IS NULL) <> (not_installed_reason IS NULL))
);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  visit_id uuid NOT NULL REFERENCES visits,
  element_id uuid REFERENCES elements,
  file_id uuid NOT NULL REFERENCES files,
  position integer NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  latitude double precision,
  longitude double precision,
  source text NOT NULL CHECK (source IN ('camera', 'gallery'))
);
CREATE INDEX photos_visit_index ON photos (visit_id, position);
CREATE INDEX photos_file_index ON photos (file_id);

-- A design's status and comment are those of its approval.
CREATE TABLE designs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  recce_visit_id uuid NOT NULL REFERENCES visits,
  element_id uuid REFERENCES elements,
  version integer NOT NULL,
  file_id uuid NOT NULL REFERENCES files,
  notes text NOT NULL DEFAULT '',
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (site_id, element_id, version)
);
CREATE INDEX designs_file_index ON designs (file_id);
CREATE INDEX designs_recce_index ON designs (recce_visit_id);

CREATE TABLE costs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects,
  site_id uuid REFERENCES sites,
  category text NOT NULL CHECK (category IN ('material', 'printing', 'labour', 'transport', 'other')),
  amount numeric NOT NULL CHECK (amount > 0),
  description text NOT NULL,
  document_file_id uuid REFERENCES files,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn', 'voided')),
  void_reason text,
  created_by uuid NOT NULL REFERENCES users,
  -- The vendor that the submitter worked for at the time.
  vendor_id uuid REFERENCES vendors,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX costs_project_index ON costs (project_id, created_at, id);
CREATE INDEX costs_site_index ON costs (site_id);
CREATE INDEX costs_document_index ON costs (document_file_id) WHERE document_file_id IS NOT NULL;

CREATE TABLE approvals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  project_id uuid NOT NULL REFERENCES projects,
  site_id uuid REFERENCES sites,
  target_type text NOT NULL CHECK (target_type IN ('recce', 'deploy', 'cost', 'design')),
  -- The ID of the visit, cost or design. Each submission has exactly one approval.
  target_id uuid NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  flags text[] NOT NULL DEFAULT '{}',
  submitted_by uuid NOT NULL REFERENCES users,
  -- The vendor that the submitter worked for at the time.
  vendor_id uuid REFERENCES vendors,
  submitted_at timestamptz(3) NOT NULL DEFAULT now(),
  decided_by uuid REFERENCES users,
  decided_at timestamptz(3),
  comment text
);
CREATE UNIQUE INDEX approvals_pending_visit_unique ON approvals (site_id, target_type)
  WHERE status = 'pending' AND target_type IN ('recce', 'deploy');
CREATE INDEX approvals_pending_index ON approvals (org_id, submitted_at, id) WHERE status = 'pending';
CREATE INDEX approvals_pending_project_index ON approvals (project_id) WHERE status = 'pending';
CREATE INDEX approvals_decided_index ON approvals (org_id, decided_at, id) WHERE status <> 'pending';
CREATE INDEX approvals_site_index ON approvals (site_id);
