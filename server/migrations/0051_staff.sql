-- Set once staff have saved the coin. From then on the shipped catalogue no longer adds networks to it.
ALTER TABLE assets ADD COLUMN is_edited INTEGER NOT NULL DEFAULT FALSE;

-- The operator's own money entering or leaving a house account. Its ledger entry has the kind 'funding'.
CREATE TABLE house_fundings (
    id         INTEGER NOT NULL PRIMARY KEY,
    staff_id   INTEGER NOT NULL REFERENCES users,
    account    TEXT NOT NULL,
    direction  TEXT NOT NULL CHECK (direction IN ('deposit', 'withdrawal')),
    symbol     TEXT NOT NULL,
    amount     TEXT NOT NULL,
    reference  TEXT NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX staff_log_by_target ON staff_log (target);
CREATE INDEX staff_log_by_action ON staff_log (action);
