-- Autovacuum analyzes a table only after 50 changes, and until then the planner assumes 10 pages.
-- With their real sizes, a foreign key check scans these tables, which is faster than their index.
ANALYZE users, categories, payment_methods, money_accounts, imports;
