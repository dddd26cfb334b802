-- Times are Unix milliseconds. Amounts are integers of minor units. Prices and rates are decimal text.

CREATE TABLE countries (
    iso2         TEXT NOT NULL PRIMARY KEY,
    allowed      INTEGER NOT NULL,
    card_enabled INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE fee_schedules (
    tier       TEXT NOT NULL PRIMARY KEY,
    maker_rate TEXT NOT NULL,
    taker_rate TEXT NOT NULL,
    card_rate  TEXT NOT NULL
) STRICT, WITHOUT ROWID;

INSERT INTO fee_schedules VALUES ('standard', '0.0002', '0.0005', '0.01');

CREATE TABLE users (
    id                  INTEGER NOT NULL PRIMARY KEY,
    email               TEXT NOT NULL UNIQUE,
    password_hash       TEXT NOT NULL,
    country             TEXT NOT NULL REFERENCES countries,
    role                TEXT NOT NULL CHECK (role IN ('user', 'agent', 'admin')),
    status              TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'frozen', 'deleted')),
    kyc_status          TEXT NOT NULL DEFAULT 'none' CHECK (kyc_status IN ('none', 'pending', 'approved', 'rejected')),
    fee_tier            TEXT NOT NULL DEFAULT 'standard' REFERENCES fee_schedules,
    ui_mode             TEXT NOT NULL DEFAULT 'lite' CHECK (ui_mode IN ('lite', 'pro')),
    fiat                TEXT NOT NULL DEFAULT 'USD',
    language            TEXT NOT NULL,
    email_confirmed     INTEGER NOT NULL DEFAULT FALSE,
    email_notifications INTEGER NOT NULL DEFAULT TRUE,
    two_factor_enabled  INTEGER NOT NULL DEFAULT FALSE,
    created_at          INTEGER NOT NULL
) STRICT;

CREATE INDEX users_by_fee_tier ON users (fee_tier);
CREATE INDEX staff_members ON users (id) WHERE role != 'user';

-- AUTOINCREMENT: a token of a deleted session must never match a later session.
CREATE TABLE sessions (
    id                INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id           INTEGER NOT NULL REFERENCES users,
    current_token_id  TEXT NOT NULL,
    previous_token_id TEXT,
    created_at        INTEGER NOT NULL,
    refreshed_at      INTEGER NOT NULL
) STRICT;

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE staff_log (
    id          INTEGER NOT NULL PRIMARY KEY,
    staff_id    INTEGER NOT NULL REFERENCES users,
    action      TEXT NOT NULL,
    target      TEXT NOT NULL,
    before_json TEXT NOT NULL,
    after_json  TEXT NOT NULL,
    created_at  INTEGER NOT NULL
) STRICT;

CREATE TRIGGER staff_log_refuses_update BEFORE UPDATE ON staff_log
BEGIN SELECT RAISE(ABORT, 'staff_log is append-only'); END;

CREATE TRIGGER staff_log_refuses_delete BEFORE DELETE ON staff_log
BEGIN SELECT RAISE(ABORT, 'staff_log is append-only'); END;
