-- A search word can match a category's name, in the same normalized form as a description.
ALTER TABLE categories ADD COLUMN search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (normalize_search_text(name)) STORED;
