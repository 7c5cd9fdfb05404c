CREATE INDEX transactions_by_import ON transactions (import_id) WHERE import_id IS NOT NULL;
