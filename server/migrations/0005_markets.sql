-- Logos that staff uploaded, as 128 px PNG. They take precedence over the shipped ones.
CREATE TABLE asset_logos (
    symbol  TEXT NOT NULL PRIMARY KEY REFERENCES assets,
    version TEXT NOT NULL,
    png     BLOB NOT NULL
) STRICT;

CREATE TABLE last_prices (
    symbol       TEXT NOT NULL PRIMARY KEY,
    price        TEXT NOT NULL,
    published_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE fx_rates (
    currency      TEXT NOT NULL PRIMARY KEY,
    units_per_usd TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- volume is decimal text in whole coins, because a period's sum can exceed an integer of minor units.
CREATE TABLE candles (
    symbol    TEXT NOT NULL,
    interval  TEXT NOT NULL,
    open_time INTEGER NOT NULL,
    open      TEXT NOT NULL,
    high      TEXT NOT NULL,
    low       TEXT NOT NULL,
    close     TEXT NOT NULL,
    volume    TEXT NOT NULL,
    PRIMARY KEY (symbol, interval, open_time)
) STRICT, WITHOUT ROWID;

CREATE TABLE watchlist (
    user_id INTEGER NOT NULL REFERENCES users,
    symbol  TEXT NOT NULL REFERENCES assets,
    PRIMARY KEY (user_id, symbol)
) STRICT, WITHOUT ROWID;

-- The net change of each user's holdings per period, summed from ledger_entries.
-- usd_value is the change at the price of its time, in units of 0.0001 USD.
-- Time leads the key, so that writes append and pruning deletes one range.
CREATE TABLE holding_changes (
    interval  TEXT NOT NULL,
    open_time INTEGER NOT NULL,
    user_id   INTEGER NOT NULL,
    symbol    TEXT NOT NULL,
    quantity  INTEGER NOT NULL,
    usd_value INTEGER NOT NULL,
    PRIMARY KEY (interval, open_time, user_id, symbol)
) STRICT, WITHOUT ROWID;

-- One row: the last ledger entry that holding_changes includes.
CREATE TABLE holding_changes_cursor (last_entry_id INTEGER NOT NULL) STRICT;

INSERT INTO holding_changes_cursor VALUES (0);
