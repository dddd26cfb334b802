-- target is decimal text padded with zeros to a fixed width, so that text order is numeric order.
CREATE TABLE price_alerts (
    id           INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id      INTEGER NOT NULL REFERENCES users,
    symbol       TEXT NOT NULL,
    direction    TEXT NOT NULL CHECK (direction IN ('above', 'below')),
    target       TEXT NOT NULL,
    active       INTEGER NOT NULL,
    triggered_at INTEGER,
    created_at   INTEGER NOT NULL
) STRICT;

CREATE INDEX price_alerts_by_user ON price_alerts (user_id);
CREATE INDEX price_alerts_by_target ON price_alerts (symbol, direction, target) WHERE active;

-- Alerts that have fired and whose user has not been told yet.
-- AUTOINCREMENT: the id identifies the firing in Activity after this row is deleted.
CREATE TABLE alert_firings (
    id        INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    user_id   INTEGER NOT NULL,
    symbol    TEXT NOT NULL,
    direction TEXT NOT NULL,
    target    TEXT NOT NULL,
    price     TEXT NOT NULL
) STRICT;
