-- Up Migration

-- A stamp is a bigint of milliseconds since the Unix epoch, unique within its store.
CREATE TABLE stores (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  head bigint NOT NULL DEFAULT 0,
  purged_through bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  byte_count bigint NOT NULL DEFAULT 0
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id bigint NOT NULL REFERENCES stores ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  platform text NOT NULL,
  paired_at timestamptz NOT NULL
);
CREATE INDEX devices_by_store ON devices (store_id);

-- updated_at is text because it is authenticated with the body, so it must return byte for byte.
CREATE TABLE records (
  store_id bigint NOT NULL REFERENCES stores ON DELETE CASCADE,
  stamp bigint NOT NULL,
  id text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  updated_at text NOT NULL,
  rev text NOT NULL,
  deleted boolean NOT NULL,
  body text NOT NULL,
  -- id leads so that the planner cannot use this index to scan a whole store.
  PRIMARY KEY (id, store_id)
);
CREATE UNIQUE INDEX records_by_stamp ON records (store_id, stamp);
CREATE INDEX tombstones_by_stamp ON records (stamp) WHERE deleted;

-- The stamps that each push used. A cursor outside every range reveals a restored backup.
CREATE TABLE stamp_ranges (
  store_id bigint NOT NULL REFERENCES stores ON DELETE CASCADE,
  first_stamp bigint NOT NULL,
  last_stamp bigint NOT NULL,
  PRIMARY KEY (store_id, first_stamp)
);

CREATE TABLE pairing_offers (
  store_id bigint PRIMARY KEY REFERENCES stores ON DELETE CASCADE,
  lookup_hash bytea NOT NULL UNIQUE,
  wrapped_data_key text NOT NULL,
  expires_at timestamptz NOT NULL,
  claimant_token_hash bytea
);

-- The columns are those of rate-limiter-flexible. Counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, pairing_offers, stamp_ranges, records, devices, stores;
