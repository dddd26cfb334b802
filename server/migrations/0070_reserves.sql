-- root_hash is null while the snapshot's rows are being written. Only the latest complete snapshot keeps its nodes.
CREATE TABLE reserve_snapshots (
    id        INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    taken_at  INTEGER NOT NULL,
    root_hash TEXT
) STRICT;

-- holdings is in whole coins, and null when no node reported it.
CREATE TABLE reserve_assets (
    snapshot_id INTEGER NOT NULL REFERENCES reserve_snapshots,
    symbol      TEXT NOT NULL,
    decimals    INTEGER NOT NULL,
    leaf_count  INTEGER NOT NULL,
    hash        TEXT NOT NULL,
    total       INTEGER NOT NULL,
    holdings    TEXT,
    PRIMARY KEY (snapshot_id, symbol)
) STRICT, WITHOUT ROWID;

-- The nodes of each asset's tree. Level 0 holds the leaves, which also have a user and a salt.
CREATE TABLE reserve_nodes (
    snapshot_id INTEGER NOT NULL,
    symbol      TEXT NOT NULL,
    level       INTEGER NOT NULL,
    node_index  INTEGER NOT NULL,
    hash        TEXT NOT NULL,
    total       INTEGER NOT NULL,
    user_id     INTEGER,
    salt        TEXT,
    PRIMARY KEY (snapshot_id, symbol, level, node_index)
) STRICT, WITHOUT ROWID;

CREATE INDEX reserve_leaves_by_user ON reserve_nodes (snapshot_id, symbol, user_id) WHERE user_id IS NOT NULL;
