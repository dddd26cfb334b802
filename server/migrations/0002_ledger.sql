CREATE TABLE assets (
    symbol    TEXT NOT NULL PRIMARY KEY,
    name      TEXT NOT NULL,
    decimals  INTEGER NOT NULL CHECK (decimals BETWEEN 0 AND 8),
    tick_size TEXT NOT NULL,
    lot_size  TEXT NOT NULL,
    color     TEXT NOT NULL,
    rank      INTEGER NOT NULL,
    tradable  INTEGER NOT NULL,
    listed_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE asset_networks (
    symbol         TEXT NOT NULL REFERENCES assets,
    network        TEXT NOT NULL,
    contract       TEXT,
    chain_decimals INTEGER NOT NULL,
    min_withdraw   TEXT NOT NULL,
    withdraw_fee   TEXT NOT NULL,
    UNIQUE (symbol, network)
) STRICT;

-- owner_id is a user's id or, when negative, a house account. -1 is external clearing.
-- cost_value is the USD paid for the cost_quantity coins of the holding that were bought here.
CREATE TABLE balances (
    owner_id      INTEGER NOT NULL,
    symbol        TEXT NOT NULL,
    available     INTEGER NOT NULL CHECK (available >= 0 OR owner_id = -1),
    locked        INTEGER NOT NULL CHECK (locked >= 0),
    earning       INTEGER NOT NULL CHECK (earning >= 0),
    cost_quantity INTEGER NOT NULL,
    cost_value    INTEGER NOT NULL,
    PRIMARY KEY (owner_id, symbol)
) STRICT, WITHOUT ROWID;

-- One row is both sides of a double entry. Buckets: 0 available, 1 locked, 2 earning.
CREATE TABLE ledger_entries (
    id           INTEGER NOT NULL PRIMARY KEY,
    kind         TEXT NOT NULL,
    reference_id INTEGER NOT NULL,
    symbol       TEXT NOT NULL,
    amount       INTEGER NOT NULL CHECK (amount > 0),
    from_owner   INTEGER NOT NULL,
    from_bucket  INTEGER NOT NULL,
    to_owner     INTEGER NOT NULL,
    to_bucket    INTEGER NOT NULL,
    created_at   INTEGER NOT NULL
) STRICT;

-- Moves between one owner's buckets are most rows and change no holding, so they are not indexed.
CREATE INDEX ledger_outflows ON ledger_entries (from_owner, created_at) WHERE from_owner != to_owner;
CREATE INDEX ledger_inflows ON ledger_entries (to_owner, created_at) WHERE from_owner != to_owner;

CREATE TRIGGER ledger_entries_refuse_update BEFORE UPDATE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'ledger_entries is append-only'); END;

CREATE TRIGGER ledger_entries_refuse_delete BEFORE DELETE ON ledger_entries
BEGIN SELECT RAISE(ABORT, 'ledger_entries is append-only'); END;

-- The key comes first, so that time-ordered keys append to the index.
CREATE TABLE idempotency_keys (
    key          TEXT NOT NULL,
    user_id      INTEGER NOT NULL,
    request_hash BLOB NOT NULL,
    result_json  TEXT NOT NULL,
    created_at   INTEGER NOT NULL,
    UNIQUE (key, user_id)
) STRICT;
