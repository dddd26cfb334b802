//! Fee tiers.

mod admin_routes;

pub use admin_routes::configure_admin_routes;
use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{error::ApiResult, money::DecimalString};

/// Rates are fractions: `"0.01"` is 1%.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeeSchedule {
    pub tier: String,
    pub maker_rate: DecimalString,
    pub taker_rate: DecimalString,
    pub card_rate: DecimalString,
}

pub async fn find_fee_schedule(executor: impl SqliteExecutor<'_>, tier: &str) -> ApiResult<Option<FeeSchedule>> {
    let query = sqlx::query_as!(
        FeeSchedule,
        r#"SELECT tier, maker_rate AS "maker_rate: _", taker_rate AS "taker_rate: _", card_rate AS "card_rate: _"
           FROM fee_schedules WHERE tier = ?"#,
        tier
    );
    Ok(query.fetch_optional(executor).await?)
}
