CREATE TABLE transaction_edits (
    -- The transaction's latest status event when the edit was made.
    status_event_id uuid NOT NULL REFERENCES status_events,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    actor_id uuid NOT NULL REFERENCES users,
    at timestamptz NOT NULL DEFAULT now(),
    -- An array of {field, from, to}, with the API's field names and JSON values.
    changes jsonb NOT NULL CHECK (jsonb_array_length(changes) > 0),
    PRIMARY KEY (status_event_id, sequence_number)
);
