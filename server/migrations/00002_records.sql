-- +goose Up
CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL
);
INSERT INTO sync_epoch (epoch) VALUES (gen_random_uuid());

CREATE TABLE feed_counters (
  clinic_id uuid PRIMARY KEY REFERENCES clinics,
  last_sequence bigint NOT NULL CHECK (last_sequence >= 0)
);

-- payload is the record's JSON as it is sent, or 'null' for a tombstone.
CREATE TABLE feed_entries (
  clinic_id uuid NOT NULL REFERENCES feed_counters,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  sequence bigint NOT NULL,
  payload text NOT NULL,
  PRIMARY KEY (record_id, clinic_id, record_type)
);
CREATE UNIQUE INDEX feed_entries_sequence ON feed_entries (clinic_id, sequence);

-- rejection is null for an applied mutation. It holds ids and codes only.
CREATE TABLE mutation_results (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  rejection json
);

CREATE TABLE order_number_counters (
  clinic_id uuid NOT NULL REFERENCES clinics,
  year integer NOT NULL,
  last_sequence integer NOT NULL CHECK (last_sequence > 0),
  PRIMARY KEY (clinic_id, year)
);

-- References between records are deferred, because a batch writes each table in bulk and in any order. They include
-- clinic_id, so a record cannot refer to another clinic's.

CREATE TABLE catalog_items (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL REFERENCES clinics,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  category text NOT NULL CHECK (category IN ('orthosis', 'prosthesis')),
  name text NOT NULL,
  body_region text NOT NULL,
  lead_time_days integer NOT NULL,
  measurement_template jsonb NOT NULL,
  optional_measurements jsonb NOT NULL,
  options jsonb NOT NULL,
  billing_codes jsonb NOT NULL,
  sort_index integer NOT NULL,
  archived_at timestamptz,
  UNIQUE (clinic_id, id)
);

CREATE TABLE presets (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  catalog_item_id uuid NOT NULL,
  name text NOT NULL,
  options jsonb NOT NULL,
  FOREIGN KEY (clinic_id, catalog_item_id) REFERENCES catalog_items (clinic_id, id) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE fabricators (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL REFERENCES clinics,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('workshop', 'external')),
  phone text NOT NULL,
  email text NOT NULL,
  archived_at timestamptz,
  UNIQUE (clinic_id, id)
);

CREATE TABLE patients (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL REFERENCES clinics,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  first_name text NOT NULL,
  last_name text NOT NULL,
  dob date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('f', 'm', 'x', 'unknown')),
  mrn text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL,
  address text NOT NULL,
  payer text NOT NULL,
  material_allergies text NOT NULL,
  notes text NOT NULL,
  email_opt_in boolean NOT NULL,
  created_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (id, clinic_id)
);
CREATE INDEX patients_deleted_at ON patients (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE evaluations (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  patient_id uuid NOT NULL,
  clinician_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'complete')),
  side text CHECK (side IN ('left', 'right', 'bilateral', 'na')),
  level text NOT NULL,
  diagnoses jsonb NOT NULL,
  catalog_item_ids jsonb NOT NULL,
  weight_kg double precision,
  activity_level text,
  notes text NOT NULL,
  measurements jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  completed_at timestamptz,
  CHECK ((status = 'complete') = (completed_at IS NOT NULL)),
  UNIQUE (patient_id, id),
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients (id, clinic_id) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE scans (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  patient_id uuid NOT NULL,
  evaluation_id uuid NOT NULL,
  body_segment text NOT NULL,
  side text NOT NULL CHECK (side IN ('left', 'right', 'na')),
  source text NOT NULL CHECK (source IN ('lidar', 'import')),
  format text NOT NULL CHECK (format IN ('obj', 'usdz')),
  vertex_count integer NOT NULL,
  captured_at timestamptz NOT NULL,
  landmarks jsonb NOT NULL,
  byte_count bigint NOT NULL CHECK (byte_count > 0),
  sha256 text NOT NULL,
  upload_state text NOT NULL CHECK (upload_state IN ('pending', 'done')),
  file_key uuid UNIQUE,
  CHECK ((upload_state = 'done') = (file_key IS NOT NULL)),
  FOREIGN KEY (patient_id, evaluation_id) REFERENCES evaluations (patient_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX scans_evaluation ON scans (patient_id, evaluation_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  number text NOT NULL,
  patient_id uuid NOT NULL,
  evaluation_id uuid NOT NULL,
  catalog_item_id uuid,
  lab_clinic_id uuid REFERENCES clinics,
  fabricator_id uuid,
  shared_lab_id uuid CHECK (shared_lab_id = lab_clinic_id),
  side text NOT NULL CHECK (side IN ('left', 'right', 'bilateral', 'na')),
  options jsonb NOT NULL,
  lab_instructions text NOT NULL,
  due_date date,
  scan_ids jsonb NOT NULL,
  additional_scan_ids jsonb NOT NULL,
  status text NOT NULL CHECK (
    status IN ('draft', 'submitted', 'in_fabrication', 'ready', 'delivery_scheduled', 'delivered', 'on_hold', 'cancelled')
  ),
  hold_reason text NOT NULL,
  problem text,
  status_before_hold text,
  submission_id uuid,
  snapshot jsonb,
  is_rush boolean NOT NULL,
  promised_date date,
  carrier text NOT NULL,
  tracking_number text NOT NULL,
  billing_codes jsonb NOT NULL,
  source_order_id uuid,
  source_kind text CHECK (source_kind IN ('reorder', 'remake')),
  remake_reason text NOT NULL,
  are_measurements_confirmed boolean NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((status = 'draft') = (snapshot IS NULL)),
  CHECK ((status = 'on_hold') = (status_before_hold IS NOT NULL)),
  CHECK (status <> 'draft' OR shared_lab_id IS NULL),
  CHECK (lab_clinic_id IS NULL OR fabricator_id IS NULL),
  UNIQUE (number),
  UNIQUE (id, clinic_id),
  FOREIGN KEY (patient_id, clinic_id) REFERENCES patients (id, clinic_id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (patient_id, evaluation_id) REFERENCES evaluations (patient_id, id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (clinic_id, catalog_item_id) REFERENCES catalog_items (clinic_id, id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (clinic_id, fabricator_id) REFERENCES fabricators (clinic_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX orders_evaluation ON orders (patient_id, evaluation_id);
CREATE INDEX orders_shared ON orders (clinic_id) WHERE shared_lab_id IS NOT NULL;

-- In order_events and comments, shared_lab_id is the lab that the order was shared with when the row was written.
CREATE TABLE order_events (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL,
  last_mutation_id uuid,
  order_id uuid NOT NULL,
  shared_lab_id uuid,
  action text NOT NULL,
  from_status text NOT NULL,
  to_status text NOT NULL,
  actor_id uuid NOT NULL,
  actor_name text NOT NULL,
  actor_clinic_kind text NOT NULL,
  note text NOT NULL,
  problem text,
  at timestamptz NOT NULL,
  FOREIGN KEY (order_id, clinic_id) REFERENCES orders (id, clinic_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX order_events_order ON order_events (order_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL,
  last_mutation_id uuid,
  order_id uuid NOT NULL,
  shared_lab_id uuid,
  author_id uuid NOT NULL,
  author_name text NOT NULL,
  author_clinic_kind text NOT NULL,
  body text NOT NULL,
  at timestamptz NOT NULL,
  FOREIGN KEY (order_id, clinic_id) REFERENCES orders (id, clinic_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX comments_order ON comments (order_id);

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL,
  last_mutation_id uuid,
  order_id uuid NOT NULL,
  name text NOT NULL,
  mime text NOT NULL,
  created_at timestamptz NOT NULL,
  byte_count bigint NOT NULL CHECK (byte_count > 0),
  sha256 text NOT NULL,
  upload_state text NOT NULL CHECK (upload_state IN ('pending', 'done')),
  file_key uuid UNIQUE,
  CHECK ((upload_state = 'done') = (file_key IS NOT NULL)),
  FOREIGN KEY (order_id, clinic_id) REFERENCES orders (id, clinic_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX attachments_order ON attachments (order_id);

CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  last_mutation_id uuid,
  order_id uuid NOT NULL,
  scheduled_at timestamptz NOT NULL,
  location_type text NOT NULL CHECK (location_type IN ('clinic', 'home', 'facility')),
  address text NOT NULL,
  recipient text NOT NULL,
  note text NOT NULL,
  state text NOT NULL CHECK (state IN ('scheduled', 'delivered', 'failed', 'cancelled')),
  fitting_note text NOT NULL,
  fail_reason text NOT NULL,
  completed_at timestamptz,
  proof_of_delivery jsonb,
  messages jsonb NOT NULL,
  CHECK (proof_of_delivery IS NULL OR state = 'delivered'),
  FOREIGN KEY (order_id, clinic_id) REFERENCES orders (id, clinic_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX deliveries_order ON deliveries (order_id);
CREATE UNIQUE INDEX deliveries_one_scheduled ON deliveries (order_id) WHERE state = 'scheduled';
CREATE INDEX deliveries_scheduled_at ON deliveries (scheduled_at) WHERE state = 'scheduled';

-- +goose Down
DROP TABLE deliveries, attachments, comments, order_events, orders, scans, evaluations, patients, fabricators, presets,
  catalog_items, order_number_counters, mutation_results, feed_entries, feed_counters, sync_epoch;
