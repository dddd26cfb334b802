-- A user has one index on every network, because EVM networks share their addresses.
CREATE TABLE deposit_address_indexes (
    address_index INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id       INTEGER NOT NULL UNIQUE REFERENCES users
) STRICT;

-- address_space is 'evm' or a network id. account is equal for all spellings of an address.
CREATE TABLE deposit_addresses (
    user_id       INTEGER NOT NULL REFERENCES users,
    network       TEXT NOT NULL,
    address_space TEXT NOT NULL,
    address       TEXT NOT NULL,
    account       TEXT NOT NULL,
    memo          TEXT,
    PRIMARY KEY (user_id, network)
) STRICT, WITHOUT ROWID;

CREATE INDEX deposit_addresses_by_account ON deposit_addresses (address_space, account, memo);

CREATE TABLE deposit_cursors (
    network TEXT NOT NULL PRIMARY KEY,
    cursor  TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- user_id is null for a deposit without an owner. counterparty_id is the other user of an internal send.
CREATE TABLE transfers (
    id                   INTEGER NOT NULL PRIMARY KEY,
    user_id              INTEGER REFERENCES users,
    counterparty_id      INTEGER REFERENCES users,
    kind                 TEXT NOT NULL CHECK (kind IN ('deposit', 'withdrawal')),
    status               TEXT NOT NULL CHECK (status IN ('awaiting_code', 'pending', 'broadcast', 'confirmed', 'failed')),
    failure_reason       TEXT,
    symbol               TEXT NOT NULL REFERENCES assets,
    network              TEXT NOT NULL,
    address              TEXT NOT NULL,
    memo                 TEXT,
    amount               INTEGER NOT NULL CHECK (amount > 0),
    fee                  INTEGER NOT NULL CHECK (fee >= 0),
    value_usd            TEXT,
    tx_hash              TEXT,
    output_index         INTEGER,
    confirmations        INTEGER NOT NULL,
    requires_approval    INTEGER NOT NULL,
    is_irrevocable       INTEGER NOT NULL,
    code_hash            BLOB,
    code_expires_at      INTEGER,
    code_send_count      INTEGER NOT NULL,
    failed_attempt_count INTEGER NOT NULL,
    created_at           INTEGER NOT NULL,
    CHECK (user_id IS NOT NULL OR kind = 'deposit'),
    CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
) STRICT;

CREATE UNIQUE INDEX transfers_by_output ON transfers (network, tx_hash, output_index) WHERE output_index IS NOT NULL;
CREATE INDEX transfers_by_user ON transfers (user_id);
CREATE INDEX transfers_without_owner ON transfers (status) WHERE user_id IS NULL;
CREATE INDEX transfers_by_symbol ON transfers (symbol, network);
CREATE INDEX transfers_by_status ON transfers (status, kind, network);

CREATE TABLE address_book (
    id         INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id    INTEGER NOT NULL REFERENCES users,
    label      TEXT NOT NULL,
    network    TEXT NOT NULL,
    address    TEXT NOT NULL,
    memo       TEXT,
    created_at INTEGER NOT NULL
) STRICT;

CREATE UNIQUE INDEX address_book_by_destination ON address_book (user_id, network, address, coalesce(memo, ''));
