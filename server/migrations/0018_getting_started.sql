ALTER TABLE settings ADD COLUMN shows_getting_started boolean NOT NULL DEFAULT true;

-- For a school that is already set up, the checklist remains on the phone that ran the set-up.
UPDATE settings SET shows_getting_started = NOT setup_completed;
