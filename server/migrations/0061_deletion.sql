ALTER TABLE users ADD COLUMN deleted_at INTEGER;

-- Gifts to the protection fund: an amount of symbol, or an NFT.
CREATE TABLE donations (
    id      INTEGER NOT NULL PRIMARY KEY,
    user_id INTEGER NOT NULL REFERENCES users,
    symbol  TEXT NOT NULL,
    amount  INTEGER CHECK (amount > 0),
    nft_id  INTEGER,
    CHECK ((amount IS NULL) != (nft_id IS NULL))
) STRICT;
