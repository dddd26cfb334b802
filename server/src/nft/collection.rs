use actix_web::get;
use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page},
    id::Id,
    state::AppState,
    transaction::WriteTransaction,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NftCollection {
    pub id: Id,
    pub name: String,
    pub description: String,
    pub item_count: i64,
}

/// The collections that have an item, by name.
#[utoipa::path(responses((status = OK, body = Page<NftCollection>)))]
#[get("/nft/collections")]
pub async fn list_nft_collections(state: AppState, _: CurrentUser) -> ApiResult<Json<Page<NftCollection>>> {
    let mut collections = read_collections(state.readers()).await?;
    collections.retain(|collection| collection.item_count > 0);
    Ok(Json(Page::complete(collections)))
}

pub async fn read_collections(executor: impl SqliteExecutor<'_>) -> ApiResult<Vec<NftCollection>> {
    let collections = sqlx::query_as!(
        NftCollection,
        r#"SELECT id AS "id!: Id", name, description, item_count FROM nft_collections ORDER BY name"#
    );
    Ok(collections.fetch_all(executor).await?)
}

pub async fn insert_collection(
    transaction: &mut WriteTransaction,
    name: String,
    description: String,
) -> ApiResult<NftCollection> {
    let id = sqlx::query_scalar!(
        r#"INSERT INTO nft_collections (name, description) VALUES (?, ?)
           ON CONFLICT DO NOTHING RETURNING id AS "id!: Id""#,
        name,
        description
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::conflict("nft_collection_exists", format!("name {name:?} is taken")))?;
    Ok(NftCollection { id, name, description, item_count: 0 })
}
