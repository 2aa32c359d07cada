-- Up Migration

CREATE TABLE audit_entries (
  -- Orders the entries that one transaction writes.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users,
  project_id uuid REFERENCES projects,
  -- No foreign key: the entries of a deleted site remain.
  site_id uuid,
  action text NOT NULL,
  target_id uuid NOT NULL,
  old_values jsonb,
  new_values jsonb,
  at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX audit_entries_org_index ON audit_entries (org_id, sequence_number);
CREATE INDEX audit_entries_site_index ON audit_entries (site_id) WHERE site_id IS NOT NULL;
CREATE INDEX audit_entries_project_index ON audit_entries (project_id, action) WHERE site_id IS NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('decision', 'assignment', 'visit_outcome', 'cap_warning', 'report')),
  title text NOT NULL,
  body text NOT NULL,
  project_id uuid NOT NULL REFERENCES projects,
  site_id uuid REFERENCES sites ON DELETE CASCADE,
  -- The app path of the subject, for example /sites/<id>.
  subject_path text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3)
);
CREATE INDEX notifications_user_index ON notifications (user_id, org_id, created_at, id);
CREATE INDEX notifications_site_index ON notifications (site_id) WHERE site_id IS NOT NULL;
