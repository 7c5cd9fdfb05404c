-- Both functions run for every inserted transaction. Their results are unchanged.

CREATE OR REPLACE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
    -- pg_restore runs with an empty search path.
    SET search_path FROM CURRENT AS $$
BEGIN
    -- ASCII has no accents.
    IF octet_length(value) > char_length(value) THEN
        value := unaccent(remove_combining_marks(value));
    END IF;
    -- The pattern matches any white space except a single plain space.
    RETURN fold_case(regexp_replace(value, '\s\s+|[^\S ]', ' ', 'g'));
END
$$;

CREATE OR REPLACE FUNCTION list_student_ids(allocations jsonb) RETURNS uuid[]
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
    IF allocations = '[]' THEN
        RETURN NULL;
    END IF;
    RETURN ARRAY(SELECT (value ->> 'student_id')::uuid FROM jsonb_array_elements(allocations));
END
$$;

-- The server sets this limit for each connection, so that an import can raise it.
ALTER INDEX transactions_search RESET (gin_pending_list_limit);
