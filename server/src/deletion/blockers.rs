//! What stands between an account and its deletion.

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::liquidity::{Liquidity, classify_balance};
use crate::{
    earn,
    error::ApiResult,
    id::Id,
    ledger,
    money::DecimalString,
    nft::{self, NftItem},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionBlockers {
    /// True when nothing remains.
    pub can_delete: bool,
    balances: Vec<RemainingBalance>,
    open_order_count: i64,
    /// Sends and deposits that have not settled.
    pending_transfer_count: i64,
    /// Charges and payouts that have not settled.
    pending_payment_count: i64,
    has_earn_positions: bool,
    nfts: Vec<NftItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RemainingBalance {
    symbol: String,
    available: DecimalString,
    /// A balance that is not `liquid` can be given to the protection fund.
    liquidity: Liquidity,
}

/// `connection` must be in a transaction, so that funds which move between the reads are not missed.
pub async fn find_blockers(
    state: &AppState,
    connection: &mut SqliteConnection,
    user_id: Id,
) -> ApiResult<DeletionBlockers> {
    let counts = sqlx::query!(
        r#"SELECT (SELECT count(*) FROM orders INDEXED BY open_orders_by_user
                   WHERE user_id = ?1 AND source = 'pro' AND status IN ('open', 'partially_filled')) AS "orders!: i64",
                  (SELECT count(*) FROM transfers
                   WHERE user_id = ?1 AND status NOT IN ('confirmed', 'failed')) AS "transfers!: i64",
                  (SELECT count(*) FROM card_payments WHERE user_id = ?1 AND status = 'pending') AS "payments!: i64",
                  (SELECT count(*) FROM balances
                   WHERE owner_id = ?1 AND (available > 0 OR locked > 0 OR earning > 0)) AS "balances!: i64""#,
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let has_earn_positions = earn::has_open_positions(&mut *connection, user_id).await?;
    let nfts = nft::list_user_nfts(&mut *connection, user_id).await?;

    let mut balances = Vec::new();
    for balance in ledger::list_balances(connection, &state.catalog, user_id).await? {
        if !balance.available.0.is_zero() {
            let liquidity = classify_balance(state, &balance.symbol, balance.available.0)?;
            balances.push(RemainingBalance { symbol: balance.symbol, available: balance.available, liquidity });
        }
    }
    let has_records = counts.orders + counts.transfers + counts.payments + counts.balances > 0;
    Ok(DeletionBlockers {
        can_delete: !has_records && !has_earn_positions && nfts.is_empty(),
        balances,
        open_order_count: counts.orders,
        pending_transfer_count: counts.transfers,
        pending_payment_count: counts.payments,
        has_earn_positions,
        nfts,
    })
}
