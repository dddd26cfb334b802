use actix_web::{HttpResponse, delete, get, patch, post, web::Path};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    alert::{AlertDirection, PriceAlert, RESOURCE, format_sortable_price, read_alerts},
    trigger::refresh_threshold,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig},
    id::Id,
    markets,
    money::DecimalString,
    state::AppState,
    stream,
    transaction::WriteTransaction,
};

const MAX_ACTIVE_ALERT_COUNT: usize = 50;
const MAX_SAVED_ALERT_COUNT: usize = 500;

#[derive(Deserialize, ToSchema)]
pub struct NewAlert {
    pub symbol: String,
    pub direction: AlertDirection,
    /// USD per coin. The price must not have reached it yet.
    pub target: DecimalString,
}

#[derive(Deserialize, ToSchema)]
struct AlertUpdate {
    active: bool,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_alerts).service(create_alert).service(update_alert).service(delete_alert);
}

/// All of the user's alerts, newest first.
#[utoipa::path(responses((status = OK, body = Page<PriceAlert>)))]
#[get("/alerts")]
async fn list_alerts(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<PriceAlert>>> {
    Ok(Json(Page::complete(read_alerts(state.readers(), user.id).await?)))
}

/// Sets an alert. When the user has the same alert already, that one is switched on and returned.
#[utoipa::path(responses((status = OK, body = PriceAlert)))]
#[post("/alerts")]
async fn create_alert(state: AppState, user: CurrentUser, Json(body): Json<NewAlert>) -> ApiResult<Json<PriceAlert>> {
    let mut transaction = state.begin_write().await?;
    let alert = insert_alert(&mut transaction, user.id, body).await?;
    transaction.commit().await?;
    Ok(Json(alert))
}

/// Switches an alert on or off. Switching it on has the rules of a new alert.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = PriceAlert)))]
#[patch("/alerts/{id}")]
async fn update_alert(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    Json(body): Json<AlertUpdate>,
) -> ApiResult<Json<PriceAlert>> {
    let mut transaction = state.begin_write().await?;
    let alert = switch_alert(&mut transaction, user.id, *id, body.active).await?;
    transaction.commit().await?;
    Ok(Json(alert))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/alerts/{id}")]
async fn delete_alert(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let result = sqlx::query!("DELETE FROM price_alerts WHERE id = ? AND user_id = ?", *id, user.id)
        .execute(transaction.connection())
        .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("alert", id));
    }
    stream::publish_change(&mut transaction, user.id, RESOURCE);
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Stores an active alert. After an error the transaction must be dropped.
pub async fn insert_alert(transaction: &mut WriteTransaction, user_id: Id, request: NewAlert) -> ApiResult<PriceAlert> {
    let NewAlert { symbol, direction, target } = request;
    let symbol = transaction.state.catalog.get_asset(&symbol)?.symbol.clone();
    markets::check_price(&symbol, target.0)?;
    let alerts = read_alerts(transaction.connection(), user_id).await?;
    let same_alert =
        alerts.iter().find(|alert| (&alert.symbol, alert.direction, alert.target) == (&symbol, direction, target));
    if let Some(alert) = same_alert {
        return switch_alert(transaction, user_id, alert.id, true).await;
    }
    if alerts.len() >= MAX_SAVED_ALERT_COUNT {
        return Err(build_limit_error("too_many_saved_alerts", "saved", MAX_SAVED_ALERT_COUNT));
    }
    let id = sqlx::query_scalar!(
        r#"INSERT INTO price_alerts (user_id, symbol, direction, target, active, created_at)
           VALUES (?, ?, ?, ?, FALSE, ?) RETURNING id AS "id!: Id""#,
        user_id,
        symbol,
        direction,
        format_sortable_price(target.0),
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    switch_alert(transaction, user_id, id, true).await
}

async fn switch_alert(transaction: &mut WriteTransaction, user_id: Id, id: Id, active: bool) -> ApiResult<PriceAlert> {
    let alerts = read_alerts(transaction.connection(), user_id).await?;
    let active_count = alerts.iter().filter(|alert| alert.active).count();
    let alert = alerts.into_iter().find(|alert| alert.id == id).ok_or_else(|| ApiError::not_found("alert", id))?;
    if alert.active == active {
        return Ok(alert);
    }
    if active {
        check_target_not_reached(transaction, &alert)?;
        if active_count >= MAX_ACTIVE_ALERT_COUNT {
            return Err(build_limit_error("too_many_active_alerts", "active", MAX_ACTIVE_ALERT_COUNT));
        }
    }
    sqlx::query!("UPDATE price_alerts SET active = ?, triggered_at = NULL WHERE id = ?", active, id)
        .execute(transaction.connection())
        .await?;
    refresh_threshold(transaction, &alert.symbol, alert.direction).await?;
    stream::publish_change(transaction, user_id, RESOURCE);
    Ok(PriceAlert { active, triggered_at: None, ..alert })
}

fn check_target_not_reached(transaction: &WriteTransaction, alert: &PriceAlert) -> ApiResult<()> {
    let price = transaction.state.prices.get_fresh_price(&alert.symbol, transaction.now)?;
    if !alert.direction.is_reached(alert.target.0, price) {
        return Ok(());
    }
    let code = match alert.direction {
        AlertDirection::Above => "alert_already_above",
        AlertDirection::Below => "alert_already_below",
    };
    let detail = format!("target {} is already reached at the price {price}", alert.target);
    Err(ApiError::unprocessable(code, detail).with_argument("symbol", alert.symbol.as_str()))
}

fn build_limit_error(code: &'static str, state_name: &str, maximum: usize) -> ApiError {
    ApiError::unprocessable(code, format!("a user can have {maximum} {state_name} alerts"))
        .with_argument("maximum", maximum as i64)
}
