CREATE TYPE frequency AS ENUM ('weekly', 'fortnightly', 'monthly', 'quarterly', 'yearly');

CREATE TABLE recurring_transactions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    version integer NOT NULL DEFAULT 1,
    type transaction_type NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor BETWEEN 1 AND 100000000),
    currency text COLLATE "C" NOT NULL,
    currency_exponent smallint NOT NULL,
    category_id uuid NOT NULL,
    payment_method_id uuid NOT NULL REFERENCES payment_methods,
    description text CHECK (char_length(description) BETWEEN 1 AND 500),
    frequency frequency NOT NULL,
    start_date date NOT NULL,
    -- Precedes start_date if the schedule was ended before it started.
    end_date date,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    updated_by uuid NOT NULL REFERENCES users,
    FOREIGN KEY (category_id, type) REFERENCES categories (id, type),
    FOREIGN KEY (currency, currency_exponent) REFERENCES currencies (code, exponent)
);

-- The due dates that an admin has saved or skipped. The others are computed.
CREATE TABLE resolved_occurrences (
    recurring_transaction_id uuid NOT NULL REFERENCES recurring_transactions,
    due_date date NOT NULL,
    -- NULL if the occurrence was skipped.
    transaction_id uuid REFERENCES transactions,
    resolved_by uuid NOT NULL REFERENCES users,
    resolved_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (recurring_transaction_id, due_date)
);

CREATE INDEX resolved_occurrences_by_transaction ON resolved_occurrences (transaction_id);
