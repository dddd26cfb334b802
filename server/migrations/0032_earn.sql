-- APRs are in millionths. A product without term_days is flexible.
-- The total_ columns are sums over the product's positions, kept by the triggers below.
CREATE TABLE earn_products (
    id                    INTEGER NOT NULL PRIMARY KEY,
    symbol                TEXT NOT NULL REFERENCES assets,
    apr                   INTEGER NOT NULL CHECK (apr > 0),
    term_days             INTEGER CHECK (term_days > 0),
    min_amount            INTEGER NOT NULL CHECK (min_amount > 0),
    is_open               INTEGER NOT NULL,
    total_amount          INTEGER NOT NULL DEFAULT 0,
    total_future_interest INTEGER NOT NULL DEFAULT 0,
    total_owed_interest   INTEGER NOT NULL DEFAULT 0
) STRICT;

-- A product's past rates, so that a day that is accrued late earns the rate of its time.
CREATE TABLE earn_past_rates (
    id         INTEGER NOT NULL PRIMARY KEY,
    product_id INTEGER NOT NULL REFERENCES earn_products,
    apr        INTEGER NOT NULL,
    ended_at   INTEGER NOT NULL
) STRICT;

-- amount is the principal that has not been redeemed. locked_apr and matures_at are null for a flexible position.
-- accrued_interest includes owed_interest. future_interest is what a locked position has yet to accrue.
-- interest_remainder is the fraction of a minor unit that is carried to the next day, in 365-millionths.
-- next_accrual_at is the end of the current day of interest, and null once the position earns no more.
CREATE TABLE earn_positions (
    id                   INTEGER NOT NULL PRIMARY KEY,
    user_id              INTEGER NOT NULL REFERENCES users,
    product_id           INTEGER NOT NULL REFERENCES earn_products,
    symbol               TEXT NOT NULL,
    amount               INTEGER NOT NULL CHECK (amount >= 0),
    locked_apr           INTEGER,
    status               TEXT NOT NULL CHECK (status IN ('active', 'redeeming', 'closed')),
    accrued_interest     INTEGER NOT NULL DEFAULT 0,
    owed_interest        INTEGER NOT NULL DEFAULT 0 CHECK (owed_interest >= 0),
    future_interest      INTEGER NOT NULL CHECK (future_interest >= 0),
    interest_remainder   INTEGER NOT NULL DEFAULT 0,
    last_day_interest    INTEGER NOT NULL DEFAULT 0,
    last_accrual_at      INTEGER,
    next_accrual_at      INTEGER,
    start_at             INTEGER NOT NULL,
    matures_at           INTEGER,
    is_maturity_notified INTEGER NOT NULL DEFAULT FALSE
) STRICT;

CREATE INDEX earn_positions_by_user ON earn_positions (user_id);
CREATE INDEX earn_positions_due ON earn_positions (next_accrual_at) WHERE next_accrual_at IS NOT NULL;
CREATE INDEX earn_positions_owed ON earn_positions (symbol) WHERE owed_interest > 0;
CREATE INDEX earn_positions_maturing ON earn_positions (matures_at)
    WHERE matures_at IS NOT NULL AND status = 'active' AND NOT is_maturity_notified;

CREATE TRIGGER earn_positions_add_to_totals AFTER INSERT ON earn_positions BEGIN
    UPDATE earn_products
    SET total_amount = total_amount + new.amount, total_future_interest = total_future_interest + new.future_interest
    WHERE id = new.product_id;
END;

CREATE TRIGGER earn_positions_update_totals AFTER UPDATE OF amount, future_interest, owed_interest ON earn_positions BEGIN
    UPDATE earn_products
    SET total_amount = total_amount + (new.amount - old.amount),
        total_future_interest = total_future_interest + (new.future_interest - old.future_interest),
        total_owed_interest = total_owed_interest + (new.owed_interest - old.owed_interest)
    WHERE id = new.product_id;
END;

CREATE TABLE earn_interest_payments (
    id          INTEGER NOT NULL PRIMARY KEY,
    position_id INTEGER NOT NULL,
    amount      INTEGER NOT NULL CHECK (amount > 0),
    created_at  INTEGER NOT NULL
) STRICT;

-- The amount stays in the earning bucket until the redemption is released.
CREATE TABLE earn_redemptions (
    id          INTEGER NOT NULL PRIMARY KEY,
    position_id INTEGER NOT NULL REFERENCES earn_positions,
    amount      INTEGER NOT NULL CHECK (amount > 0),
    due_at      INTEGER NOT NULL,
    is_released INTEGER NOT NULL DEFAULT FALSE
) STRICT;

CREATE INDEX earn_redemptions_due ON earn_redemptions (due_at) WHERE NOT is_released;
CREATE INDEX earn_redemptions_by_position ON earn_redemptions (position_id) WHERE NOT is_released;

-- When staff were last told that interest in an asset could not be paid.
CREATE TABLE earn_shortfall_reports (
    symbol      TEXT NOT NULL PRIMARY KEY,
    reported_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
