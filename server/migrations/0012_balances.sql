-- Accounts

-- NULL until Balances is set up.
ALTER TABLE settings ADD COLUMN balances_start_date date;

-- The transactions whose accounts a set-up has confirmed: those dated from the earliest start date
-- so far, and created before a change of currency ended the balances.
ALTER TABLE currencies
    ADD COLUMN accounts_confirmed_from date NOT NULL DEFAULT 'infinity',
    ADD COLUMN accounts_confirmed_until timestamptz NOT NULL DEFAULT 'infinity';

-- An account is either the school's, with a name, or a user's.
CREATE TABLE money_accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    client_id uuid UNIQUE,
    name text CHECK (char_length(name) BETWEEN 1 AND 40),
    user_id uuid UNIQUE REFERENCES users,
    opening_minor bigint NOT NULL DEFAULT 0 CHECK (abs(opening_minor) <= 1000000000000),
    archived boolean NOT NULL DEFAULT false,
    sort integer NOT NULL GENERATED ALWAYS AS IDENTITY,
    CONSTRAINT has_name_or_user CHECK ((name IS NULL) <> (user_id IS NULL)),
    CONSTRAINT user_account_is_unarchived CHECK (user_id IS NULL OR NOT archived)
);

CREATE UNIQUE INDEX money_accounts_unique_name ON money_accounts (fold_case(name) COLLATE "C");

INSERT INTO money_accounts (name) VALUES ('Bank'), ('Cash box');
INSERT INTO money_accounts (user_id) SELECT id FROM users;

CREATE FUNCTION create_user_money_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO money_accounts (user_id) VALUES (NEW.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER users_create_money_account AFTER INSERT ON users
    FOR EACH ROW EXECUTE FUNCTION create_user_money_account();

-- Payment methods

CREATE TYPE payment_method_kind AS ENUM ('cash', 'account', 'personal');

CREATE FUNCTION get_default_money_account_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN (SELECT id FROM money_accounts WHERE user_id IS NULL ORDER BY archived, sort LIMIT 1);

ALTER TABLE payment_methods
    ADD COLUMN kind payment_method_kind NOT NULL DEFAULT 'account',
    ADD COLUMN money_account_id uuid DEFAULT get_default_money_account_id() REFERENCES money_accounts,
    ADD CONSTRAINT only_personal_method_lacks_account
        CHECK ((kind = 'personal') = (money_account_id IS NULL));

-- The seeded Cash method is the first one, under whatever name it has now.
UPDATE payment_methods
SET kind = 'cash', money_account_id = (SELECT id FROM money_accounts WHERE name = 'Cash box')
WHERE id = (SELECT id FROM payment_methods ORDER BY fold_case(name) = 'CASH' DESC, sort LIMIT 1);

-- A transaction's account

-- Both are NULL until the first submission. submitter_role is the creator's role at that time.
ALTER TABLE transactions
    ADD COLUMN submitter_role user_role,
    ADD COLUMN money_account_id uuid;

-- The account that each payment method selects for each creator and role.
CREATE VIEW money_account_rules AS
SELECT method.id AS payment_method_id, account.user_id AS created_by, submitter_role,
    CASE WHEN method.kind = 'personal' OR (method.kind = 'cash' AND submitter_role = 'staff')
        THEN account.id ELSE method.money_account_id END AS money_account_id
FROM payment_methods AS method, money_accounts AS account,
    (VALUES ('staff'::user_role), ('admin')) AS roles (submitter_role)
WHERE account.user_id IS NOT NULL;

WITH submissions AS (
    SELECT transaction_id,
        CASE WHEN bool_or(to_status = 'pending') THEN 'staff' ELSE 'admin' END::user_role AS role
    FROM status_events
    WHERE to_status IN ('pending', 'approved')
    GROUP BY transaction_id
)
UPDATE transactions
SET submitter_role = rule.submitter_role, money_account_id = rule.money_account_id
FROM submissions, money_account_rules AS rule
WHERE transactions.id = submissions.transaction_id
    AND (rule.payment_method_id, rule.created_by, rule.submitter_role)
        = (transactions.payment_method_id, transactions.created_by, submissions.role);

ALTER TABLE transactions ADD FOREIGN KEY (money_account_id) REFERENCES money_accounts;

-- Covers every column that balances and account lines read.
CREATE INDEX transactions_by_money_account
    ON transactions (money_account_id, status, currency, date, created_at, id)
    INCLUDE (type, amount_minor);

CREATE FUNCTION assign_money_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Only a submission by staff is pending.
    NEW.submitter_role := coalesce(
        NEW.submitter_role,
        CASE NEW.status WHEN 'pending' THEN 'staff' ELSE 'admin' END::user_role
    );
    SELECT money_account_id INTO NEW.money_account_id
    FROM money_account_rules
    WHERE (payment_method_id, created_by, submitter_role)
        = (NEW.payment_method_id, NEW.created_by, NEW.submitter_role);
    RETURN NEW;
END
$$;

CREATE TRIGGER transactions_assign_money_account BEFORE INSERT OR UPDATE OF status ON transactions
    FOR EACH ROW WHEN (NEW.money_account_id IS NULL AND NEW.status IN ('pending', 'approved'))
    EXECUTE FUNCTION assign_money_account();

CREATE TRIGGER transactions_reassign_money_account BEFORE UPDATE OF payment_method_id ON transactions
    FOR EACH ROW
    WHEN (OLD.money_account_id IS NOT NULL AND NEW.payment_method_id <> OLD.payment_method_id)
    EXECUTE FUNCTION assign_money_account();

-- Transfers and checks

CREATE TABLE transfers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    client_id uuid NOT NULL,
    from_account_id uuid NOT NULL REFERENCES money_accounts,
    to_account_id uuid NOT NULL REFERENCES money_accounts,
    amount_minor bigint NOT NULL CHECK (amount_minor BETWEEN 1 AND 1000000000000),
    currency text COLLATE "C" NOT NULL REFERENCES currencies,
    date date NOT NULL,
    note text CHECK (char_length(note) BETWEEN 1 AND 500),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_by uuid REFERENCES users,
    deleted_at timestamptz,
    -- A transfer counts in a balance as an approved transaction does.
    status transaction_status NOT NULL GENERATED ALWAYS AS (
        CASE WHEN deleted_at IS NULL THEN 'approved'::transaction_status ELSE 'deleted' END
    ) STORED,
    UNIQUE (created_by, client_id),
    CONSTRAINT accounts_differ CHECK (from_account_id <> to_account_id),
    CONSTRAINT deletion_is_complete CHECK ((deleted_by IS NULL) = (deleted_at IS NULL))
);

CREATE INDEX transfers_by_source
    ON transfers (from_account_id, status, currency, date, created_at, id) INCLUDE (amount_minor);
CREATE INDEX transfers_by_destination
    ON transfers (to_account_id, status, currency, date, created_at, id) INCLUDE (amount_minor);

CREATE TABLE balance_checks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    client_id uuid NOT NULL,
    money_account_id uuid NOT NULL REFERENCES money_accounts,
    date date NOT NULL,
    actual_minor bigint NOT NULL CHECK (abs(actual_minor) <= 1000000000000),
    -- What the ledger showed when the check was made. No balance reads it.
    expected_minor bigint NOT NULL,
    currency text COLLATE "C" NOT NULL REFERENCES currencies,
    -- The transaction that recorded the difference.
    transaction_id uuid UNIQUE REFERENCES transactions,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (money_account_id, client_id)
);

CREATE INDEX balance_checks_by_account ON balance_checks (money_account_id, date, created_at, id);

-- Balances

CREATE VIEW current_balance_checks AS
SELECT id, money_account_id, date, created_at
FROM balance_checks
WHERE currency = (SELECT currency FROM settings)
    AND date >= (SELECT balances_start_date FROM settings);

CREATE TYPE account_line_kind AS ENUM ('opening', 'transaction', 'transfer', 'check');

-- The signed amounts in the school's currency since the start date, in every status.
-- The branches have no WHERE clause, which lets PostgreSQL merge their indexes in order.
CREATE VIEW money_movements AS
SELECT kind, id, money_account_id, status, date, created_at, amount_minor
FROM (
    SELECT 'transaction'::account_line_kind AS kind, id, money_account_id, currency, date, created_at,
        CASE type WHEN 'income' THEN amount_minor ELSE -amount_minor END::bigint AS amount_minor,
        status
    FROM transactions
    UNION ALL
    SELECT 'transfer'::account_line_kind, id, from_account_id, currency, date, created_at, -amount_minor,
        status
    FROM transfers
    UNION ALL
    SELECT 'transfer'::account_line_kind, id, to_account_id, currency, date, created_at, amount_minor,
        status
    FROM transfers
) AS movements
WHERE currency = (SELECT currency FROM settings)
    AND date >= (SELECT balances_start_date FROM settings);

-- Each account's balance at the end of through_date or, for NULL, over all dates.
CREATE FUNCTION list_account_balances(through_date date)
    RETURNS TABLE (id uuid, balance_minor bigint, pending_minor bigint, pending_count bigint)
    LANGUAGE sql STABLE AS $$
    SELECT account.id, account.opening_minor + approved.sum, pending.sum, pending.count
    FROM money_accounts AS account,
        LATERAL (
            SELECT coalesce(sum(amount_minor), 0)::bigint AS sum
            FROM money_movements
            WHERE money_account_id = account.id AND status = 'approved'
                AND (through_date IS NULL OR date <= through_date)
        ) AS approved,
        LATERAL (
            SELECT coalesce(sum(amount_minor), 0)::bigint AS sum, count(*)
            FROM money_movements
            WHERE money_account_id = account.id AND status = 'pending'
                AND (through_date IS NULL OR date <= through_date)
        ) AS pending
$$;
