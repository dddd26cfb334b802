use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    id::{Id, serialize_row_ids},
    ledger::{HouseAccount, is_user},
    markets::Catalog,
    money::{Amount, DecimalString},
    time::Timestamp,
    transaction::WriteTransaction,
};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NftStatus {
    /// Not for sale, and either the caller's or the house's.
    Owned,
    Listed,
    /// Not for sale, and another user's.
    Sold,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NftItem {
    pub id: Id,
    pub collection_id: Id,
    pub collection: String,
    pub title: String,
    /// The item's own description, or else its collection's.
    pub description: String,
    /// Public, and relative to the API.
    pub image_url: String,
    pub thumbnail_url: String,
    /// Null when the house owns it.
    pub owner_id: Option<Id>,
    pub list_price: Option<DecimalString>,
    /// The coin of the listing, or of the last one.
    pub price_symbol: String,
    pub status: NftStatus,
    pub created_at: Timestamp,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingRequest {
    pub list_price: DecimalString,
    pub price_symbol: String,
}

pub struct NewNftItem {
    pub collection_id: Id,
    pub title: String,
    pub description: String,
    /// File names in the uploads directory.
    pub image: String,
    pub thumbnail: String,
    pub listing: ListingRequest,
}

impl ListingRequest {
    /// The price in minor units, and the coin's canonical symbol.
    pub(super) fn parse(&self, catalog: &Catalog) -> ApiResult<(Amount, String)> {
        let asset = catalog.get_asset(&self.price_symbol)?;
        Ok((Amount::from_input("listPrice", self.list_price, asset.decimals)?, asset.symbol.clone()))
    }
}

/// Adds an item that the treasury owns and offers for sale.
pub async fn insert_item(transaction: &mut WriteTransaction, item: NewNftItem) -> ApiResult<Id> {
    let (price, symbol) = item.listing.parse(&transaction.state.catalog)?;
    let collection = sqlx::query_scalar!("SELECT name FROM nft_collections WHERE id = ?", item.collection_id)
        .fetch_optional(transaction.connection())
        .await?
        .ok_or_else(|| ApiError::not_found("collectionId", item.collection_id))?;
    let id = sqlx::query_scalar!(
        r#"INSERT INTO nft_items (collection_id, title, description, search_text, image, thumbnail, owner_id,
                                  list_price, price_symbol, listed_at, created_at)
           VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?10) RETURNING id AS "id!: Id""#,
        item.collection_id,
        item.title,
        item.description,
        format!("{} {collection}", item.title).to_lowercase(),
        item.image,
        item.thumbnail,
        Id::from(HouseAccount::Treasury),
        price,
        symbol,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(id)
}

/// The items in the order of `ids`. The listing of a frozen account shows only to its owner.
pub(super) async fn load_items(
    connection: &mut SqliteConnection,
    viewer_id: Id,
    ids: &[Id],
) -> ApiResult<Vec<NftItem>> {
    let rows = sqlx::query!(
        r#"SELECT item.id AS "id!: Id", collection_id AS "collection_id: Id", collection.name AS collection, title,
                  iif(item.description = '', collection.description, item.description) AS "description!: String",
                  owner_id AS "owner_id: Id", price_symbol, decimals AS "decimals: u32", item.created_at,
                  iif(users.status = 'frozen' AND owner_id != ?, NULL, list_price) AS "list_price?: Amount"
           FROM jsonb_each(?) AS requested
           CROSS JOIN nft_items AS item ON item.id = requested.value
           JOIN nft_collections AS collection ON collection.id = collection_id
           JOIN assets ON assets.symbol = price_symbol
           LEFT JOIN users ON users.id = owner_id
           ORDER BY requested.key"#,
        viewer_id,
        serialize_row_ids(ids)?
    )
    .fetch_all(connection)
    .await?;
    let items = rows.into_iter().map(|row| NftItem {
        id: row.id,
        collection_id: row.collection_id,
        collection: row.collection,
        title: row.title,
        description: row.description,
        image_url: format!("/nft/{}/image", row.id),
        thumbnail_url: format!("/nft/{}/thumbnail", row.id),
        owner_id: Some(row.owner_id).filter(|owner_id| is_user(*owner_id)),
        list_price: row.list_price.map(|price| price.to_decimal_string(row.decimals)),
        price_symbol: row.price_symbol,
        status: match row.list_price {
            Some(_) => NftStatus::Listed,
            None if is_user(row.owner_id) && row.owner_id != viewer_id => NftStatus::Sold,
            None => NftStatus::Owned,
        },
        created_at: row.created_at.into(),
    });
    Ok(items.collect())
}

pub(super) async fn get_item(connection: &mut SqliteConnection, viewer_id: Id, id: Id) -> ApiResult<NftItem> {
    load_items(connection, viewer_id, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("NFT", id))
}

/// Every NFT that the user owns, listed or not, the last bought first.
pub async fn list_user_nfts(connection: &mut SqliteConnection, user_id: Id) -> ApiResult<Vec<NftItem>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM nft_items WHERE owner_id = ?
           ORDER BY (SELECT max(nft_sales.id) FROM nft_sales WHERE nft_id = nft_items.id) DESC"#,
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    load_items(connection, user_id, &ids).await
}
