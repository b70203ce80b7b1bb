-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL CHECK (email = lower(email)),
    display_name  text NOT NULL CHECK (display_name <> ''),
    password_hash text,
    apple_subject text UNIQUE,
    created_at    timestamptz NOT NULL,
    CHECK ((password_hash IS NULL) <> (apple_subject IS NULL))
);
-- An Apple user is identified by subject alone, and may share an address with a password user.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE password_hash IS NOT NULL;

CREATE TABLE clinics (
    id           uuid PRIMARY KEY,
    version      integer NOT NULL,
    name         text NOT NULL CHECK (name <> ''),
    kind         text NOT NULL CHECK (kind IN ('practice', 'lab')),
    order_prefix text NOT NULL UNIQUE CHECK (order_prefix ~ '^[A-Z]{2,4}$'),
    time_zone    text NOT NULL,
    address      text NOT NULL,
    phone        text NOT NULL,
    invite_code  text NOT NULL UNIQUE,
    lab_code     text UNIQUE,
    created_at   timestamptz NOT NULL,
    closed_at    timestamptz,
    CHECK ((kind = 'lab') = (lab_code IS NOT NULL))
);

CREATE TABLE members (
    id           uuid PRIMARY KEY,
    version      integer NOT NULL,
    user_id      uuid UNIQUE REFERENCES users,
    clinic_id    uuid NOT NULL REFERENCES clinics,
    display_name text NOT NULL,
    role         text CHECK (role IN ('admin', 'clinician', 'technician')),
    state        text NOT NULL CHECK (state IN ('pending', 'active', 'removed')),
    push_opt_in  boolean NOT NULL,
    last_sync_at timestamptz,
    created_at   timestamptz NOT NULL,
    CHECK ((state = 'pending') = (role IS NULL)),
    CHECK (state = 'removed' OR user_id IS NOT NULL)
);
CREATE INDEX members_clinic_id_index ON members (clinic_id);

CREATE TABLE lab_links (
    id                 uuid PRIMARY KEY,
    version            integer NOT NULL,
    practice_clinic_id uuid NOT NULL REFERENCES clinics,
    lab_clinic_id      uuid NOT NULL REFERENCES clinics,
    created_at         timestamptz NOT NULL,
    unlinked_at        timestamptz,
    UNIQUE (practice_clinic_id, lab_clinic_id)
);
CREATE INDEX lab_links_lab_clinic_id_index ON lab_links (lab_clinic_id);

CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    clinic_id  uuid NOT NULL REFERENCES clinics,
    inviter_id uuid NOT NULL REFERENCES members,
    email      text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name       text NOT NULL,
    family_hash       bytea NOT NULL UNIQUE,
    active_token_hash bytea NOT NULL,
    parent_token_hash bytea,
    former_member_id  uuid REFERENCES members,
    created_at        timestamptz NOT NULL,
    last_used_at      timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE password_resets (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE apple_nonces (
    nonce_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- A token outlives its user until the revocation job has run.
CREATE TABLE apple_tokens (
    id            uuid PRIMARY KEY,
    user_id       uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    refresh_token text NOT NULL
);

CREATE TABLE throttle_counters (
    key_hash      text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE notifications (
    id           uuid PRIMARY KEY,
    sequence     bigint GENERATED ALWAYS AS IDENTITY,
    member_id    uuid NOT NULL REFERENCES members,
    order_number text NOT NULL,
    status       text NOT NULL,
    created_at   timestamptz NOT NULL,
    delivered_at timestamptz
);
CREATE INDEX notifications_member_id_index ON notifications (member_id, created_at);

CREATE TABLE jobs (
    id         uuid PRIMARY KEY,
    kind       text NOT NULL,
    subject_id uuid NOT NULL,
    run_at     timestamptz NOT NULL,
    relayed_at timestamptz
);
CREATE INDEX jobs_run_at_index ON jobs (run_at);
CREATE INDEX jobs_subject_id_index ON jobs (subject_id);

-- At most one row: the JSON body of GET /diagnosis-codes.
CREATE TABLE diagnosis_code_sets (
    is_current boolean PRIMARY KEY DEFAULT true CHECK (is_current),
    version    text NOT NULL,
    body       bytea NOT NULL
);

-- No foreign keys: an entry outlives the user and the record that it names.
CREATE TABLE audit_events (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    clinic_id   uuid,
    user_id     uuid,
    member_id   uuid,
    actor_name  text NOT NULL,
    action      text NOT NULL,
    record_type text NOT NULL,
    record_id   uuid,
    detail      text NOT NULL,
    at          timestamptz NOT NULL
);
CREATE INDEX audit_events_clinic_index ON audit_events (clinic_id, id);
CREATE INDEX audit_events_record_index ON audit_events (clinic_id, record_id, id);
CREATE INDEX audit_events_member_index ON audit_events (clinic_id, member_id, id);
CREATE INDEX audit_events_action_index ON audit_events (clinic_id, action, id);

-- +goose StatementBegin
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_events is insert-only';
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER audit_events_insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
