//! Whether the house's interest account covers what Earn has promised.

use std::collections::HashMap;

use sqlx::SqliteConnection;

use super::{
    RESOURCE,
    interest::DAY,
    product::{Product, read_products},
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    ledger::HouseAccount,
    money::Amount,
    notifications,
    state::AppState,
    stream::{ServerMessage, Topic},
};

/// A flexible position has no end, so this many days of its interest must be funded.
const FUNDED_FLEXIBLE_DAY_COUNT: i64 = 30;

/// The interest in one asset.
#[derive(Default)]
pub(super) struct Funding {
    /// Owed interest, locked interest to maturity, and 30 days of flexible interest.
    pub committed: Amount,
    /// The balance of the interest account.
    pub funded: Amount,
}

/// By symbol. `products` must hold either all or none of an asset's products.
pub(super) async fn read_fundings(
    connection: &mut SqliteConnection,
    products: &[Product],
) -> ApiResult<HashMap<String, Funding>> {
    let mut fundings: HashMap<String, Funding> = HashMap::new();
    for product in products {
        let funding = fundings.entry(product.symbol.clone()).or_default();
        funding.committed = funding.committed.checked_add(compute_commitment(product)?)?;
    }
    let balances = sqlx::query!(
        r#"SELECT symbol, available AS "available: Amount" FROM balances WHERE owner_id = ?"#,
        Id::from(HouseAccount::EarnInterest)
    );
    for balance in balances.fetch_all(connection).await? {
        fundings.entry(balance.symbol).or_default().funded = balance.available;
    }
    Ok(fundings)
}

pub(super) async fn read_funding(connection: &mut SqliteConnection, symbol: &str) -> ApiResult<Funding> {
    let mut products = read_products(&mut *connection).await?;
    products.retain(|product| product.symbol == symbol);
    Ok(read_fundings(connection, &products).await?.remove(symbol).unwrap_or_default())
}

/// Call it after storing a new position, which then counts among the commitments.
pub(super) async fn check_funded(connection: &mut SqliteConnection, symbol: &str) -> ApiResult<()> {
    let Funding { committed, funded } = read_funding(connection, symbol).await?;
    if committed > funded {
        let detail = format!("the interest account does not cover the {symbol} interest on this amount");
        return Err(ApiError::unprocessable("earn_not_funded", detail));
    }
    Ok(())
}

/// Tells the admins, once a day for each asset, of interest that could not be paid.
pub(super) async fn report_shortfalls(state: &AppState) -> ApiResult<()> {
    let shortfalls = sqlx::query!(
        r#"SELECT symbol AS "symbol!", sum(total_owed_interest) AS "owed!: Amount" FROM earn_products
           WHERE total_owed_interest > 0
           AND symbol NOT IN (SELECT symbol FROM earn_shortfall_reports WHERE reported_at > ?) GROUP BY symbol"#,
        state.now() - DAY
    )
    .fetch_all(state.readers())
    .await?;
    for shortfall in shortfalls {
        let owed = shortfall.owed.to_decimal_string(state.catalog.get_decimals(&shortfall.symbol)?);
        tracing::error!(symbol = shortfall.symbol, %owed, "Earn interest is owed and not funded");
        let mut transaction = state.begin_write().await?;
        sqlx::query!("REPLACE INTO earn_shortfall_reports VALUES (?, ?)", shortfall.symbol, transaction.now)
            .execute(transaction.connection())
            .await?;
        let arguments = vec![("symbol", shortfall.symbol.into()), ("amount", owed.into())];
        notifications::notify_admins(&mut transaction, "earn_shortfall", arguments).await?;
        transaction.publish(Topic::Staff, ServerMessage::Changed { resource: RESOURCE });
        transaction.commit().await?;
    }
    Ok(())
}

fn compute_commitment(product: &Product) -> ApiResult<Amount> {
    let future_interest = match product.term_days {
        Some(_) => product.total_future_interest,
        None => product.apr.compute_interest(product.total_amount, FUNDED_FLEXIBLE_DAY_COUNT, 0)?.amount,
    };
    future_interest.checked_add(product.total_owed_interest)
}
