-- Both extensions are trusted, so a database owner who is not a superuser can create them.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Text comparison

-- The ICU collation makes the result independent of the database locale. Upper case, unlike lower
-- case, maps each of the pairs ß/ss, ς/σ and ı/i to one form.
CREATE FUNCTION fold_case(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN upper(normalize(value, NFC) COLLATE "und-x-icu");

-- The ranges are the combining diacritics, the Hebrew points and the Arabic vowel marks.
CREATE FUNCTION remove_combining_marks(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN regexp_replace(
        normalize(value, NFKD),
        '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]', '', 'g'
    );

-- unaccent() covers the characters that have no decomposition, such as ł, ø and curly quotes.
-- PL/pgSQL keeps its plan between calls, whereas a SQL function would be planned for each search.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
    -- pg_restore runs with an empty search path.
    SET search_path FROM CURRENT AS $$
BEGIN
    RETURN fold_case(regexp_replace(unaccent(remove_combining_marks(value)), '\s+', ' ', 'g'));
END
$$;

-- Returns a LIKE pattern that matches `term` literally, or NULL if nothing of `term` is left.
-- Escaping comes last because normalization can produce a wildcard, as in ％ to %.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
    RETURN '%' || regexp_replace(nullif(normalize_search_text(term), ''), '[\\%_]', '\\\&', 'g') || '%';
END
$$;

-- School

-- Each currency that the school has used. Its exponent is fixed at first use, so that a later
-- revision of ISO 4217 cannot change the value of a stored amount.
CREATE TABLE currencies (
    code text COLLATE "C" PRIMARY KEY CHECK (code ~ '^[A-Z]{3}$'),
    exponent smallint NOT NULL CHECK (exponent IN (0, 2)),
    UNIQUE (code, exponent)
);

INSERT INTO currencies (code, exponent) VALUES ('USD', 2);

CREATE TABLE settings (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    school_name text NOT NULL CHECK (char_length(school_name) BETWEEN 1 AND 80),
    currency text COLLATE "C" NOT NULL,
    currency_exponent smallint NOT NULL,
    time_zone text NOT NULL,
    closed_through_date date,
    setup_completed boolean NOT NULL DEFAULT false,
    FOREIGN KEY (currency, currency_exponent) REFERENCES currencies (code, exponent)
);

INSERT INTO settings (school_name, currency, currency_exponent, time_zone)
VALUES ('Music School', 'USD', 2, 'UTC');

CREATE TABLE closing_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    previous_date date,
    closed_through_date date,
    actor_id uuid NOT NULL REFERENCES users,
    at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CHECK (previous_date IS DISTINCT FROM closed_through_date)
);

CREATE TYPE transaction_type AS ENUM ('income', 'expense');

CREATE TYPE category_icon AS ENUM (
    'music_note', 'person_add', 'guitar', 'ticket', 'cash', 'building', 'payroll', 'megaphone',
    'bolt', 'piano', 'wrench', 'book', 'dots', 'violin', 'microphone', 'gift', 'certificate', 'car',
    'food', 'laptop', 'shield', 'broom', 'bank', 'phone'
);

CREATE TYPE category_color AS ENUM (
    'green', 'blue', 'teal', 'amber', 'violet', 'pink', 'sky', 'orange', 'indigo', 'gray'
);

CREATE TABLE categories (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    type transaction_type NOT NULL,
    icon category_icon NOT NULL,
    color category_color NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    sort integer NOT NULL,
    UNIQUE (id, type)
);

CREATE UNIQUE INDEX categories_unique_name ON categories (type, fold_case(name) COLLATE "C");

INSERT INTO categories (type, sort, name, icon, color) VALUES
    ('income', 1, 'Student Fee', 'music_note', 'green'),
    ('income', 2, 'Admission', 'person_add', 'blue'),
    ('income', 3, 'Instrument Rental', 'guitar', 'teal'),
    ('income', 4, 'Events', 'ticket', 'pink'),
    ('income', 5, 'Other Income', 'cash', 'gray'),
    ('expense', 1, 'Rent', 'building', 'amber'),
    ('expense', 2, 'Salary', 'payroll', 'violet'),
    ('expense', 3, 'Marketing', 'megaphone', 'pink'),
    ('expense', 4, 'Utilities', 'bolt', 'sky'),
    ('expense', 5, 'Instruments', 'piano', 'teal'),
    ('expense', 6, 'Repairs', 'wrench', 'orange'),
    ('expense', 7, 'Supplies', 'book', 'indigo'),
    ('expense', 8, 'Other', 'dots', 'gray');

CREATE TABLE payment_methods (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    archived boolean NOT NULL DEFAULT false,
    sort integer NOT NULL GENERATED ALWAYS AS IDENTITY
);

CREATE UNIQUE INDEX payment_methods_unique_name ON payment_methods (fold_case(name) COLLATE "C");

INSERT INTO payment_methods (name) VALUES ('Cash'), ('Card'), ('Bank transfer'), ('Mobile payment');

-- Transactions

CREATE TYPE transaction_status AS ENUM ('draft', 'pending', 'approved', 'rejected', 'deleted');

-- A row instead of a sequence: a rollback restores it, so transaction numbers have no gaps.
CREATE TABLE transaction_counter (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    last_number integer NOT NULL
);

INSERT INTO transaction_counter (last_number) VALUES (0);

CREATE TABLE transactions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    client_id uuid NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    category_id uuid NOT NULL,
    payment_method_id uuid NOT NULL REFERENCES payment_methods,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    number integer NOT NULL UNIQUE,
    version integer NOT NULL DEFAULT 1,
    type transaction_type NOT NULL,
    status transaction_status NOT NULL,
    date date NOT NULL CHECK (date >= '2000-01-01'),
    amount_minor integer NOT NULL CHECK (amount_minor BETWEEN 1 AND 100000000),
    -- Maintained by the attachments_update_count trigger.
    attachment_count smallint NOT NULL DEFAULT 0 CHECK (attachment_count BETWEEN 0 AND 5),
    currency_exponent smallint NOT NULL,
    currency text COLLATE "C" NOT NULL,
    -- The two forms that a search compares. 45.00 USD and 45 JPY are both 4500 hundredths.
    amount_hundredths bigint NOT NULL GENERATED ALWAYS AS (
        amount_minor::bigint * CASE currency_exponent WHEN 0 THEN 100 ELSE 1 END
    ) STORED,
    search_text text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(description)) STORED,
    description text CHECK (char_length(description) BETWEEN 1 AND 500),
    submitted_at timestamptz,
    reviewed_by uuid REFERENCES users,
    reviewed_at timestamptz,
    review_note text CHECK (char_length(review_note) BETWEEN 1 AND 500),
    UNIQUE (created_by, client_id),
    FOREIGN KEY (category_id, type) REFERENCES categories (id, type),
    FOREIGN KEY (currency, currency_exponent) REFERENCES currencies (code, exponent),
    CONSTRAINT reviewer_is_not_creator CHECK (reviewed_by <> created_by),
    CONSTRAINT review_is_complete CHECK ((reviewed_by IS NULL) = (reviewed_at IS NULL)),
    CONSTRAINT pending_is_submitted CHECK (status <> 'pending' OR submitted_at IS NOT NULL),
    CONSTRAINT rejected_is_reviewed CHECK (status <> 'rejected' OR reviewed_by IS NOT NULL)
);

-- The list reads these backward, in its order: (date, created_at, id) descending.
CREATE INDEX transactions_by_date ON transactions (date, created_at, id);
CREATE INDEX transactions_by_creator ON transactions (created_by, date, created_at, id);
CREATE INDEX transactions_by_category ON transactions (category_id, date, created_at, id);
CREATE INDEX transactions_by_payment_method ON transactions (payment_method_id, date, created_at, id);
CREATE INDEX transactions_by_amount ON transactions (amount_hundredths, date, created_at, id);
CREATE INDEX transactions_unapproved_by_status ON transactions (status, date, created_at, id)
    WHERE status <> 'approved';
CREATE INDEX transactions_unapproved_by_creator
    ON transactions (status, created_by, date, created_at, id) WHERE status <> 'approved';
CREATE INDEX transactions_unapproved_by_category
    ON transactions (category_id, status, date, created_at, id) WHERE status <> 'approved';

-- With fastupdate, every search would also scan the index's list of pending insertions.
CREATE INDEX transactions_search ON transactions USING gin (search_text gin_trgm_ops)
    WITH (fastupdate = off);

CREATE INDEX transactions_recent_by_creator ON transactions (created_by, created_at);

CREATE INDEX transactions_approval_queue ON transactions (submitted_at, id) INCLUDE (created_by)
    WHERE status = 'pending';

-- Covers every column that totals read, so they need no table access.
CREATE INDEX transactions_approved_totals ON transactions (date)
    INCLUDE (amount_minor, type, category_id, payment_method_id, created_by, currency)
    WHERE status = 'approved';

CREATE TABLE status_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders a transaction's events even if the system clock moves backward.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    transaction_id uuid NOT NULL REFERENCES transactions,
    from_status transaction_status,
    to_status transaction_status NOT NULL,
    actor_id uuid NOT NULL REFERENCES users,
    at timestamptz NOT NULL DEFAULT now(),
    note text CHECK (char_length(note) BETWEEN 1 AND 500),
    CHECK (from_status <> to_status)
);

CREATE INDEX status_events_by_transaction ON status_events (transaction_id, sequence_number);

CREATE TABLE attachments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    transaction_id uuid NOT NULL REFERENCES transactions,
    media_public_id uuid NOT NULL UNIQUE,
    mime text NOT NULL CHECK (mime IN ('image/jpeg', 'image/png', 'application/pdf')),
    bytes integer NOT NULL CHECK (bytes BETWEEN 1 AND 10485760),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX attachments_by_transaction ON attachments (transaction_id, created_at);

CREATE FUNCTION update_attachment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE transactions SET attachment_count = attachment_count + 1 WHERE id = NEW.transaction_id;
    ELSE
        UPDATE transactions SET attachment_count = attachment_count - 1 WHERE id = OLD.transaction_id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER attachments_update_count AFTER INSERT OR DELETE ON attachments
    FOR EACH ROW EXECUTE FUNCTION update_attachment_count();

-- Keys never expire, because a phone can replay its outbox after any length of time offline.
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users,
    key text COLLATE "C" NOT NULL CHECK (char_length(key) BETWEEN 1 AND 128),
    transaction_id uuid NOT NULL REFERENCES transactions,
    -- Answers the replay of an upload, even after its attachment has been removed.
    upload_response jsonb,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);
