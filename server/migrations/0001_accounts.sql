CREATE TYPE user_role AS ENUM ('staff', 'admin');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The opaque user handle that a passkey stores on the device.
    auth_subject uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 80),
    -- Trimmed and in lower case.
    email text UNIQUE,
    role user_role NOT NULL,
    active boolean NOT NULL DEFAULT true,
    -- NULL until the invitation is accepted.
    password_hash text,
    anonymized_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT only_anonymized_user_lacks_email
        CHECK ((email IS NULL) = (anonymized_at IS NOT NULL)),
    CONSTRAINT anonymized_user_cannot_sign_in
        CHECK (anonymized_at IS NULL OR (NOT active AND password_hash IS NULL))
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    refresh_token_hash bytea NOT NULL UNIQUE,
    device_name text,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    -- A revoked session is kept until it expires, so that its device is told why it ended.
    revoked_at timestamptz
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TYPE code_purpose AS ENUM ('invitation', 'password_reset');

CREATE TABLE verification_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    purpose code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    remaining_attempts integer NOT NULL CHECK (remaining_attempts >= 0),
    expires_at timestamptz NOT NULL,
    UNIQUE (user_id, purpose)
);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    credential_id bytea NOT NULL UNIQUE,
    -- A serialized webauthn-rs `Passkey`: the public key and its signature counter.
    credential jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz
);
CREATE INDEX passkeys_user_id ON passkeys (user_id);

CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The user who is registering a passkey; NULL for a sign-in.
    user_id uuid REFERENCES users,
    ceremony_state jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    action text NOT NULL,
    email_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (action, email_hash)
);

CREATE TYPE deletion_state AS ENUM ('open', 'done');

CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    state deletion_state NOT NULL DEFAULT 'open',
    requested_at timestamptz NOT NULL DEFAULT now()
);

-- A row is deleted as soon as the SMTP server accepts it.
CREATE TABLE queued_mail (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The user whose personal data the message contains.
    user_id uuid NOT NULL REFERENCES users,
    -- A message that carries a code is deleted with that code.
    verification_code_id uuid REFERENCES verification_codes ON DELETE CASCADE,
    recipient text NOT NULL,
    reply_to text,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now()
);
