ALTER TABLE orders ADD COLUMN cancel_reason TEXT;
ALTER TABLE orders ADD COLUMN triggered_at INTEGER;
ALTER TABLE orders ADD COLUMN maker_rate TEXT;
ALTER TABLE orders ADD COLUMN taker_rate TEXT;
-- Time priority within the market, lowest first. Null until the order enters the book.
ALTER TABLE orders ADD COLUMN priority INTEGER;

CREATE INDEX open_orders_by_user ON orders (user_id, symbol) WHERE status IN ('open', 'partially_filled');

-- quantity is in the coin; value and the fees are in USD.
CREATE TABLE trades (
    id             INTEGER NOT NULL PRIMARY KEY,
    symbol         TEXT NOT NULL,
    price          TEXT NOT NULL,
    quantity       INTEGER NOT NULL,
    value          INTEGER NOT NULL,
    taker_side     TEXT NOT NULL,
    maker_order_id INTEGER NOT NULL,
    taker_order_id INTEGER NOT NULL,
    maker_fee      INTEGER NOT NULL,
    taker_fee      INTEGER NOT NULL,
    created_at     INTEGER NOT NULL
) STRICT;

CREATE INDEX trades_by_symbol ON trades (symbol);
CREATE INDEX trades_by_maker_order ON trades (maker_order_id);
CREATE INDEX trades_by_taker_order ON trades (taker_order_id);

-- The number of the latest diff of each market's book.
CREATE TABLE book_sequences (
    symbol   TEXT NOT NULL PRIMARY KEY,
    sequence INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- user_id is the key's owner or, for an operator key, the admin who created it. Revoking deletes the row.
CREATE TABLE api_keys (
    id          INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id     INTEGER NOT NULL REFERENCES users,
    kind        TEXT NOT NULL CHECK (kind IN ('trader', 'operator')),
    name        TEXT NOT NULL,
    scopes_json TEXT NOT NULL,
    prefix      TEXT NOT NULL,
    secret_hash BLOB NOT NULL UNIQUE,
    created_at  INTEGER NOT NULL
) STRICT;

CREATE INDEX api_keys_by_user ON api_keys (kind, user_id);
