-- Up Migration

-- The SQL form of normalizeSearchText in the domain package. The first branch is for ASCII text.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN octet_length(input) = length(input) THEN lower(input) ELSE
    translate(
      replace(replace(replace(
        regexp_replace(lower(normalize(input, NFD)), '[\u0300-\u036f]', '', 'g'),
        'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'),
      'øłđıς’', 'oldiσ'''
    )
  END
$$;

DROP INDEX users_name_index;
CREATE INDEX users_name_index
  ON users (organization_id, normalize_search_text(coalesce(display_name, email)), id);

-- Stored, because a search reads every user and device of the organization.
ALTER TABLE users ADD COLUMN search_text text GENERATED ALWAYS AS (
  normalize_search_text(' ' || coalesce(display_name, '') || ' ' || email)
) STORED;
ALTER TABLE sessions ADD COLUMN search_text text GENERATED ALWAYS AS (
  normalize_search_text(' ' || coalesce(device_model, '') || ' ' || coalesce(app_version, ''))
) STORED;
