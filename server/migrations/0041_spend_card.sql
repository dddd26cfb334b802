-- awaits_issuer is true until the issuer has decided on the application, or has confirmed the closure.
CREATE TABLE spend_cards (
    id             INTEGER NOT NULL PRIMARY KEY,
    user_id        INTEGER NOT NULL REFERENCES users,
    status         TEXT NOT NULL CHECK (status IN ('applied', 'declined', 'active', 'frozen', 'closed')),
    funding_symbol TEXT NOT NULL REFERENCES assets,
    issuer_card_id TEXT UNIQUE,
    last4          TEXT,
    exp_month      INTEGER,
    exp_year       INTEGER,
    awaits_issuer  INTEGER NOT NULL,
    created_at     INTEGER NOT NULL
) STRICT;

CREATE INDEX spend_cards_by_user ON spend_cards (user_id);
CREATE UNIQUE INDEX spend_cards_open ON spend_cards (user_id) WHERE status IN ('applied', 'active', 'frozen');
CREATE INDEX spend_cards_awaiting_issuer ON spend_cards (id) WHERE awaits_issuer;

-- One row per webhook event: an approved spend, a declined one, or a refund of the spend original_id.
-- fiat_amount is USD. coin_amount is set on an approved spend only.
-- is_in_suspense is true for a refund to a deleted account, until an admin assigns it.
CREATE TABLE card_spends (
    id              INTEGER NOT NULL PRIMARY KEY,
    card_id         INTEGER NOT NULL REFERENCES spend_cards,
    issuer_event_id TEXT NOT NULL UNIQUE,
    status          TEXT NOT NULL CHECK (status IN ('approved', 'declined', 'refund')),
    original_id     INTEGER REFERENCES card_spends,
    merchant        TEXT NOT NULL,
    category        TEXT NOT NULL,
    fiat_amount     INTEGER NOT NULL CHECK (fiat_amount > 0),
    symbol          TEXT NOT NULL,
    coin_amount     INTEGER,
    decline_reason  TEXT,
    is_in_suspense  INTEGER NOT NULL DEFAULT FALSE,
    created_at      INTEGER NOT NULL
) STRICT;

CREATE INDEX card_spends_by_card ON card_spends (card_id, created_at);
CREATE INDEX card_refunds_by_spend ON card_spends (original_id) WHERE original_id IS NOT NULL;
CREATE INDEX card_refunds_in_suspense ON card_spends (id) WHERE is_in_suspense;
