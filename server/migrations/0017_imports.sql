CREATE TYPE import_kind AS ENUM ('transactions', 'students');

-- A file that waits for its commit. The commit deletes the row, and so does its expiry.
CREATE TABLE import_uploads (
    id uuid PRIMARY KEY,
    kind import_kind NOT NULL,
    file_name text NOT NULL,
    content bytea NOT NULL,
    answers jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Compression would cost more time than the file's short life is worth.
ALTER TABLE import_uploads ALTER COLUMN content SET STORAGE EXTERNAL;

-- A committed upload, under the upload's id.
CREATE TABLE imports (
    id uuid PRIMARY KEY,
    kind import_kind NOT NULL,
    file_name text NOT NULL,
    row_count bigint NOT NULL,
    duplicate_count bigint NOT NULL,
    skipped_count bigint NOT NULL,
    income_minor bigint NOT NULL,
    expense_minor bigint NOT NULL,
    currency text COLLATE "C" NOT NULL REFERENCES currencies,
    committed_by uuid NOT NULL REFERENCES users,
    committed_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    undone_by uuid REFERENCES users,
    undone_at timestamptz,
    removed_count bigint,
    CONSTRAINT undo_is_complete CHECK (num_nulls(undone_by, undone_at, removed_count) IN (0, 3))
);

ALTER TABLE transactions ADD COLUMN import_id uuid REFERENCES imports;
ALTER TABLE students ADD COLUMN import_id uuid REFERENCES imports;

-- Merging trigrams in batches halves the time of a large import. Every search scans the pending
-- list, so it has the smallest limit, 64 kB.
ALTER INDEX transactions_search SET (fastupdate = on, gin_pending_list_limit = 64);

-- Each correction in a chain that starts at an imported transaction.
CREATE RECURSIVE VIEW imported_corrections (original_id, replacement_id, import_id) AS
SELECT original_id, replacement_id, import_id
FROM corrections JOIN transactions ON id = original_id
WHERE import_id IS NOT NULL
UNION ALL
SELECT next.original_id, next.replacement_id, previous.import_id
FROM corrections AS next
JOIN imported_corrections AS previous ON previous.replacement_id = next.original_id;
