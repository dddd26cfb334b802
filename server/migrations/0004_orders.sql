-- Lite, recurring and Pro orders. quantity and filled_quantity are in the coin; filled_value and fee are in USD.
CREATE TABLE orders (
    id              INTEGER NOT NULL PRIMARY KEY,
    user_id         INTEGER NOT NULL,
    symbol          TEXT NOT NULL,
    side            TEXT NOT NULL,
    order_type      TEXT NOT NULL,
    source          TEXT NOT NULL,
    status          TEXT NOT NULL,
    quantity        INTEGER NOT NULL,
    filled_quantity INTEGER NOT NULL DEFAULT 0,
    filled_value    INTEGER NOT NULL DEFAULT 0,
    fee             INTEGER NOT NULL DEFAULT 0,
    failure_reason  TEXT,
    created_at      INTEGER NOT NULL,
    -- Lite and recurring orders only.
    fill_price      TEXT,
    fee_rate        TEXT,
    fiat_amount     INTEGER,
    card_label      TEXT,
    -- Pro orders only.
    limit_price     TEXT,
    stop_price      TEXT,
    time_in_force   TEXT
) STRICT;

CREATE INDEX orders_by_user ON orders (user_id);
