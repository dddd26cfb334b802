use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::interest::Apr;
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    markets::Catalog,
    money::{Amount, DecimalString},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, strum::Display)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum EarnType {
    Flexible,
    Locked,
}

impl EarnType {
    /// Whatever has a term or a maturity is locked.
    pub(super) fn from_term<T>(term: Option<T>) -> Self {
        if term.is_some() { Self::Locked } else { Self::Flexible }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct EarnProduct {
    id: Id,
    symbol: String,
    #[serde(rename = "type")]
    product_type: EarnType,
    /// A fraction: `0.054` is 5.4% a year.
    apr: DecimalString,
    /// Null for a flexible product.
    term_days: Option<i64>,
    min_amount: DecimalString,
    /// A closed product takes no subscriptions. Its positions keep earning.
    is_open: bool,
}

/// A row of `earn_products`.
pub(super) struct Product {
    pub id: Id,
    pub symbol: String,
    pub apr: Apr,
    pub term_days: Option<i64>,
    pub min_amount: Amount,
    pub is_open: bool,
    pub total_amount: Amount,
    pub total_future_interest: Amount,
    pub total_owed_interest: Amount,
}

impl Product {
    pub fn check_apr(&self, expected_apr: DecimalString) -> ApiResult<()> {
        let apr = self.apr.to_decimal_string();
        if apr != expected_apr {
            return Err(ApiError::conflict("apr_changed", format!("expectedApr is {expected_apr}, but apr is {apr}")));
        }
        Ok(())
    }

    pub fn to_response(&self, catalog: &Catalog) -> ApiResult<EarnProduct> {
        Ok(EarnProduct {
            id: self.id,
            symbol: self.symbol.clone(),
            product_type: EarnType::from_term(self.term_days),
            apr: self.apr.to_decimal_string(),
            term_days: self.term_days,
            min_amount: self.min_amount.to_decimal_string(catalog.get_decimals(&self.symbol)?),
            is_open: self.is_open,
        })
    }
}

/// Every product, oldest first.
pub(super) async fn read_products(executor: impl SqliteExecutor<'_>) -> ApiResult<Vec<Product>> {
    let products = sqlx::query_as!(
        Product,
        r#"SELECT id, symbol, apr, term_days, min_amount, is_open AS "is_open: _", total_amount,
                  total_future_interest, total_owed_interest
           FROM earn_products ORDER BY id"#
    )
    .fetch_all(executor)
    .await?;
    Ok(products)
}

pub(super) async fn get_product(executor: impl SqliteExecutor<'_>, id: Id) -> ApiResult<Product> {
    let products = read_products(executor).await?;
    products.into_iter().find(|product| product.id == id).ok_or_else(|| ApiError::not_found("product", id))
}
