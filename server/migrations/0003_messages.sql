-- A row is deleted once the mail is sent, because its text can hold a one-time code.
CREATE TABLE mail_outbox (
    id              INTEGER NOT NULL PRIMARY KEY,
    recipient       TEXT NOT NULL,
    subject         TEXT NOT NULL,
    text            TEXT NOT NULL,
    priority        INTEGER NOT NULL,
    attempt_count   INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL
) STRICT;

CREATE INDEX mail_outbox_due ON mail_outbox (priority DESC, next_attempt_at);

CREATE TABLE notifications (
    id         INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id    INTEGER NOT NULL REFERENCES users,
    kind       TEXT NOT NULL,
    title      TEXT NOT NULL,
    body       TEXT NOT NULL,
    link       TEXT NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX notifications_by_user ON notifications (user_id);
-- The recipients of notifications to admins.
CREATE INDEX admins_by_status ON users (status) WHERE role = 'admin';

CREATE TABLE activity (
    id           INTEGER NOT NULL PRIMARY KEY,
    user_id      INTEGER NOT NULL,
    kind         TEXT NOT NULL,
    category     TEXT NOT NULL,
    reference_id INTEGER NOT NULL,
    status       TEXT NOT NULL,
    symbol       TEXT NOT NULL,
    amount       TEXT,
    value_usd    TEXT,
    details_json TEXT NOT NULL,
    created_at   INTEGER NOT NULL,
    UNIQUE (kind, reference_id, user_id)
) STRICT;

CREATE INDEX activity_by_user ON activity (user_id, created_at);
CREATE INDEX activity_by_category ON activity (user_id, category, created_at);
CREATE INDEX activity_by_symbol ON activity (user_id, symbol, created_at);
CREATE INDEX activity_by_category_and_symbol ON activity (user_id, category, symbol, created_at);
