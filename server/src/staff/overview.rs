//! User counts, volume and fees, read from the totals that the database's triggers keep.

use std::collections::HashMap;

use actix_web::get;
use chrono::TimeDelta;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::ApiResult,
    http::{Json, ServiceConfig},
    money::{self, Amount, DecimalString},
    state::AppState,
    time::Timestamp,
};

const DAY_COUNT: i64 = 14;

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

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
enum Metric {
    LiteVolume,
    ProVolume,
    Fees,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(get_overview);
}

#[utoipa::path(responses((status = OK, body = Overview)))]
#[get("/overview")]
async fn get_overview(state: AppState) -> ApiResult<Json<Overview>> {
    let users = sqlx::query!(
        r#"SELECT coalesce(sum(user_count), 0) AS "total!: i64",
                  coalesce(sum(user_count) FILTER (WHERE kyc_status = 'approved'), 0) AS "approved!: i64"
           FROM user_counts"#
    )
    .fetch_one(state.readers())
    .await?;
    let since = state.now().get_utc_day_start() - TimeDelta::days(DAY_COUNT - 1);
    let values = load_usd_values(&state, since).await?;
    let days = (0..DAY_COUNT).map(|day_index| {
        let starts_at = since + TimeDelta::days(day_index);
        let get_value = |metric| DecimalString(values.get(&(starts_at, metric)).copied().unwrap_or_default());
        DayFigures {
            starts_at,
            lite_volume: get_value(Metric::LiteVolume),
            pro_volume: get_value(Metric::ProVolume),
            fees: get_value(Metric::Fees),
        }
    });
    Ok(Json(Overview { user_count: users.total, approved_user_count: users.approved, days: days.collect() }))
}

/// The total of each day and metric. A coin that has never had a price counts as zero.
async fn load_usd_values(state: &AppState, since: Timestamp) -> ApiResult<HashMap<(Timestamp, Metric), Decimal>> {
    let rows = sqlx::query!(
        r#"SELECT starts_at AS "starts_at: Timestamp", metric AS "metric: Metric", symbol, amount AS "amount: Amount"
           FROM daily_totals WHERE starts_at >= ?"#,
        since
    )
    .fetch_all(state.readers())
    .await?;
    let mut values = HashMap::new();
    for row in rows {
        let quantity = row.amount.to_decimal(state.catalog.get_decimals(&row.symbol)?);
        let price = state.prices.find_last_price(&row.symbol).unwrap_or_default();
        let total: &mut Decimal = values.entry((row.starts_at, row.metric)).or_default();
        *total = total.saturating_add(money::multiply(quantity, price)?);
    }
    Ok(values)
}
