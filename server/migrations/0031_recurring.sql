-- Scheduled runs are whole periods after anchor_at. next_run_at is one of them, or the retry of a failed run.
CREATE TABLE recurring_plans (
    id                INTEGER NOT NULL PRIMARY KEY,
    user_id           INTEGER NOT NULL REFERENCES users,
    symbol            TEXT NOT NULL,
    fiat_amount       INTEGER NOT NULL CHECK (fiat_amount > 0),
    frequency         TEXT NOT NULL CHECK (frequency IN ('daily', 'weekly', 'biweekly', 'monthly')),
    payment_method_id INTEGER NOT NULL REFERENCES payment_methods,
    status            TEXT NOT NULL CHECK (status IN ('active', 'paused', 'deleted')),
    pause_reason      TEXT,
    fail_count        INTEGER NOT NULL DEFAULT 0,
    anchor_at         INTEGER NOT NULL,
    next_run_at       INTEGER NOT NULL,
    created_at        INTEGER NOT NULL
) STRICT;

CREATE INDEX recurring_plans_by_user ON recurring_plans (user_id);
CREATE INDEX recurring_plans_due ON recurring_plans (next_run_at) WHERE status = 'active';

-- order_id is null when the run was refused before an order existed.
CREATE TABLE recurring_runs (
    id             INTEGER NOT NULL PRIMARY KEY,
    plan_id        INTEGER NOT NULL REFERENCES recurring_plans,
    order_id       INTEGER UNIQUE,
    fiat_amount    INTEGER NOT NULL,
    coin_amount    INTEGER NOT NULL DEFAULT 0,
    status         TEXT NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
    failure_reason TEXT,
    created_at     INTEGER NOT NULL
) STRICT;

CREATE INDEX recurring_runs_by_plan ON recurring_runs (plan_id);
CREATE UNIQUE INDEX recurring_runs_pending ON recurring_runs (plan_id) WHERE status = 'pending';
