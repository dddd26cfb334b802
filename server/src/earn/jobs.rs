//! Earn's background work. Each job writes in short transactions, so that trading does not wait for it.

use super::{
    RESOURCE,
    accrual::settle_interest,
    funding::report_shortfalls,
    position::{Position, get_position},
    redemption::release_redemption,
};
use crate::{
    error::ApiResult,
    id::Id,
    ledger::HouseAccount,
    money::Amount,
    notifications::{self, NewNotification},
    state::AppState,
    stream,
    transaction::WriteTransaction,
};

const ACCRUAL_BATCH_SIZE: i64 = 50;
/// Smaller, because a release or a notification takes several statements.
const NOTIFICATION_BATCH_SIZE: usize = 20;

/// Pays owed interest that is funded by now, then accrues every day that has ended.
pub async fn accrue_interest(state: AppState) -> ApiResult<()> {
    while settle_batch(&state, list_payable_position_ids(&state).await?).await? {}
    while settle_batch(&state, list_due_position_ids(&state).await?).await? {}
    report_shortfalls(&state).await
}

pub async fn release_redemptions(state: AppState) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM earn_redemptions WHERE NOT is_released AND due_at <= ? ORDER BY due_at"#,
        state.now()
    )
    .fetch_all(state.readers())
    .await?;
    for batch_ids in ids.chunks(NOTIFICATION_BATCH_SIZE) {
        let mut transaction = state.begin_write().await?;
        for id in batch_ids {
            if let Some((position, amount)) = release_redemption(&mut transaction, *id).await? {
                notify_owner(&mut transaction, "earn_released", &position, amount).await?;
            }
        }
        transaction.commit().await?;
    }
    Ok(())
}

pub async fn notify_matured_positions(state: AppState) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM earn_positions
           WHERE matures_at <= ? AND status = 'active' AND NOT is_maturity_notified"#,
        state.now()
    )
    .fetch_all(state.readers())
    .await?;
    for batch_ids in ids.chunks(NOTIFICATION_BATCH_SIZE) {
        let mut transaction = state.begin_write().await?;
        for id in batch_ids {
            notify_maturity(&mut transaction, *id).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// Returns whether there was anything to settle.
async fn settle_batch(state: &AppState, ids: Vec<Id>) -> ApiResult<bool> {
    if ids.is_empty() {
        return Ok(false);
    }
    let mut transaction = state.begin_write().await?;
    settle_interest(&mut transaction, &ids).await?;
    transaction.commit().await?;
    if ids.len() == ACCRUAL_BATCH_SIZE as usize {
        state.database.checkpoint().await?;
    }
    Ok(true)
}

async fn list_due_position_ids(state: &AppState) -> ApiResult<Vec<Id>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM earn_positions WHERE next_accrual_at <= ? ORDER BY next_accrual_at LIMIT ?"#,
        state.now(),
        ACCRUAL_BATCH_SIZE
    )
    .fetch_all(state.readers())
    .await?;
    Ok(ids)
}

/// Positions that are owed interest in an asset that the interest account holds.
async fn list_payable_position_ids(state: &AppState) -> ApiResult<Vec<Id>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM earn_positions WHERE owed_interest > 0
           AND symbol IN (SELECT symbol FROM balances WHERE owner_id = ? AND available > 0) LIMIT ?"#,
        Id::from(HouseAccount::EarnInterest),
        ACCRUAL_BATCH_SIZE
    )
    .fetch_all(state.readers())
    .await?;
    Ok(ids)
}

async fn notify_maturity(transaction: &mut WriteTransaction, id: Id) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE earn_positions SET is_maturity_notified = TRUE
         WHERE id = ? AND status = 'active' AND NOT is_maturity_notified",
        id
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    let position = get_position(transaction.connection(), id).await?;
    stream::publish_change(transaction, position.user_id, RESOURCE);
    notify_owner(transaction, "earn_matured", &position, position.amount).await
}

async fn notify_owner(
    transaction: &mut WriteTransaction,
    kind: &'static str,
    position: &Position,
    amount: Amount,
) -> ApiResult<()> {
    let amount = amount.to_decimal_string(transaction.state.catalog.get_decimals(&position.symbol)?);
    let arguments = vec![("symbol", position.symbol.as_str().into()), ("amount", amount.into())];
    let notification = NewNotification { kind, arguments, link: "earn".to_owned(), is_mailed: true };
    notifications::notify(transaction, position.user_id, notification).await
}
