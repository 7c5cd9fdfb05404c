ALTER TABLE settings
    ADD COLUMN fiscal_year_start_month smallint NOT NULL DEFAULT 1
        CHECK (fiscal_year_start_month BETWEEN 1 AND 12),
    -- The latest value that closed_through_date has ever had.
    ADD COLUMN max_closed_through_date date;

UPDATE settings SET max_closed_through_date = (SELECT max(closed_through_date) FROM closing_events);
