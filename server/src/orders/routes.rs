use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Deserializer, Serialize, de};
use serde_json::Value;
use sqlx::SqliteConnection;
use utoipa::{IntoParams, ToSchema};

use super::{Order, OrderSource, get_order_row, list_order_rows};
use crate::{
    api_keys::{ReadAccess, TradeAccess},
    error::ApiResult,
    http::{Json, Page, PageQuery, RateLimit, ServiceConfig},
    id::Id,
    idempotency::IdempotencyKey,
    lite,
    state::AppState,
    trading::{self, ProOrderRequest},
};

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum OrderRequest {
    Quote(QuoteOrderRequest),
    Pro(ProOrderRequest),
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QuoteOrderRequest {
    quote_id: Id,
}

/// The derived implementation would answer every mistake with "did not match any variant".
impl<'de> Deserialize<'de> for OrderRequest {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let body = Value::deserialize(deserializer)?;
        let request = match body.get("quoteId") {
            Some(_) => serde_path_to_error::deserialize(body).map(Self::Quote),
            None => serde_path_to_error::deserialize(body).map(Self::Pro),
        };
        request.map_err(de::Error::custom)
    }
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum StatusFilter {
    Open,
    Closed,
}

#[derive(Deserialize, IntoParams)]
struct OrderFilter {
    /// `open` includes partially filled orders. `closed` is filled, cancelled or failed.
    #[param(inline)]
    status: Option<StatusFilter>,
    symbol: Option<String>,
    #[param(inline)]
    source: Option<OrderSource>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(create_order).service(list_orders).service(get_order);
}

/// Confirms a Lite quote or places a Pro order. Answers with the order, also when its charge or its price check failed.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = Order)))]
#[post("/orders")]
async fn create_order(
    state: AppState,
    caller: TradeAccess,
    key: IdempotencyKey,
    Json(body): Json<OrderRequest>,
) -> ApiResult<Json<Order>> {
    state.rate_limits.check(RateLimit::OrderPerUser, caller.user_id)?;
    let key = key.bind(caller.user_id, &body)?;
    match body {
        OrderRequest::Pro(request) => trading::place_order(&state, key, request).await.map(Json),
        OrderRequest::Quote(request) => {
            // A quote can charge a card or pay out to one.
            caller.check_is_session()?;
            lite::confirm_quote(&state, key, request.quote_id).await.map(Json)
        }
    }
}

/// The user's orders, newest first.
#[utoipa::path(params(OrderFilter, PageQuery), responses((status = OK, body = Page<Order>)))]
#[get("/orders")]
async fn list_orders(
    state: AppState,
    caller: ReadAccess,
    filter: Query<OrderFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Order>>> {
    // Each connection has its own page cache, and both queries read the same pages.
    let mut connection = state.readers().acquire().await?;
    let order_ids = list_order_ids(&state, &mut connection, caller.user_id, &filter, &page).await?;
    let rows = list_order_rows(&mut *connection, caller.user_id, &order_ids).await?;
    let orders = rows.into_iter().map(|row| row.into_order(&state.catalog)).collect::<ApiResult<_>>()?;
    Ok(Json(page.build_page(orders, |order: &Order| order.id)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Order)))]
#[get("/orders/{id}")]
async fn get_order(state: AppState, caller: ReadAccess, id: Path<Id>) -> ApiResult<Json<Order>> {
    get_order_row(state.readers(), caller.user_id, *id).await?.into_order(&state.catalog).map(Json)
}

async fn list_order_ids(
    state: &AppState,
    connection: &mut SqliteConnection,
    user_id: Id,
    filter: &OrderFilter,
    page: &PageQuery,
) -> ApiResult<Vec<Id>> {
    let asset = filter.symbol.as_deref().map(|symbol| state.catalog.get_asset(symbol)).transpose()?;
    let symbol = asset.as_ref().map(|asset| asset.symbol.as_str());
    let (before_id, row_limit) = (page.get_before_id()?, page.get_row_limit()?);
    // Open orders have their own index, so that a long history does not slow them down.
    let order_ids = if filter.status == Some(StatusFilter::Open) {
        sqlx::query_scalar!(
            r#"SELECT id AS "id!: Id" FROM orders INDEXED BY open_orders_by_user
               WHERE user_id = ?1 AND status IN ('open', 'partially_filled') AND id < ?2
                   AND (?3 IS NULL OR symbol = ?3) AND (?4 IS NULL OR source = ?4)
               ORDER BY id DESC LIMIT ?5"#,
            user_id,
            before_id,
            symbol,
            filter.source,
            row_limit
        )
        .fetch_all(connection)
        .await?
    } else {
        sqlx::query_scalar!(
            r#"SELECT id AS "id!: Id" FROM orders
               WHERE user_id = ?1 AND id < ?2 AND (?3 IS NULL OR symbol = ?3) AND (?4 IS NULL OR source = ?4)
                   AND NOT (?5 AND status IN ('open', 'partially_filled'))
               ORDER BY id DESC LIMIT ?6"#,
            user_id,
            before_id,
            symbol,
            filter.source,
            filter.status == Some(StatusFilter::Closed),
            row_limit
        )
        .fetch_all(connection)
        .await?
    };
    Ok(order_ids)
}
