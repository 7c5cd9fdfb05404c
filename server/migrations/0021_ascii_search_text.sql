-- normalize_search_text runs for every inserted transaction. Its results are unchanged.

CREATE FUNCTION collapse_white_space(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    -- The pattern matches any white space except a single plain space.
    RETURN regexp_replace(value, '\s\s+|[^\S ]', ' ', 'g');

CREATE FUNCTION normalize_unicode_text(value text) RETURNS text
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
    -- pg_restore runs with an empty search path.
    SET search_path FROM CURRENT AS $$
BEGIN
    RETURN fold_case(collapse_white_space(unaccent(remove_combining_marks(value))));
END
$$;

-- Not STRICT, because PostgreSQL would then not inline it.
CREATE OR REPLACE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE
        -- ASCII has no accents, and its upper case needs no ICU.
        WHEN octet_length(value) = char_length(value) THEN upper(collapse_white_space(value) COLLATE "C")
        ELSE normalize_unicode_text(value)
    END;
