use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{error::ApiResult, id::Id, money::DecimalString, time::Timestamp, transaction::WriteTransaction};

/// The name under which clients are told of changes.
pub(super) const RESOURCE: &str = "alerts";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type, strum::EnumIter)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AlertDirection {
    Above,
    Below,
}

impl AlertDirection {
    pub(super) fn is_reached(self, target: Decimal, price: Decimal) -> bool {
        match self {
            Self::Above => price >= target,
            Self::Below => price <= target,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceAlert {
    pub id: Id,
    pub user_id: Id,
    pub symbol: String,
    pub direction: AlertDirection,
    /// USD per coin.
    pub target: DecimalString,
    pub active: bool,
    /// When it fired. Switching it on again clears this.
    pub triggered_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

/// Pads a valid price to 10 integer digits and 18 decimal places, so that SQLite compares prices correctly as text.
pub fn format_sortable_price(price: Decimal) -> String {
    format!("{:029.18}", price.normalize())
}

/// Newest first.
pub(super) async fn read_alerts(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<Vec<PriceAlert>> {
    let alerts = sqlx::query_as!(
        PriceAlert,
        r#"SELECT id, user_id, symbol, direction AS "direction: _", target AS "target: _", active AS "active: _",
                  triggered_at AS "triggered_at: _", created_at
           FROM price_alerts WHERE user_id = ? ORDER BY id DESC"#,
        user_id
    )
    .fetch_all(executor)
    .await?;
    Ok(alerts)
}

/// Deletes the alerts of an account that is being deleted.
pub async fn delete_user_alerts(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!("DELETE FROM price_alerts WHERE user_id = ?", user_id).execute(transaction.connection()).await?;
    sqlx::query!("DELETE FROM alert_firings WHERE user_id = ?", user_id).execute(transaction.connection()).await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    const ASCENDING_PRICES: [Decimal; 6] =
        [dec!(0.000000000000000001), dec!(0.5), dec!(9), dec!(10), dec!(51000.01), dec!(1000000000)];

    #[test]
    fn sortable_prices_sort_in_numeric_order() {
        assert!(ASCENDING_PRICES.map(format_sortable_price).is_sorted_by(|left, right| left < right));
    }

    #[test]
    fn sortable_prices_parse_back_exactly() {
        let parsed = ASCENDING_PRICES.map(|price| format_sortable_price(price).parse::<DecimalString>().unwrap().0);
        assert_eq!(parsed, ASCENDING_PRICES);
    }
}
