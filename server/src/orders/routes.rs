use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Order, OrderRow, get_order_row, list_order_rows};
use crate::{
    auth::{CurrentUser, VerifiedUser},
    error::ApiResult,
    http::{Json, Page, PageQuery, ServiceConfig},
    id::Id,
    idempotency::IdempotencyKey,
    lite,
    state::AppState,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrderRequest {
    quote_id: Id,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(create_order).service(list_orders).service(get_order);
}

/// Answers with the order, also when its charge or its price check failed.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = Order)))]
#[post("/orders")]
async fn create_order(
    state: AppState,
    user: VerifiedUser,
    key: IdempotencyKey,
    Json(body): Json<OrderRequest>,
) -> ApiResult<Json<Order>> {
    lite::confirm_quote(&state, key.bind(user.id, &body)?, body.quote_id).await.map(Json)
}

/// The user's orders, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<Order>)))]
#[get("/orders")]
async fn list_orders(state: AppState, user: CurrentUser, page: Query<PageQuery>) -> ApiResult<Json<Page<Order>>> {
    let order_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM orders WHERE user_id = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        user.id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    let rows = list_order_rows(state.readers(), user.id, &order_ids).await?;
    let orders = rows.into_iter().map(|row| convert_row(&state, row)).collect::<ApiResult<_>>()?;
    Ok(Json(page.build_page(orders, |order: &Order| order.id)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Order)))]
#[get("/orders/{id}")]
async fn get_order(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<Order>> {
    convert_row(&state, get_order_row(state.readers(), user.id, *id).await?).map(Json)
}

fn convert_row(state: &AppState, row: OrderRow) -> ApiResult<Order> {
    let decimals = state.catalog.get_decimals(&row.symbol)?;
    row.into_order(decimals)
}
