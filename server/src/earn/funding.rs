//! Whether the house's interest account covers what Earn has promised.

use sqlx::SqliteConnection;

use super::{
    RESOURCE,
    interest::DAY,
    product::{Product, read_products},
};
use crate::{
    error::{ApiError, ApiResult},
    ledger::{self, HouseAccount},
    money::Amount,
    notifications,
    state::AppState,
    stream::{ServerMessage, Topic},
};

/// A flexible position has no end, so this many days of its interest must be funded.
const FUNDED_FLEXIBLE_DAY_COUNT: i64 = 30;

/// The interest in one asset.
pub(super) struct Funding {
    /// Owed interest, locked interest to maturity, and 30 days of flexible interest.
    pub committed: Amount,
    /// The balance of the interest account.
    pub funded: Amount,
}

pub(super) async fn read_funding(connection: &mut SqliteConnection, symbol: &str) -> ApiResult<Funding> {
    let mut committed = Amount::ZERO;
    for product in read_products(&mut *connection).await?.iter().filter(|product| product.symbol == symbol) {
        committed = committed.checked_add(compute_commitment(product)?)?;
    }
    let funded = ledger::get_holding(connection, HouseAccount::EarnInterest, symbol).await?.available;
    Ok(Funding { committed, funded })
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
