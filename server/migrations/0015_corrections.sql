-- The admin and the reason are the actor and the note of the original's deletion in status_events.
-- A replacement can be corrected too, so the rows form chains.
CREATE TABLE corrections (
    original_id uuid PRIMARY KEY REFERENCES transactions,
    replacement_id uuid NOT NULL UNIQUE REFERENCES transactions
);

-- A replacement shares the original's receipt files.
ALTER TABLE attachments DROP CONSTRAINT attachments_media_public_id_key;
CREATE INDEX attachments_by_media ON attachments (media_public_id);
