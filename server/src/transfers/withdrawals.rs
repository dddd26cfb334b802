//! Takes confirmed sends onto the chain: sign, store the hash, broadcast, and follow the outcome.

use sqlx::SqliteConnection;
use sterna_chains::{
    GatewayError,
    gateway::{WithdrawalRequest, WithdrawalStatus},
};

use super::{
    chain_job::{ChainRun, ChainRunError},
    networks::get_chain_asset,
    record::{TransferFailureReason, TransferRecord, TransferStatus, get_record},
    settlement::{fail_withdrawal, settle_withdrawal},
};
use crate::{error::ApiResult, id::Id, security, state::AppState, time::Timestamp, users};

/// Advances each open withdrawal, oldest first. A gateway error on one does not stop the others.
pub async fn process_withdrawals(run: &mut ChainRun<'_>) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM transfers
           WHERE status IN ('pending', 'broadcast') AND kind = 'withdrawal' AND network = ? AND NOT requires_approval
           ORDER BY id"#,
        run.network.id()
    )
    .fetch_all(run.state.readers())
    .await?;
    for id in ids {
        match process_withdrawal(run, id).await {
            Ok(()) => {}
            Err(ChainRunError::Gateway(GatewayError::InsufficientFunds { symbol })) => {
                run.underfunded_symbols.insert(symbol);
            }
            Err(ChainRunError::Gateway(error)) => {
                tracing::warn!(transfer_id = %id, %error, "withdrawal will be retried")
            }
            Err(ChainRunError::Server(error)) => return Err(error),
        }
    }
    Ok(())
}

async fn process_withdrawal(run: &ChainRun<'_>, id: Id) -> Result<(), ChainRunError> {
    let Some(mut record) = claim_withdrawal(run, id).await? else { return Ok(()) };
    if record.tx_hash.is_none() {
        sign_withdrawal(run, &mut record).await?;
    }
    if record.status == TransferStatus::Failed {
        return Ok(());
    }
    let status = run.gateway.get_withdrawal_status(&id.to_string()).await?;
    if matches!(status, WithdrawalStatus::Pending { .. }) {
        if is_broadcast_held(run.state, &record).await? {
            return Ok(());
        }
        run.gateway.broadcast_withdrawal(&id.to_string()).await?;
    }
    Ok(apply_status(run.state, record, status).await?)
}

/// Makes the withdrawal irrevocable, unless it was cancelled or is held. From then on only this network's run changes
/// the record, so the copy that is returned stays current.
async fn claim_withdrawal(run: &ChainRun<'_>, id: Id) -> Result<Option<TransferRecord>, ChainRunError> {
    let mut record = get_record(run.state.readers(), id).await?;
    // A crash can leave a claim without a transaction.
    release_unsigned_claim(run, &mut record).await?;
    if record.is_irrevocable {
        return Ok(Some(record));
    }
    let mut transaction = run.state.begin_write().await?;
    let now = transaction.now;
    let mut record = get_record(transaction.connection(), id).await?;
    if record.status != TransferStatus::Pending || is_owner_restricted(transaction.connection(), &record, now).await? {
        return Ok(None);
    }
    record.is_irrevocable = true;
    record.save(&mut transaction).await?;
    transaction.commit().await?;
    Ok(Some(record))
}

/// Lets a claimed withdrawal be cancelled or held again if the gateway has signed nothing for it.
async fn release_unsigned_claim(run: &ChainRun<'_>, record: &mut TransferRecord) -> Result<(), ChainRunError> {
    let may_be_unsigned = record.is_irrevocable && record.tx_hash.is_none();
    if may_be_unsigned && !run.gateway.has_signed_withdrawal(&record.id.to_string()).await? {
        record.is_irrevocable = false;
        commit_record(run.state, record).await?;
    }
    Ok(())
}

async fn is_broadcast_held(state: &AppState, record: &TransferRecord) -> ApiResult<bool> {
    if record.status == TransferStatus::Broadcast {
        return Ok(false);
    }
    is_owner_restricted(&mut *state.readers().acquire().await?, record, state.now()).await
}

/// Whether the owner may not move money, or their withdrawals are paused.
async fn is_owner_restricted(
    connection: &mut SqliteConnection,
    record: &TransferRecord,
    now: Timestamp,
) -> ApiResult<bool> {
    let owner = users::get_user(&mut *connection, record.get_owner_id()?).await?;
    let paused_until = security::get_status(connection, owner.id, now).await?.withdrawals_paused_until;
    Ok(owner.check_can_move_money().is_err() || paused_until.is_some())
}

async fn sign_withdrawal(run: &ChainRun<'_>, record: &mut TransferRecord) -> Result<(), ChainRunError> {
    let asset = run.state.catalog.get_asset(&record.payment.symbol)?;
    let request = WithdrawalRequest {
        id: record.id.to_string(),
        asset: get_chain_asset(&asset, run.network)?,
        address: record.payment.address.clone(),
        memo: record.payment.memo.clone(),
        amount: record.payment.amount.to_decimal(asset.decimals),
    };
    match run.gateway.sign_withdrawal(&request).await {
        Ok(signed) => {
            record.tx_hash = Some(signed.tx_hash);
            Ok(commit_record(run.state, record).await?)
        }
        Err(GatewayError::Rejected(reason)) => Ok(commit_failure(run.state, record, &reason).await?),
        Err(error) => {
            release_unsigned_claim(run, record).await?;
            Err(error.into())
        }
    }
}

async fn apply_status(state: &AppState, stored: TransferRecord, status: WithdrawalStatus) -> ApiResult<()> {
    let build_record = |tx_hash, confirmations| TransferRecord {
        status: TransferStatus::Broadcast,
        tx_hash: Some(tx_hash),
        confirmations,
        ..stored.clone()
    };
    let record = match status {
        WithdrawalStatus::Pending { tx_hash } => build_record(tx_hash, 0),
        WithdrawalStatus::Confirming { tx_hash, confirmations } => build_record(tx_hash, confirmations),
        WithdrawalStatus::Failed { tx_hash, reason } => {
            return commit_failure(state, &mut build_record(tx_hash, 0), &reason).await;
        }
        WithdrawalStatus::Confirmed { tx_hash } => {
            let mut record = build_record(tx_hash, stored.payment.network.required_confirmations());
            let mut transaction = state.begin_write().await?;
            settle_withdrawal(&mut transaction, &mut record).await?;
            return transaction.commit().await;
        }
    };
    if record == stored { Ok(()) } else { commit_record(state, &record).await }
}

async fn commit_record(state: &AppState, record: &TransferRecord) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    record.save(&mut transaction).await?;
    transaction.commit().await
}

async fn commit_failure(state: &AppState, record: &mut TransferRecord, reason: &str) -> ApiResult<()> {
    tracing::warn!(transfer_id = %record.id, reason, "withdrawal failed");
    let mut transaction = state.begin_write().await?;
    fail_withdrawal(&mut transaction, record, TransferFailureReason::RejectedByNetwork).await?;
    transaction.commit().await
}
