CREATE TABLE nft_collections (
    id          INTEGER NOT NULL PRIMARY KEY,
    name        TEXT NOT NULL UNIQUE COLLATE NOCASE,
    description TEXT NOT NULL,
    item_count  INTEGER NOT NULL DEFAULT 0
) STRICT;

-- owner_id is a user's id or, when negative, a house account. image and thumbnail are names in the uploads directory.
CREATE TABLE nft_items (
    id            INTEGER NOT NULL PRIMARY KEY,
    collection_id INTEGER NOT NULL REFERENCES nft_collections,
    title         TEXT NOT NULL,
    description   TEXT NOT NULL,
    -- The title and the collection's name in lower case, because SQLite's lower() knows only ASCII.
    search_text   TEXT NOT NULL,
    image         TEXT NOT NULL,
    thumbnail     TEXT NOT NULL,
    owner_id      INTEGER NOT NULL,
    list_price    INTEGER CHECK (list_price > 0),
    price_symbol  TEXT NOT NULL REFERENCES assets,
    listed_at     INTEGER,
    created_at    INTEGER NOT NULL,
    CHECK ((list_price IS NULL) = (listed_at IS NULL))
) STRICT;

CREATE INDEX nft_items_by_owner ON nft_items (owner_id);
-- Each order of the list, with and without the collection filter.
CREATE INDEX nft_items_by_time ON nft_items (coalesce(listed_at, created_at));
CREATE INDEX nft_items_by_collection_and_time ON nft_items (collection_id, coalesce(listed_at, created_at));
CREATE INDEX nft_listings_by_time ON nft_items (listed_at) WHERE list_price IS NOT NULL;
CREATE INDEX nft_listings_by_collection_and_time ON nft_items (collection_id, listed_at) WHERE list_price IS NOT NULL;
CREATE INDEX nft_items_by_price ON nft_items (price_symbol, list_price);
CREATE INDEX nft_items_by_collection_and_price ON nft_items (collection_id, price_symbol, list_price);

CREATE TRIGGER nft_items_add_to_collection AFTER INSERT ON nft_items BEGIN
    UPDATE nft_collections SET item_count = item_count + 1 WHERE id = new.collection_id;
END;

CREATE TABLE nft_sales (
    id         INTEGER NOT NULL PRIMARY KEY,
    nft_id     INTEGER NOT NULL REFERENCES nft_items,
    seller_id  INTEGER NOT NULL,
    buyer_id   INTEGER NOT NULL REFERENCES users,
    symbol     TEXT NOT NULL REFERENCES assets,
    price      INTEGER NOT NULL,
    fee        INTEGER NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX nft_sales_by_item ON nft_sales (nft_id);
