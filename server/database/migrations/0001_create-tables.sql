-- Up Migration

CREATE TABLE library_skins (
  id text PRIMARY KEY,
  insertion_order bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  tags text[] NOT NULL,
  model text NOT NULL CHECK (model IN ('classic', 'slim')),
  -- NULL while the skin is pending.
  approved_at timestamptz,
  content_hash text NOT NULL UNIQUE,
  -- The decoded pixels. A Slim export drops arm pixels that a later change to Classic needs.
  source_png bytea NOT NULL,
  skin_png bytea NOT NULL,
  thumbnail_png bytea NOT NULL
);

-- One row. Each replica compares it with the revision of its in-memory copy of the library.
-- A random value, unlike a counter, cannot repeat after a database is restored from a backup.
CREATE TABLE library_revision (revision uuid PRIMARY KEY);
INSERT INTO library_revision VALUES (gen_random_uuid());

CREATE FUNCTION renew_library_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE library_revision SET revision = gen_random_uuid();
  RETURN NULL;
END
$$;

-- BEFORE, so that writers lock the revision ahead of any skin row and cannot deadlock.
CREATE TRIGGER renew_library_revision
  BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON library_skins
  FOR EACH STATEMENT EXECUTE FUNCTION renew_library_revision();

CREATE TABLE lookup_cache (
  key text PRIMARY KEY,
  -- NULL if upstream answered "not found".
  body bytea,
  fetched_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX lookup_cache_fetched_at ON lookup_cache (fetched_at);

-- A row means that one replica is fetching `key` from upstream.
CREATE TABLE lookup_leases (
  key text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE upstream_token_buckets (
  name text PRIMARY KEY,
  token_count double precision NOT NULL,
  refilled_at timestamptz NOT NULL,
  paused_until timestamptz NOT NULL DEFAULT '-infinity'
);
