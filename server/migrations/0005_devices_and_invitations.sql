-- A session whose client sent no device id counts as a device of its own.
ALTER TABLE sessions ADD COLUMN device_id text NOT NULL DEFAULT gen_random_uuid();

-- The devices that have signed in to an account. Each has its own sign-in limit.
CREATE TABLE known_devices (
    user_id uuid NOT NULL REFERENCES users,
    device_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, device_id)
);

-- The known device or the session that a counter belongs to; empty for all other callers.
ALTER TABLE rate_limits
    ADD COLUMN scope text NOT NULL DEFAULT '',
    DROP CONSTRAINT rate_limits_pkey,
    ADD PRIMARY KEY (action, email_hash, scope);

-- The devices on which the passkey was added or used. NULL for a passkey that predates this
-- column and so may be on any device.
ALTER TABLE passkeys ADD COLUMN device_ids text[];

-- Whether the SMTP server permanently rejected the mail that carried the code.
ALTER TABLE verification_codes ADD COLUMN is_undeliverable boolean NOT NULL DEFAULT false;

-- Maps names that differ only in case, width, spacing or invisible characters to one form.
-- The first class is the control and default-ignorable characters; the second renders as blanks.
CREATE FUNCTION normalize_display_name(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN fold_case(btrim(regexp_replace(
        regexp_replace(
            normalize(value, NFKC),
            '[\u0001-\u001f\u007f-\u009f\u00ad\u034f\u061c\u17b4\u17b5\u180b-\u180f\u200b-\u200f'
            '\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff\ufff0-\ufffc\U0001bca0-\U0001bca3'
            '\U0001d173-\U0001d17a\U000e0000-\U000e0fff]',
            '', 'g'
        ),
        '[\s\u115f\u1160\u2800]+', ' ', 'g'
    )));
