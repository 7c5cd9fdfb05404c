-- The receipt files that no attachment references, and when the daily sweep first found each.
CREATE TABLE unreferenced_media (
    media_public_id uuid PRIMARY KEY,
    detected_at timestamptz NOT NULL
);
