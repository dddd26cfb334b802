//! The ledger entries of transfers. Each function also saves the transfer's new status.

use sqlx::SqliteConnection;

use super::record::{TransferFailureReason, TransferKind, TransferRecord, TransferStatus};
use crate::{
    error::ApiResult,
    id::Id,
    ledger::{self, Account, Entry, EntryKind, Hold, HouseAccount, Reference},
    money::Amount,
    notifications::{self, NewNotification},
    transaction::WriteTransaction,
};

/// Locks the amount and the fee of a new withdrawal.
pub async fn lock_funds(transaction: &mut WriteTransaction, record: &TransferRecord) -> ApiResult<()> {
    let user_id = record.get_owner_id()?;
    let total = record.payment.amount.checked_add(record.fee)?;
    ledger::post(transaction, &[build_entry(record, Account::available(user_id), Account::locked(user_id), total)])
        .await?;
    record.save(transaction).await
}

/// Releases the amount and the fee. The user is notified unless they saw it happen.
pub async fn fail_withdrawal(
    transaction: &mut WriteTransaction,
    record: &mut TransferRecord,
    reason: TransferFailureReason,
) -> ApiResult<()> {
    let user_id = record.get_owner_id()?;
    let total = record.payment.amount.checked_add(record.fee)?;
    ledger::post(transaction, &[build_entry(record, Account::locked(user_id), Account::available(user_id), total)])
        .await?;
    record.status = TransferStatus::Failed;
    record.failure_reason = Some(reason);
    record.save(transaction).await?;
    if matches!(reason, TransferFailureReason::RejectedByStaff | TransferFailureReason::RejectedByNetwork) {
        notify_owner(transaction, record, "withdrawal_failed").await?;
    }
    Ok(())
}

pub async fn settle_withdrawal(transaction: &mut WriteTransaction, record: &mut TransferRecord) -> ApiResult<()> {
    let locked = Account::locked(record.get_owner_id()?);
    let entries = [
        build_entry(record, locked, HouseAccount::ExternalClearing.into(), record.payment.amount),
        build_entry(record, locked, HouseAccount::Fees.into(), record.fee),
    ];
    ledger::post(transaction, &entries).await?;
    record.status = TransferStatus::Confirmed;
    record.save(transaction).await?;
    notify_owner(transaction, record, "withdrawal_confirmed").await
}

/// Pays the recipient from the sender's locked funds, and records the recipient's side as a deposit.
pub async fn settle_internal_send(
    transaction: &mut WriteTransaction,
    record: &mut TransferRecord,
    recipient_id: Id,
) -> ApiResult<()> {
    let sender_id = record.get_owner_id()?;
    record.status = TransferStatus::Confirmed;
    record.save(transaction).await?;
    let payment = record.payment.clone();
    let mut deposit = TransferRecord::create(transaction, TransferKind::Deposit, Some(recipient_id), payment).await?;
    deposit.counterparty_id = Some(sender_id);
    credit_deposit(transaction, &mut deposit, Account::locked(sender_id)).await
}

/// Credits the deposit's owner from `source`, or the suspense account when it has none.
pub async fn credit_deposit(
    transaction: &mut WriteTransaction,
    record: &mut TransferRecord,
    source: Account,
) -> ApiResult<()> {
    let target = record.user_id.map_or(HouseAccount::Suspense.into(), Account::available);
    ledger::post(transaction, &[build_entry(record, source, target, record.payment.amount)]).await?;
    record.status = TransferStatus::Confirmed;
    record.save(transaction).await?;
    notify_owner(transaction, record, "deposit_credited").await
}

/// What unfinished withdrawals keep locked, for the audit.
pub async fn list_holds(connection: &mut SqliteConnection) -> ApiResult<Vec<Hold>> {
    let rows = sqlx::query!(
        r#"SELECT user_id AS "user_id!: Id", symbol, amount + fee AS "total!: Amount" FROM transfers
           WHERE status IN ('awaiting_code', 'pending', 'broadcast') AND kind = 'withdrawal'"#
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| Hold { account: Account::locked(row.user_id), symbol: row.symbol, amount: row.total })
        .collect())
}

fn build_entry(record: &TransferRecord, from: Account, to: Account, amount: Amount) -> Entry {
    Reference(EntryKind::Transfer, record.id).build_entry(from, to, &record.payment.symbol, amount)
}

async fn notify_owner(
    transaction: &mut WriteTransaction,
    record: &TransferRecord,
    kind: &'static str,
) -> ApiResult<()> {
    let Some(user_id) = record.user_id else { return Ok(()) };
    let arguments = record.build_arguments(&transaction.state.catalog)?;
    let link = "activity".to_owned();
    notifications::notify(transaction, user_id, NewNotification { kind, arguments, link, is_mailed: true }).await
}
