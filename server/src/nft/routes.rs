use actix_web::{
    delete, get, post, put,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    ListingRequest, NftItem, buy_item,
    item::get_item,
    list_user_nfts,
    ownership::get_owner_id,
    search::{NftQuery, Scope, search_items},
    set_listing,
};
use crate::{
    auth::{self, CurrentUser, VerifiedUser},
    error::ApiResult,
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    id::Id,
    idempotency::IdempotencyKey,
    ledger::is_user,
    money::{Amount, DecimalString},
    security,
    state::AppState,
    time::Timestamp,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NftPurchaseRequest {
    expected_price: DecimalString,
    expected_price_symbol: String,
}

/// The parties stay anonymous.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NftSale {
    id: Id,
    price: DecimalString,
    price_symbol: String,
    buyer: NftParty,
    seller: NftParty,
    ts: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum NftParty {
    Caller,
    OtherUser,
    House,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_nfts).service(list_owned_nfts).service(get_nft).service(list_nft_sales);
    routes.service(buy_nft).service(set_nft_listing).service(remove_nft_listing);
}

/// The NFTs that are for sale.
#[utoipa::path(params(NftQuery, SearchQuery, PageQuery), responses((status = OK, body = Page<NftItem>)))]
#[get("/nft")]
async fn list_nfts(
    state: AppState,
    user: CurrentUser,
    query: Query<NftQuery>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<NftItem>>> {
    search_items(&state, user.id, Scope::ForSale, &query, &search, &page).await.map(Json)
}

/// The caller's NFTs, the last bought first.
#[utoipa::path(responses((status = OK, body = Page<NftItem>)))]
#[get("/nft/owned")]
async fn list_owned_nfts(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<NftItem>>> {
    let mut connection = state.readers().acquire().await?;
    Ok(Json(Page::complete(list_user_nfts(&mut connection, user.id).await?)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = NftItem)))]
#[get("/nft/{id}")]
async fn get_nft(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<NftItem>> {
    let mut connection = state.readers().acquire().await?;
    get_item(&mut connection, user.id, *id).await.map(Json)
}

/// The item's sales, newest first.
#[utoipa::path(params(("id" = String, Path), PageQuery), responses((status = OK, body = Page<NftSale>)))]
#[get("/nft/{id}/sales")]
async fn list_nft_sales(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<NftSale>>> {
    let get_party = |owner_id| match owner_id {
        _ if owner_id == user.id => NftParty::Caller,
        _ if is_user(owner_id) => NftParty::OtherUser,
        _ => NftParty::House,
    };
    let sales = sqlx::query!(
        r#"SELECT id AS "id!: Id", buyer_id AS "buyer_id: Id", seller_id AS "seller_id: Id", symbol,
                  price AS "price: Amount", decimals AS "decimals: u32", created_at
           FROM nft_sales JOIN assets USING (symbol) WHERE nft_id = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        *id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .map(|row| NftSale {
        id: row.id,
        price: row.price.to_decimal_string(row.decimals),
        price_symbol: row.symbol,
        buyer: get_party(row.buyer_id),
        seller: get_party(row.seller_id),
        ts: row.created_at.into(),
    })
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(sales, |sale| sale.id)))
}

/// Pays the seller from the available balance and makes the caller the owner.
#[utoipa::path(params(("id" = String, Path), IdempotencyKey), responses((status = OK, body = NftItem)))]
#[post("/nft/{id}/buy")]
async fn buy_nft(
    state: AppState,
    user: VerifiedUser,
    id: Path<Id>,
    key: IdempotencyKey,
    Json(body): Json<NftPurchaseRequest>,
) -> ApiResult<Json<NftItem>> {
    let request = key.bind(user.id, &body)?;
    let mut transaction = state.begin_write().await?;
    if let Some(first_result) = request.find_result(&mut transaction).await? {
        return Ok(Json(first_result));
    }
    let seller_id = get_owner_id(&mut transaction, *id).await?;
    let item = buy_item(&mut transaction, user.id, *id, body.expected_price, &body.expected_price_symbol).await?;
    if is_user(seller_id) {
        auth::check_recent_authentication(transaction.connection(), user.session_id, state.now()).await?;
    }
    request.store_result(&mut transaction, &item).await?;
    transaction.commit().await?;
    Ok(Json(item))
}

/// Lists the caller's NFT, or changes its price. `GET /config` gives the seller's fee rate.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = NftItem)))]
#[put("/nft/{id}/listing")]
async fn set_nft_listing(
    state: AppState,
    user: VerifiedUser,
    id: Path<Id>,
    Json(body): Json<ListingRequest>,
) -> ApiResult<Json<NftItem>> {
    let mut transaction = state.begin_write().await?;
    // Selling for next to nothing is a send by another name.
    security::check_indirect_withdrawal(transaction.connection(), user.id, state.now()).await?;
    let item = set_listing(&mut transaction, user.id, *id, Some(&body)).await?;
    auth::check_recent_authentication(transaction.connection(), user.session_id, state.now()).await?;
    transaction.commit().await?;
    Ok(Json(item))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = NftItem)))]
#[delete("/nft/{id}/listing")]
async fn remove_nft_listing(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<NftItem>> {
    let mut transaction = state.begin_write().await?;
    let item = set_listing(&mut transaction, user.id, *id, None).await?;
    transaction.commit().await?;
    Ok(Json(item))
}
