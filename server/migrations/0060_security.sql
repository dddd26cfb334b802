ALTER TABLE users ADD COLUMN withdrawals_paused_until INTEGER;
ALTER TABLE users ADD COLUMN allowlist_enabled INTEGER NOT NULL DEFAULT FALSE;
-- An allowlist that was switched off still applies until this time.
ALTER TABLE users ADD COLUMN allowlist_ends_at INTEGER;

ALTER TABLE sessions ADD COLUMN device_digest BLOB;
ALTER TABLE sessions ADD COLUMN device_name TEXT;
ALTER TABLE sessions ADD COLUMN ip_address TEXT;
ALTER TABLE sessions ADD COLUMN reauthenticated_at INTEGER;

CREATE INDEX sessions_by_refresh_time ON sessions (refreshed_at);

CREATE TABLE known_devices (
    user_id       INTEGER NOT NULL REFERENCES users,
    device_digest BLOB NOT NULL,
    PRIMARY KEY (user_id, device_digest)
) STRICT, WITHOUT ROWID;

-- A row of a user whose two_factor_enabled is false is an unfinished set-up.
CREATE TABLE totp_secrets (
    user_id        INTEGER NOT NULL PRIMARY KEY REFERENCES users,
    nonce          BLOB NOT NULL,
    ciphertext     BLOB NOT NULL,
    last_used_step INTEGER NOT NULL
) STRICT;

CREATE TABLE recovery_codes (
    user_id     INTEGER NOT NULL REFERENCES users,
    code_digest BLOB NOT NULL,
    PRIMARY KEY (user_id, code_digest)
) STRICT, WITHOUT ROWID;

-- Keyed by address and not by user, so that an address without an account is handled identically.
CREATE TABLE email_codes (
    email       TEXT NOT NULL,
    purpose     TEXT NOT NULL,
    code_digest BLOB NOT NULL,
    created_at  INTEGER NOT NULL,
    PRIMARY KEY (email, purpose)
) STRICT, WITHOUT ROWID;

-- subject_digest identifies what was guessed: a user's second factor, or an address's code for one purpose.
CREATE TABLE failed_attempts (
    id             INTEGER NOT NULL PRIMARY KEY,
    subject_digest BLOB NOT NULL,
    created_at     INTEGER NOT NULL
) STRICT;

CREATE INDEX failed_attempts_by_subject ON failed_attempts (subject_digest, created_at);
