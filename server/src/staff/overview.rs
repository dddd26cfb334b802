//! Volume, fees and the work that waits for staff.

use actix_web::get;
use chrono::TimeDelta;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::ApiResult,
    http::{Json, ServiceConfig},
    id::Id,
    ledger::HouseAccount,
    money::{self, Amount, DecimalString, USD_DECIMALS},
    state::AppState,
    time::Timestamp,
};

const DAY_COUNT: i64 = 14;
const DAY_MS: i64 = TimeDelta::days(1).num_milliseconds();

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Overview {
    user_count: i64,
    approved_user_count: i64,
    /// The last 14 UTC days, today last.
    days: Vec<DayFigures>,
}

/// Values are in USD.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DayFigures {
    starts_at: Timestamp,
    /// Trades with the treasury, recurring buys included.
    lite_volume: DecimalString,
    /// Order book trades, each counted once.
    pro_volume: DecimalString,
    /// What the fees account received. Coins count at their last price.
    fees: DecimalString,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WaitingWork {
    /// Unclaimed, in any language.
    chat_count: i64,
    identity_count: i64,
    withdrawal_count: i64,
    suspense_deposit_count: i64,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(get_overview).service(get_waiting_work);
}

#[utoipa::path(responses((status = OK, body = Overview)))]
#[get("/overview")]
async fn get_overview(state: AppState) -> ApiResult<Json<Overview>> {
    let users = sqlx::query!(
        r#"SELECT count(*) AS "total!: i64", count(*) FILTER (WHERE kyc_status = 'approved') AS "approved!: i64"
           FROM users WHERE role = 'user' AND status != 'deleted'"#
    )
    .fetch_one(state.readers())
    .await?;
    let since = Timestamp((state.now().0 / DAY_MS - DAY_COUNT + 1) * DAY_MS);
    let lite_volumes = list_lite_volumes(&state, since).await?;
    let pro_volumes = list_pro_volumes(&state, since).await?;
    let fees = list_fees(&state, since).await?;
    let days = (0..DAY_COUNT).map(|day_index| DayFigures {
        starts_at: since + TimeDelta::days(day_index),
        lite_volume: sum_day(&lite_volumes, day_index),
        pro_volume: sum_day(&pro_volumes, day_index),
        fees: sum_day(&fees, day_index),
    });
    Ok(Json(Overview { user_count: users.total, approved_user_count: users.approved, days: days.collect() }))
}

#[utoipa::path(responses((status = OK, body = WaitingWork)))]
#[get("/waiting-work")]
async fn get_waiting_work(state: AppState) -> ApiResult<Json<WaitingWork>> {
    let query = sqlx::query_as!(
        WaitingWork,
        r#"SELECT (SELECT count(*) FROM chat_threads WHERE status = 'open' AND agent_id IS NULL) AS "chat_count!: i64",
                  (SELECT count(*) FROM kyc_submissions JOIN users ON users.id = user_id
                   WHERE kyc_submissions.status = 'pending' AND users.status != 'deleted') AS "identity_count!: i64",
                  (SELECT count(*) FROM transfers WHERE status = 'pending' AND requires_approval)
                      AS "withdrawal_count!: i64",
                  (SELECT count(*) FROM transfers WHERE user_id IS NULL AND status = 'confirmed')
                      AS "suspense_deposit_count!: i64""#
    );
    Ok(Json(query.fetch_one(state.readers()).await?))
}

/// A USD value, and the index of its day counted from `since`.
type DayValue = (i64, Decimal);

fn sum_day(values: &[DayValue], day_index: i64) -> DecimalString {
    let day_values = values.iter().filter(|(index, _)| *index == day_index);
    DecimalString(day_values.fold(Decimal::ZERO, |sum, (_, value)| sum.saturating_add(*value)))
}

async fn list_lite_volumes(state: &AppState, since: Timestamp) -> ApiResult<Vec<DayValue>> {
    let rows = sqlx::query!(
        r#"SELECT (created_at - ?1) / ?2 AS "day_index!: i64", sum(filled_value) AS "value!: Amount"
           FROM orders WHERE fiat_amount IS NOT NULL AND created_at >= ?1 GROUP BY 1"#,
        since,
        DAY_MS
    )
    .fetch_all(state.readers())
    .await?;
    Ok(rows.iter().map(|row| (row.day_index, row.value.to_decimal(USD_DECIMALS))).collect())
}

/// Prices are text, so SQL sums the quantity at each price and the products are exact here.
async fn list_pro_volumes(state: &AppState, since: Timestamp) -> ApiResult<Vec<DayValue>> {
    // Ids increase with time, so the id bound keeps the scan to the period without an index on `created_at`.
    let rows = sqlx::query!(
        r#"SELECT (created_at - ?1) / ?2 AS "day_index!: i64", symbol AS "symbol!", price AS "price!: DecimalString",
                  sum(quantity) AS "quantity!: Amount"
           FROM trades WHERE id > coalesce((SELECT id FROM trades WHERE created_at < ?1 ORDER BY id DESC LIMIT 1), 0)
           GROUP BY 1, 2, 3"#,
        since,
        DAY_MS
    )
    .fetch_all(state.readers())
    .await?;
    rows.iter().map(|row| Ok((row.day_index, compute_value(state, &row.symbol, row.quantity, row.price.0)?))).collect()
}

async fn list_fees(state: &AppState, since: Timestamp) -> ApiResult<Vec<DayValue>> {
    let rows = sqlx::query!(
        r#"SELECT (created_at - ?1) / ?2 AS "day_index!: i64", symbol AS "symbol!", sum(amount) AS "amount!: Amount"
           FROM ledger_entries
           WHERE to_owner = ?3 AND from_owner != to_owner AND created_at >= ?1 AND kind != 'funding' GROUP BY 1, 2"#,
        since,
        DAY_MS,
        Id::from(HouseAccount::Fees)
    )
    .fetch_all(state.readers())
    .await?;
    let get_price = |symbol| state.prices.find_last_price(symbol).unwrap_or_default();
    rows.iter()
        .map(|row| Ok((row.day_index, compute_value(state, &row.symbol, row.amount, get_price(&row.symbol))?)))
        .collect()
}

fn compute_value(state: &AppState, symbol: &str, amount: Amount, price: Decimal) -> ApiResult<Decimal> {
    money::multiply(amount.to_decimal(state.catalog.get_decimals(symbol)?), price)
}
