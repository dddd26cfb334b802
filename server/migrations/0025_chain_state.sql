-- State of the node adapters: issued addresses, scan positions, nonces and signed transactions.
-- It holds no private key. The scope is a network's id, or "evm" for what those networks share.
CREATE TABLE chain_state (
    scope TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL CHECK (json_valid(value)),
    PRIMARY KEY (scope, key)
) STRICT, WITHOUT ROWID;
