//! The most that one user may trade with the treasury in 24 hours.

use chrono::TimeDelta;

use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    money::{Amount, DecimalString, USD_DECIMALS},
    transaction::WriteTransaction,
};

/// Open and filled orders count, recurring ones included.
pub(super) async fn check_daily_limit(
    transaction: &mut WriteTransaction,
    user_id: Id,
    amount: Amount,
) -> ApiResult<()> {
    let traded_amount = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(fiat_amount), 0) AS "sum!: Amount" FROM orders
           WHERE user_id = ? AND created_at > ? AND fiat_amount IS NOT NULL AND status != 'failed'"#,
        user_id,
        transaction.now - TimeDelta::days(1)
    )
    .fetch_one(transaction.connection())
    .await?;
    let limit = transaction.state.config.lite_daily_limit_usd;
    let remainder = DecimalString((limit.0 - traded_amount.to_decimal(USD_DECIMALS)).max(0.into()));
    if amount.to_usd_string() > remainder {
        let detail =
            format!("fiatAmount {} exceeds the {remainder} USD left of the daily limit", amount.to_usd_string());
        return Err(ApiError::unprocessable("daily_limit_exceeded", detail).with_argument("remainder", remainder));
    }
    Ok(())
}
