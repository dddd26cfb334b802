use actix_web::{HttpResponse, delete, get, put, web::Path};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{FeeSchedule, find_fee_schedule};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig},
    money::DecimalString,
    staff_log,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, UserGroup},
};

const DEFAULT_TIER: &str = "standard";
const MAX_TIER_LENGTH: usize = 24;
const MAX_RATE: Decimal = dec!(0.1);
const MAX_RATE_DECIMALS: u32 = 6;
/// Above these, a rate is more likely a typing mistake than a decision.
const MAX_USUAL_TRADE_RATE: Decimal = dec!(0.01);
const MAX_USUAL_CARD_RATE: Decimal = dec!(0.05);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FeeTier {
    schedule: FeeSchedule,
    user_count: i64,
}

/// Rates are fractions from 0 to 0.1.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct FeeRates {
    maker_rate: DecimalString,
    taker_rate: DecimalString,
    card_rate: DecimalString,
    /// Accepts a trading rate above 1% or a card rate above 5%, which otherwise gets `rate_needs_confirmation`.
    #[serde(default)]
    is_confirmed: bool,
    /// Refuses to replace a tier that already has the name.
    #[serde(default)]
    is_new: bool,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_fee_tiers).service(save_fee_tier).service(delete_fee_tier);
}

#[utoipa::path(responses((status = OK, body = Page<FeeTier>)))]
#[get("/fees")]
async fn list_fee_tiers(state: AppState) -> ApiResult<Json<Page<FeeTier>>> {
    let rows = sqlx::query!(
        r#"SELECT tier, maker_rate AS "maker_rate: DecimalString", taker_rate AS "taker_rate: DecimalString",
                  card_rate AS "card_rate: DecimalString",
                  (SELECT coalesce(sum(user_count), 0) FROM user_counts WHERE fee_tier = tier) AS "user_count!: i64"
           FROM fee_schedules ORDER BY tier != ?, tier"#,
        DEFAULT_TIER
    )
    .fetch_all(state.readers())
    .await?;
    let tiers = rows.into_iter().map(|row| FeeTier {
        schedule: FeeSchedule {
            tier: row.tier,
            maker_rate: row.maker_rate,
            taker_rate: row.taker_rate,
            card_rate: row.card_rate,
        },
        user_count: row.user_count,
    });
    Ok(Json(Page::complete(tiers.collect())))
}

/// Creates or changes a tier. Quotes and orders that already exist keep their rates.
#[utoipa::path(responses((status = OK, body = FeeSchedule)))]
#[put("/fees/{tier}")]
async fn save_fee_tier(
    state: AppState,
    admin: CurrentUser,
    tier: Path<String>,
    Json(rates): Json<FeeRates>,
) -> ApiResult<Json<FeeSchedule>> {
    let tier = parse_tier_name(&tier)?;
    check_rates(&rates)?;
    let mut transaction = state.begin_write().await?;
    let before = find_fee_schedule(transaction.connection(), &tier).await?;
    if rates.is_new && before.is_some() {
        return Err(ApiError::conflict("fee_tier_exists", format!("tier {tier:?} exists and isNew is true")));
    }
    let after =
        FeeSchedule { tier, maker_rate: rates.maker_rate, taker_rate: rates.taker_rate, card_rate: rates.card_rate };
    sqlx::query!(
        "INSERT INTO fee_schedules (tier, maker_rate, taker_rate, card_rate) VALUES (?1, ?2, ?3, ?4)
         ON CONFLICT DO UPDATE SET maker_rate = ?2, taker_rate = ?3, card_rate = ?4",
        after.tier,
        after.maker_rate,
        after.taker_rate,
        after.card_rate
    )
    .execute(transaction.connection())
    .await?;
    users::publish_shared_change(&mut transaction, UserGroup::FeeTier(after.tier.clone()));
    let target = format!("fee_tier:{}", after.tier);
    staff_log::record(&mut transaction, admin.id, "fee_tier.save", &target, &before, &after).await?;
    transaction.commit().await?;
    Ok(Json(after))
}

/// Deletes a tier that has no users.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/fees/{tier}")]
async fn delete_fee_tier(state: AppState, admin: CurrentUser, tier: Path<String>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let before = find_fee_schedule(transaction.connection(), &tier).await?;
    let before = before.ok_or_else(|| ApiError::not_found("tier", &tier))?;
    if before.tier == DEFAULT_TIER || has_users(&mut transaction, &before.tier).await? {
        return Err(ApiError::conflict("fee_tier_in_use", format!("tier {tier:?} is the default or has users")));
    }
    // Deleted accounts still refer to their tier.
    sqlx::query!("UPDATE users SET fee_tier = ? WHERE fee_tier = ?", DEFAULT_TIER, before.tier)
        .execute(transaction.connection())
        .await?;
    sqlx::query!("DELETE FROM fee_schedules WHERE tier = ?", before.tier).execute(transaction.connection()).await?;
    let target = format!("fee_tier:{}", before.tier);
    staff_log::record(&mut transaction, admin.id, "fee_tier.delete", &target, &before, &()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn has_users(transaction: &mut WriteTransaction, tier: &str) -> ApiResult<bool> {
    let query = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM user_counts WHERE fee_tier = ? AND user_count > 0) AS "has_users!: bool""#,
        tier
    );
    Ok(query.fetch_one(transaction.connection()).await?)
}

fn parse_tier_name(text: &str) -> ApiResult<String> {
    let name = text.split_whitespace().collect::<Vec<_>>().join("-").to_ascii_lowercase();
    if (1..=MAX_TIER_LENGTH).contains(&name.len())
        && name.bytes().all(|byte| byte.is_ascii_alphanumeric() || byte == b'-')
    {
        return Ok(name);
    }
    let detail = format!("tier must be 1 to {MAX_TIER_LENGTH} letters, digits and hyphens, got {text:?}");
    Err(ApiError::unprocessable("fee_tier_name_invalid", detail).with_argument("maximum", MAX_TIER_LENGTH as i64))
}

fn check_rates(rates: &FeeRates) -> ApiResult<()> {
    let named_rates = [
        ("makerRate", rates.maker_rate.0, MAX_USUAL_TRADE_RATE),
        ("takerRate", rates.taker_rate.0, MAX_USUAL_TRADE_RATE),
        ("cardRate", rates.card_rate.0, MAX_USUAL_CARD_RATE),
    ];
    let to_percent = |rate| DecimalString(rate * Decimal::ONE_HUNDRED);
    for (name, rate, _) in named_rates {
        if !(Decimal::ZERO..=MAX_RATE).contains(&rate) || rate.normalize().scale() > MAX_RATE_DECIMALS {
            let detail =
                format!("{name} must be from 0 to {MAX_RATE} with at most {MAX_RATE_DECIMALS} decimals, got {rate}");
            return Err(
                ApiError::unprocessable("rate_out_of_range", detail).with_argument("percent", to_percent(MAX_RATE))
            );
        }
    }
    // A limit buy locks its fee at the taker rate, which must therefore cover a maker fill too.
    if rates.maker_rate > rates.taker_rate {
        let detail = format!("makerRate {} is above takerRate {}", rates.maker_rate, rates.taker_rate);
        return Err(ApiError::unprocessable("maker_rate_above_taker_rate", detail));
    }
    match named_rates.into_iter().find(|(_, rate, usual_maximum)| rate > usual_maximum) {
        Some((name, rate, usual_maximum)) if !rates.is_confirmed => {
            let detail = format!("{name} {rate} is above {usual_maximum} and isConfirmed is false");
            Err(ApiError::unprocessable("rate_needs_confirmation", detail).with_argument("percent", to_percent(rate)))
        }
        _ => Ok(()),
    }
}
