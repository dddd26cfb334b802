-- A removed card keeps its row, because plans and quotes refer to it.
CREATE TABLE payment_methods (
    id             INTEGER NOT NULL PRIMARY KEY,
    user_id        INTEGER NOT NULL REFERENCES users,
    provider_token TEXT NOT NULL,
    brand          TEXT NOT NULL,
    last4          TEXT NOT NULL,
    exp_month      INTEGER NOT NULL,
    exp_year       INTEGER NOT NULL,
    is_default     INTEGER NOT NULL,
    created_at     INTEGER NOT NULL,
    removed_at     INTEGER
) STRICT;

CREATE INDEX payment_methods_by_user ON payment_methods (user_id);
CREATE UNIQUE INDEX payment_methods_by_token ON payment_methods (user_id, provider_token) WHERE removed_at IS NULL;

-- Charges and payouts, in USD. A charge with an order_id pays for that order; one without adds cash.
-- next_check_at is null once nothing more can happen at the provider.
CREATE TABLE card_payments (
    id             INTEGER NOT NULL PRIMARY KEY,
    user_id        INTEGER NOT NULL REFERENCES users,
    direction      TEXT NOT NULL CHECK (direction IN ('deposit', 'withdrawal')),
    order_id       INTEGER,
    provider_key   TEXT NOT NULL,
    card_token     TEXT NOT NULL,
    card_label     TEXT NOT NULL,
    amount         INTEGER NOT NULL CHECK (amount > 0),
    fee            INTEGER NOT NULL,
    status         TEXT NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed', 'refunded')),
    failure_reason TEXT,
    next_check_at  INTEGER,
    created_at     INTEGER NOT NULL
) STRICT;

CREATE INDEX card_payments_by_user ON card_payments (user_id);
CREATE INDEX card_payments_due ON card_payments (next_check_at) WHERE next_check_at IS NOT NULL;

-- AUTOINCREMENT: the id of a pruned quote must never confirm a later one.
CREATE TABLE quotes (
    id                INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id           INTEGER NOT NULL REFERENCES users,
    side              TEXT NOT NULL,
    symbol            TEXT NOT NULL,
    fiat_amount       INTEGER NOT NULL,
    coin_amount       INTEGER NOT NULL,
    price             TEXT NOT NULL,
    fee               INTEGER NOT NULL,
    fee_rate          TEXT NOT NULL,
    payment_method_id INTEGER REFERENCES payment_methods,
    is_used           INTEGER NOT NULL DEFAULT FALSE,
    expires_at        INTEGER NOT NULL
) STRICT;

CREATE INDEX lite_orders_by_user ON orders (user_id, created_at) WHERE fiat_amount IS NOT NULL;
