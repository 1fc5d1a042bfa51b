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
