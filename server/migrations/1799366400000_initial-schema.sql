-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and lower-cased.
  email text NOT NULL UNIQUE,
  -- The highest version among the account's records. Advanced only under this row's lock.
  version bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  snippet_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hmac bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON challenges (email);

CREATE TABLE tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (account_id);
CREATE INDEX ON tokens (expires_at);

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- 'profile', 'progress:<itemId>' or 'snippet:<id>'.
  key text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  -- A SyncRecord. Unlike text and jsonb, json can store a NUL or a lone surrogate, as an escape.
  -- PostgreSQL's JSON operators fail on those escapes, so only the server reads inside the value.
  record json NOT NULL,
  byte_count integer GENERATED ALWAYS AS (octet_length(record::text)) STORED,
  PRIMARY KEY (account_id, key),
  UNIQUE (account_id, version)
);

CREATE TABLE course_versions (
  content_version integer PRIMARY KEY,
  item_ids text[] NOT NULL CHECK (cardinality(item_ids) > 0)
);

CREATE TABLE certificates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  serial text NOT NULL UNIQUE,
  printed_name text NOT NULL,
  content_version integer NOT NULL REFERENCES course_versions,
  issued_at timestamptz NOT NULL DEFAULT now()
);

-- Unlogged: a count needs no disk flush, and losing the counts in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  -- An HMAC of the limit's name and the IP or email address.
  key bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
