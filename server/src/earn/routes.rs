use std::collections::HashMap;

use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::{IntoParams, ToSchema};

use super::{
    interest::DAY,
    position::{Position, PositionStatus, read_positions},
    product::{EarnProduct, EarnType, get_product, read_products},
    redemption::redeem_principal,
    subscription::subscribe,
};
use crate::{
    auth::{CurrentUser, VerifiedUser},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, ServiceConfig},
    id::{Id, serialize_row_ids},
    idempotency::IdempotencyKey,
    money::{Amount, DecimalString},
    state::AppState,
    time::Timestamp,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EarnPosition {
    id: Id,
    user_id: Id,
    product_id: Id,
    symbol: String,
    #[serde(rename = "type")]
    product_type: EarnType,
    /// Fixed for a locked position. A flexible one follows its product.
    apr: DecimalString,
    /// The principal that has not been redeemed.
    amount: DecimalString,
    /// All interest so far. It is paid to the available balance every day.
    accrued: DecimalString,
    /// The part of `accrued` that has not been paid yet.
    owed: DecimalString,
    status: PositionStatus,
    can_redeem: bool,
    /// Redeemed principal that is on its way to the available balance.
    redeeming_amount: DecimalString,
    /// When the last of `redeemingAmount` arrives.
    redeeming_until: Option<Timestamp>,
    /// Null once the position earns no more.
    next_interest_at: Option<Timestamp>,
    start_at: Timestamp,
    matures_at: Option<Timestamp>,
}

/// The sum of a position's redemptions that are not released, and when the last of them is due.
#[derive(Default)]
struct PendingRedemptions {
    amount: Amount,
    until: Option<Timestamp>,
}

/// The interest that a user has accrued in one asset.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EarnInterestTotal {
    symbol: String,
    /// For the days that ended in the last 24 hours.
    last_day: DecimalString,
    total: DecimalString,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SubscribeRequest {
    product_id: Id,
    amount: DecimalString,
    /// The rate that the user was shown. The subscription is refused when the product has another.
    expected_apr: Option<DecimalString>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct RedeemRequest {
    /// Absent: all of the position.
    amount: Option<DecimalString>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PositionFilter {
    /// Leaves out positions that are closed and owed nothing.
    open: Option<bool>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_earn_products).service(list_earn_positions).service(list_earn_interest);
    routes.service(subscribe_to_product).service(redeem_position);
}

/// The products that take subscriptions.
#[utoipa::path(responses((status = OK, body = Page<EarnProduct>)))]
#[get("/earn/products")]
async fn list_earn_products(state: AppState, _user: CurrentUser) -> ApiResult<Json<Page<EarnProduct>>> {
    let products = read_products(state.readers()).await?;
    let open_products = products.iter().filter(|product| product.is_open);
    Ok(Json(Page::complete(
        open_products.map(|product| product.to_response(&state.catalog)).collect::<Result<_, _>>()?,
    )))
}

/// The user's positions, newest first.
#[utoipa::path(params(PositionFilter, PageQuery), responses((status = OK, body = Page<EarnPosition>)))]
#[get("/earn/positions")]
async fn list_earn_positions(
    state: AppState,
    user: CurrentUser,
    filter: Query<PositionFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<EarnPosition>>> {
    let mut snapshot = state.readers().begin().await?;
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM earn_positions
           WHERE user_id = ? AND id < ? AND (NOT ? OR status != 'closed' OR owed_interest > 0)
           ORDER BY id DESC LIMIT ?"#,
        user.id,
        page.get_before_id()?,
        filter.open == Some(true),
        page.get_row_limit()?
    )
    .fetch_all(&mut *snapshot)
    .await?;
    let positions = read_earn_positions(&state, &mut snapshot, &ids).await?;
    Ok(Json(page.build_page(positions, |position| position.id)))
}

/// The user's interest by asset, closed positions included.
#[utoipa::path(responses((status = OK, body = Page<EarnInterestTotal>)))]
#[get("/earn/interest")]
async fn list_earn_interest(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<EarnInterestTotal>>> {
    let rows = sqlx::query!(
        r#"SELECT symbol AS "symbol!", sum(iif(last_accrual_at > ?, last_day_interest, 0)) AS "last_day!: Amount",
                  sum(accrued_interest) AS "total!: Amount"
           FROM earn_positions WHERE user_id = ? GROUP BY symbol"#,
        state.now() - DAY,
        user.id
    )
    .fetch_all(state.readers())
    .await?;
    let mut totals = Vec::new();
    for row in rows {
        let decimals = state.catalog.get_decimals(&row.symbol)?;
        totals.push(EarnInterestTotal {
            symbol: row.symbol,
            last_day: row.last_day.to_decimal_string(decimals),
            total: row.total.to_decimal_string(decimals),
        });
    }
    Ok(Json(Page::complete(totals)))
}

/// Moves coins from the available balance into a new position.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = EarnPosition)))]
#[post("/earn/subscribe")]
async fn subscribe_to_product(
    state: AppState,
    user: VerifiedUser,
    key: IdempotencyKey,
    Json(body): Json<SubscribeRequest>,
) -> ApiResult<Json<EarnPosition>> {
    let request = key.bind(user.id, &body)?;
    let mut transaction = state.begin_write().await?;
    if let Some(first_result) = request.find_result(&mut transaction).await? {
        return Ok(Json(first_result));
    }
    if let Some(expected_apr) = body.expected_apr {
        get_product(transaction.connection(), body.product_id).await?.check_apr(expected_apr)?;
    }
    let id = subscribe(&mut transaction, user.id, body.product_id, body.amount).await?;
    let position = read_earn_position(&state, transaction.connection(), id).await?;
    request.store_result(&mut transaction, &position).await?;
    transaction.commit().await?;
    Ok(Json(position))
}

/// Redeems a position. Flexible funds arrive a day later; a locked position is returned at once, from `maturesAt`.
#[utoipa::path(params(("id" = String, Path), IdempotencyKey), responses((status = OK, body = EarnPosition)))]
#[post("/earn/positions/{id}/redeem")]
async fn redeem_position(
    state: AppState,
    user: VerifiedUser,
    id: Path<Id>,
    key: IdempotencyKey,
    Json(body): Json<RedeemRequest>,
) -> ApiResult<Json<EarnPosition>> {
    let request = key.bind(user.id, &body)?;
    let mut transaction = state.begin_write().await?;
    if let Some(first_result) = request.find_result(&mut transaction).await? {
        return Ok(Json(first_result));
    }
    redeem_principal(&mut transaction, user.id, *id, body.amount).await?;
    let position = read_earn_position(&state, transaction.connection(), *id).await?;
    request.store_result(&mut transaction, &position).await?;
    transaction.commit().await?;
    Ok(Json(position))
}

async fn read_earn_position(state: &AppState, connection: &mut SqliteConnection, id: Id) -> ApiResult<EarnPosition> {
    read_earn_positions(state, connection, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("position", id))
}

/// In the order of `ids`.
async fn read_earn_positions(
    state: &AppState,
    connection: &mut SqliteConnection,
    ids: &[Id],
) -> ApiResult<Vec<EarnPosition>> {
    let mut redemptions: HashMap<Id, PendingRedemptions> = sqlx::query!(
        r#"SELECT position_id AS "position_id!: Id", sum(amount) AS "amount!: Amount", max(due_at) AS "until?: Timestamp"
           FROM earn_redemptions WHERE position_id IN (SELECT value FROM jsonb_each(?)) AND NOT is_released
           GROUP BY position_id"#,
        serialize_row_ids(ids)?
    )
    .fetch_all(&mut *connection)
    .await?
    .into_iter()
    .map(|row| (row.position_id, PendingRedemptions { amount: row.amount, until: row.until }))
    .collect();
    let positions = read_positions(connection, ids).await?.into_iter().map(|position| {
        let redeeming = redemptions.remove(&position.id).unwrap_or_default();
        describe_position(state, position, redeeming)
    });
    positions.collect()
}

fn describe_position(state: &AppState, position: Position, redeeming: PendingRedemptions) -> ApiResult<EarnPosition> {
    let decimals = state.catalog.get_decimals(&position.symbol)?;
    Ok(EarnPosition {
        id: position.id,
        user_id: position.user_id,
        product_id: position.product_id,
        product_type: position.get_type(),
        apr: position.apr.to_decimal_string(),
        amount: position.amount.to_decimal_string(decimals),
        accrued: position.accrued_interest.to_decimal_string(decimals),
        owed: position.owed_interest.to_decimal_string(decimals),
        status: position.status,
        can_redeem: position.status == PositionStatus::Active && !position.is_locked_at(state.now()),
        redeeming_amount: redeeming.amount.to_decimal_string(decimals),
        redeeming_until: redeeming.until,
        next_interest_at: position.next_accrual_at,
        start_at: position.start_at,
        matures_at: position.matures_at,
        symbol: position.symbol,
    })
}
