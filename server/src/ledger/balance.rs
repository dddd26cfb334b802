use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::{Bucket, account::is_user};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    markets::Catalog,
    money::{Amount, DecimalString, USD_DECIMALS},
};

const AVERAGE_COST_SIGNIFICANT_DIGITS: u32 = 10;

/// What one owner has of one asset, in minor units.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Holding {
    pub available: Amount,
    pub locked: Amount,
    pub earning: Amount,
    pub(super) cost_quantity: Amount,
    pub(super) cost_value: Amount,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balance {
    pub symbol: String,
    pub available: DecimalString,
    /// Held by open orders, pending sends and payouts.
    pub locked: DecimalString,
    pub earning: DecimalString,
    /// USD paid per coin, fees included. Null when none of the holding was bought on Sterna.
    pub average_cost: Option<DecimalString>,
}

impl Holding {
    pub fn get_total(&self) -> ApiResult<Amount> {
        self.available.checked_add(self.locked)?.checked_add(self.earning)
    }

    pub(super) fn get_bucket_mut(&mut self, bucket: Bucket) -> &mut Amount {
        match bucket {
            Bucket::Available => &mut self.available,
            Bucket::Locked => &mut self.locked,
            Bucket::Earning => &mut self.earning,
        }
    }

    /// Shrinks the purchased part to fit a holding of `total`, which keeps the average cost.
    pub(super) fn limit_cost_basis(&mut self, total: Amount) {
        if self.cost_quantity > total {
            let scaled_value = i128::from(self.cost_value.0) * i128::from(total.0);
            self.cost_value = Amount((scaled_value / i128::from(self.cost_quantity.0)) as i64);
            self.cost_quantity = total;
        }
    }

    pub(super) fn to_balance(self, symbol: String, catalog: &Catalog) -> ApiResult<Balance> {
        let decimals = catalog.get_decimals(&symbol)?;
        let average_cost = (self.cost_value.to_decimal(USD_DECIMALS))
            .checked_div(self.cost_quantity.to_decimal(decimals))
            .and_then(|cost| cost.round_sf(AVERAGE_COST_SIGNIFICANT_DIGITS));
        Ok(Balance {
            symbol,
            available: self.available.to_decimal_string(decimals),
            locked: self.locked.to_decimal_string(decimals),
            earning: self.earning.to_decimal_string(decimals),
            average_cost: average_cost.map(DecimalString),
        })
    }
}

pub async fn get_holding(executor: impl SqliteExecutor<'_>, owner: impl Into<Id>, symbol: &str) -> ApiResult<Holding> {
    let owner_id = owner.into();
    let holding = sqlx::query_as!(
        Holding,
        "SELECT available, locked, earning, cost_quantity, cost_value
         FROM balances WHERE owner_id = ? AND symbol = ?",
        owner_id,
        symbol
    )
    .fetch_optional(executor)
    .await?;
    Ok(holding.unwrap_or_default())
}

/// Refuses as posting would when the owner has less than `amount` available.
pub async fn check_available(
    executor: impl SqliteExecutor<'_>,
    owner: impl Into<Id>,
    symbol: &str,
    amount: Amount,
) -> ApiResult<()> {
    let owner_id = owner.into();
    if get_holding(executor, owner_id, symbol).await?.available < amount {
        return Err(build_shortfall_error(owner_id, symbol));
    }
    Ok(())
}

pub(super) fn build_shortfall_error(owner_id: Id, symbol: &str) -> ApiError {
    let error = if is_user(owner_id) {
        ApiError::unprocessable(
            "insufficient_funds",
            format!("the amount, fee included, exceeds the available {symbol}"),
        )
    } else {
        ApiError::unprocessable("insufficient_liquidity", format!("the house account cannot cover this much {symbol}"))
    };
    error.with_argument("symbol", symbol)
}

/// Every asset that the owner holds or has held.
pub async fn list_balances(
    executor: impl SqliteExecutor<'_>,
    catalog: &Catalog,
    owner: impl Into<Id>,
) -> ApiResult<Vec<Balance>> {
    let owner_id = owner.into();
    let rows = sqlx::query!(
        r#"SELECT symbol, available AS "available: Amount", locked AS "locked: Amount", earning AS "earning: Amount",
                  cost_quantity AS "cost_quantity: Amount", cost_value AS "cost_value: Amount"
           FROM balances WHERE owner_id = ?"#,
        owner_id
    )
    .fetch_all(executor)
    .await?;
    let balances = rows.into_iter().map(|row| {
        let (available, locked, earning) = (row.available, row.locked, row.earning);
        let holding =
            Holding { available, locked, earning, cost_quantity: row.cost_quantity, cost_value: row.cost_value };
        holding.to_balance(row.symbol, catalog)
    });
    balances.collect()
}
