//! Follows deposits on a chain, and credits each once at the network's confirmation count.

use sqlx::SqliteExecutor;
use sterna_chains::{
    Network,
    address::parse_address,
    gateway::{DepositScan, ObservedDeposit},
};

use super::{
    chain_job::{ChainRun, ChainRunError},
    deposit_addresses::{AddressOwner, find_address_owner},
    networks::get_chain_kind,
    record::{
        Payment, TransferFailureReason, TransferKind, TransferRecord, TransferStatus, estimate_value_usd, get_record,
        list_records,
    },
    settlement::credit_deposit,
};
use crate::{
    error::ApiResult,
    id::Id,
    ledger::{self, HouseAccount},
    money::{Amount, Rounding},
    state::AppState,
    transaction::WriteTransaction,
};

/// Bounds a catch-up, so that withdrawals are processed in between. The next run continues from the cursor.
const MAX_SCANS_PER_RUN: usize = 20;

pub async fn scan_deposits(run: &ChainRun<'_>) -> Result<(), ChainRunError> {
    let mut cursor = find_cursor(run.state, run.network).await?;
    for _ in 0..MAX_SCANS_PER_RUN {
        let scan = run.gateway.scan_deposits(&run.assets, cursor.as_deref()).await?;
        apply_scan(run, &scan, cursor.as_deref()).await?;
        if scan.has_reached_tip {
            break;
        }
        cursor = Some(scan.cursor);
    }
    Ok(())
}

async fn find_cursor(state: &AppState, network: Network) -> ApiResult<Option<String>> {
    let query = sqlx::query_scalar!("SELECT cursor FROM deposit_cursors WHERE network = ?", network.id());
    Ok(query.fetch_optional(state.readers()).await?)
}

/// Commits the scan's deposits, their credits and its cursor together.
async fn apply_scan(run: &ChainRun<'_>, scan: &DepositScan, previous_cursor: Option<&str>) -> ApiResult<()> {
    // Only this run changes the network's pending deposits, so they can be read before the transaction.
    let mut unseen_ids = list_pending_ids(run.state.readers(), run.network).await?;
    let has_cursor_moved = previous_cursor != Some(&scan.cursor);
    if !has_cursor_moved && scan.deposits.is_empty() && unseen_ids.is_empty() {
        return Ok(());
    }

    let mut transaction = run.state.begin_write().await?;
    for deposit in &scan.deposits {
        let id = apply_deposit(&mut transaction, run.network, deposit).await?;
        unseen_ids.retain(|&unseen_id| Some(unseen_id) != id);
    }
    if scan.has_reached_tip {
        for record in list_records(transaction.connection(), &unseen_ids).await? {
            mark_reorganised(&mut transaction, record).await?;
        }
    }
    if has_cursor_moved {
        sqlx::query!(
            "INSERT OR REPLACE INTO deposit_cursors (network, cursor) VALUES (?, ?)",
            run.network.id(),
            scan.cursor
        )
        .execute(transaction.connection())
        .await?;
    }
    transaction.commit().await
}

async fn list_pending_ids(executor: impl SqliteExecutor<'_>, network: Network) -> ApiResult<Vec<Id>> {
    let query = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM transfers WHERE status = 'pending' AND kind = 'deposit' AND network = ?"#,
        network.id()
    );
    Ok(query.fetch_all(executor).await?)
}

/// Returns the deposit's transfer id, or `None` for an amount that the ledger cannot hold.
async fn apply_deposit(
    transaction: &mut WriteTransaction,
    network: Network,
    deposit: &ObservedDeposit,
) -> ApiResult<Option<Id>> {
    let asset = transaction.state.catalog.get_asset(&deposit.symbol)?;
    let Some(amount) = convert_amount(transaction, deposit, asset.decimals).await? else { return Ok(None) };
    let payment = Payment {
        symbol: deposit.symbol.clone(),
        network,
        address: deposit.address.clone(),
        memo: deposit.memo.clone(),
        amount,
    };
    let stored = find_stored_deposit(transaction, network, deposit).await?;
    let base = match stored.clone() {
        Some(record) if record.status == TransferStatus::Confirmed => return Ok(Some(record.id)),
        Some(record) => record,
        None => TransferRecord::create(transaction, TransferKind::Deposit, None, payment.clone()).await?,
    };
    // After a reorganisation the same transaction can have another effect, so the chain's view replaces ours.
    let user_id = find_owner_id(transaction, &payment).await?;
    if base.user_id.is_some() && base.user_id != user_id {
        // Closes the event in the previous owner's Activity.
        mark_reorganised(transaction, base.clone()).await?;
    }
    let mut record = TransferRecord {
        user_id,
        value_usd: if payment == base.payment {
            base.value_usd
        } else {
            estimate_value_usd(&transaction.state, &asset, payment.amount)
        },
        status: TransferStatus::Pending,
        failure_reason: None,
        payment,
        tx_hash: Some(deposit.tx_hash.clone()),
        output_index: Some(deposit.output_index),
        confirmations: deposit.confirmations.min(network.required_confirmations()),
        ..base
    };
    if record.confirmations == network.required_confirmations() {
        credit_deposit(transaction, &mut record, HouseAccount::ExternalClearing.into()).await?;
    } else if stored.as_ref() != Some(&record) {
        record.save(transaction).await?;
    }
    Ok(Some(record.id))
}

/// `None` for an amount that rounds to zero or would overflow a balance. A token's issuer can mint any amount, and an
/// error here would fail every later scan of the network.
async fn convert_amount(
    transaction: &mut WriteTransaction,
    deposit: &ObservedDeposit,
    decimals: u32,
) -> ApiResult<Option<Amount>> {
    // External clearing holds the negative of the sum of all other balances, so it overflows first.
    let clearing =
        ledger::get_holding(transaction.connection(), HouseAccount::ExternalClearing, &deposit.symbol).await?;
    match Amount::from_decimal(deposit.amount, decimals, Rounding::Down) {
        Ok(Amount::ZERO) => Ok(None),
        Ok(amount) if amount.checked_sub(clearing.available).is_ok() => Ok(Some(amount)),
        _ => {
            tracing::error!(tx_hash = deposit.tx_hash, symbol = deposit.symbol, "deposit exceeds the ledger's range");
            Ok(None)
        }
    }
}

async fn mark_reorganised(transaction: &mut WriteTransaction, mut record: TransferRecord) -> ApiResult<()> {
    record.status = TransferStatus::Failed;
    record.failure_reason = Some(TransferFailureReason::Reorganised);
    record.confirmations = 0;
    record.save(transaction).await
}

async fn find_stored_deposit(
    transaction: &mut WriteTransaction,
    network: Network,
    deposit: &ObservedDeposit,
) -> ApiResult<Option<TransferRecord>> {
    let id = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM transfers WHERE network = ? AND tx_hash = ? AND output_index = ?"#,
        network.id(),
        deposit.tx_hash,
        deposit.output_index
    )
    .fetch_optional(transaction.connection())
    .await?;
    let Some(id) = id else { return Ok(None) };
    Ok(Some(get_record(transaction.connection(), id).await?))
}

async fn find_owner_id(transaction: &mut WriteTransaction, payment: &Payment) -> ApiResult<Option<Id>> {
    let chain_kind = get_chain_kind(&transaction.state, payment.network);
    let Ok(address) = parse_address(payment.network, chain_kind, &payment.address) else { return Ok(None) };
    let memo = payment.memo.as_deref().map(str::trim);
    Ok(match find_address_owner(transaction.connection(), payment.network, &address.account, memo).await? {
        AddressOwner::User(user_id) => Some(user_id),
        AddressOwner::DeletedUser | AddressOwner::UnknownMemo | AddressOwner::External => None,
    })
}
