-- A month is stored as its first day.

ALTER TABLE settings ADD COLUMN fee_free_months date[] NOT NULL DEFAULT '{}';
COMMENT ON COLUMN settings.fee_free_months IS 'Distinct and in ascending order';

ALTER TABLE categories
    ADD COLUMN is_student_fee boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT student_fee_is_income CHECK (type = 'income' OR NOT is_student_fee);

-- If the seeded category was renamed, its icon identifies it.
UPDATE categories SET is_student_fee = true
WHERE id = (
    SELECT id FROM categories
    WHERE type = 'income' AND (name = 'Student Fee' OR icon = 'music_note')
    ORDER BY name = 'Student Fee' DESC, sort
    LIMIT 1
);

CREATE TABLE students (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    version integer NOT NULL DEFAULT 1,
    archived boolean NOT NULL DEFAULT false,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    note text CHECK (char_length(note) BETWEEN 1 AND 500)
);

CREATE TABLE enrollments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
    teacher_id uuid REFERENCES users,
    fee_minor bigint NOT NULL CHECK (fee_minor BETWEEN 0 AND 100000000),
    interval_months integer NOT NULL CHECK (interval_months IN (1, 3, 4, 6, 12)),
    first_month date NOT NULL CHECK (date_part('day', first_month) = 1),
    last_month date CHECK (date_part('day', last_month) = 1 AND last_month >= first_month),
    currency text COLLATE "C" NOT NULL REFERENCES currencies,
    subject text CHECK (char_length(subject) BETWEEN 1 AND 80)
);

-- Each index by student covers the columns that a balance reads.
CREATE INDEX enrollments_by_student ON enrollments (student_id)
    INCLUDE (fee_minor, interval_months, first_month, last_month, currency);

CREATE TABLE adjustments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
    date date NOT NULL,
    currency text COLLATE "C" NOT NULL REFERENCES currencies,
    reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 200)
);

CREATE INDEX adjustments_by_student ON adjustments (student_id) INCLUDE (amount_minor, currency);

-- Allocations

-- Returns NULL for an empty array.
CREATE FUNCTION list_student_ids(allocations jsonb) RETURNS uuid[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN (SELECT array_agg((value ->> 'student_id')::uuid) FROM jsonb_array_elements(allocations));

ALTER TABLE transactions
    -- An array of {student_id, amount_minor, discount_minor?}, as in the API.
    ADD COLUMN allocations jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_array_length(allocations) <= 5),
    ADD COLUMN student_ids uuid[] GENERATED ALWAYS AS (list_student_ids(allocations)) STORED;

-- A search combines this index with the one on descriptions.
CREATE INDEX transactions_by_student ON transactions USING gin (student_ids)
    WITH (fastupdate = off) WHERE student_ids IS NOT NULL;

-- One row for each element of transactions.allocations, with the transaction's columns that a
-- balance reads. Only the triggers below write to it.
CREATE TABLE allocations (
    transaction_id uuid NOT NULL REFERENCES transactions ON DELETE CASCADE,
    student_id uuid NOT NULL REFERENCES students,
    created_by uuid NOT NULL,
    -- Negative for an expense.
    paid_minor integer NOT NULL,
    discount_minor integer NOT NULL,
    status transaction_status NOT NULL,
    currency text COLLATE "C" NOT NULL,
    PRIMARY KEY (transaction_id, student_id)
);

CREATE INDEX allocations_by_student ON allocations (student_id)
    INCLUDE (paid_minor, discount_minor, status, currency);
CREATE INDEX allocations_by_creator ON allocations (created_by, student_id);

CREATE FUNCTION copy_allocations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM allocations WHERE transaction_id = NEW.id;
    INSERT INTO allocations
    SELECT NEW.id, student_id, NEW.created_by,
        CASE NEW.type WHEN 'income' THEN amount_minor ELSE -amount_minor END,
        coalesce(discount_minor, 0), NEW.status, NEW.currency
    FROM jsonb_to_recordset(NEW.allocations)
        AS allocation (student_id uuid, amount_minor integer, discount_minor integer);
    RETURN NULL;
END
$$;

CREATE TRIGGER transactions_insert_allocations AFTER INSERT ON transactions
    FOR EACH ROW WHEN (NEW.allocations <> '[]') EXECUTE FUNCTION copy_allocations();

CREATE TRIGGER transactions_update_allocations AFTER UPDATE OF allocations, type, status ON transactions
    FOR EACH ROW WHEN (OLD.allocations <> '[]' OR NEW.allocations <> '[]')
    EXECUTE FUNCTION copy_allocations();

-- Balances

CREATE FUNCTION get_month_index(month date) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (date_part('year', month) * 12 + date_part('month', month))::integer;

-- Requires first_month <= last_month. width_bucket counts the elements up to its first argument.
CREATE FUNCTION count_due_fees(
    first_month date, last_month date, interval_months integer, fee_free_months date[]
) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (get_month_index(last_month) - get_month_index(first_month)) / interval_months + 1
        - CASE interval_months
            WHEN 1 THEN width_bucket(last_month, fee_free_months)
                - width_bucket(first_month - 1, fee_free_months)
            ELSE 0
        END;

-- The only definition of a student's balance. It covers the school's current currency, and is
-- positive if the student owes. PostgreSQL inlines it, so join it laterally to any set of students.
CREATE FUNCTION get_student_balance(
    target_id uuid, current_month date, current_currency text, fee_free_months date[]
) RETURNS TABLE (balance_minor bigint, pending_minor bigint)
    LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT (fees.total_minor + adjusted.total_minor - paid.approved_minor)::bigint, paid.pending_minor
    FROM (
        SELECT coalesce(sum(fee_minor * count_due_fees(
            first_month, least(last_month, current_month), interval_months, fee_free_months
        )), 0) AS total_minor
        FROM enrollments
        WHERE student_id = target_id AND currency = current_currency AND first_month <= current_month
    ) AS fees, (
        SELECT coalesce(sum(amount_minor), 0) AS total_minor
        FROM adjustments
        WHERE student_id = target_id AND currency = current_currency
    ) AS adjusted, (
        SELECT
            coalesce(sum(paid_minor + discount_minor) FILTER (WHERE status = 'approved'), 0) AS approved_minor,
            coalesce(sum(paid_minor + discount_minor) FILTER (WHERE status = 'pending'), 0) AS pending_minor
        FROM allocations
        WHERE student_id = target_id AND currency = current_currency
    ) AS paid;
END;
