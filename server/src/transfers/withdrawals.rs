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
use crate::{error::ApiResult, id::Id, security, state::AppState, users};

/// Why a withdrawal may not be broadcast.
#[derive(PartialEq)]
enum Restriction {
    /// It waits until its owner is unfrozen.
    Frozen,
    /// A withdrawal pause began after its creation. That cancels it, even if the pause has ended since.
    Paused,
}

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
    let mut record = get_record(run.state.readers(), id).await?;
    // A crash can leave a claim whose transaction was never sent.
    release_unsent_claim(run, &mut record).await?;
    if !record.is_irrevocable {
        let Some(claimed) = claim_withdrawal(run.state, id).await? else { return Ok(()) };
        record = claimed;
    }
    let result = advance_withdrawal(run, &mut record).await;
    if matches!(result, Err(ChainRunError::Gateway(_))) {
        release_unsent_claim(run, &mut record).await?;
    }
    result
}

async fn advance_withdrawal(run: &ChainRun<'_>, record: &mut TransferRecord) -> Result<(), ChainRunError> {
    if record.tx_hash.is_none() {
        sign_withdrawal(run, record).await?;
    }
    if record.status == TransferStatus::Failed {
        return Ok(());
    }
    let withdrawal_id = record.id.to_string();
    let status = run.gateway.get_withdrawal_status(&withdrawal_id).await?;
    if matches!(status, WithdrawalStatus::Pending { .. }) {
        // Signing waits for the node, so the owner may have been restricted since the claim.
        if is_restricted(run.state, record).await? && release_unsent_claim(run, record).await? {
            return Ok(());
        }
        run.gateway.broadcast_withdrawal(&withdrawal_id).await?;
    }
    Ok(apply_status(run.state, record, status).await?)
}

/// Makes the withdrawal irrevocable, unless it was cancelled or its owner is restricted. From then on only this
/// network's run changes the record, so the copy that is returned stays current.
async fn claim_withdrawal(state: &AppState, id: Id) -> ApiResult<Option<TransferRecord>> {
    let mut transaction = state.begin_write().await?;
    let mut record = get_record(transaction.connection(), id).await?;
    if record.status != TransferStatus::Pending {
        return Ok(None);
    }
    match find_restriction(transaction.connection(), &record).await? {
        Some(Restriction::Frozen) => return Ok(None),
        Some(Restriction::Paused) => {
            fail_withdrawal(&mut transaction, &mut record, TransferFailureReason::Cancelled).await?;
        }
        None => {
            record.is_irrevocable = true;
            record.save(&mut transaction).await?;
        }
    }
    transaction.commit().await?;
    Ok(record.is_irrevocable.then_some(record))
}

/// Undoes a claim, and discards its transaction, if no broadcast was attempted. Returns whether it did.
///
/// A pause cannot cancel a claimed withdrawal, so one that began during the claim cancels it here.
async fn release_unsent_claim(run: &ChainRun<'_>, record: &mut TransferRecord) -> Result<bool, ChainRunError> {
    let may_be_unsent = record.is_irrevocable && record.status == TransferStatus::Pending;
    if !may_be_unsent || !run.gateway.discard_unsent_withdrawal(&record.id.to_string()).await? {
        return Ok(false);
    }
    record.is_irrevocable = false;
    record.tx_hash = None;
    let mut transaction = run.state.begin_write().await?;
    if find_restriction(transaction.connection(), record).await? == Some(Restriction::Paused) {
        fail_withdrawal(&mut transaction, record, TransferFailureReason::Cancelled).await?;
    } else {
        record.save(&mut transaction).await?;
    }
    transaction.commit().await?;
    Ok(true)
}

async fn is_restricted(state: &AppState, record: &TransferRecord) -> ApiResult<bool> {
    let mut connection = state.readers().acquire().await?;
    Ok(find_restriction(&mut connection, record).await?.is_some())
}

async fn find_restriction(
    connection: &mut SqliteConnection,
    record: &TransferRecord,
) -> ApiResult<Option<Restriction>> {
    let owner = users::get_user(&mut *connection, record.get_owner_id()?).await?;
    Ok(if security::has_paused_since(connection, owner.id, record.created_at).await? {
        Some(Restriction::Paused)
    } else {
        owner.check_can_move_money().is_err().then_some(Restriction::Frozen)
    })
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
        Err(error) => Err(error.into()),
    }
}

async fn apply_status(state: &AppState, stored: &TransferRecord, status: WithdrawalStatus) -> ApiResult<()> {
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
    if record == *stored { Ok(()) } else { commit_record(state, &record).await }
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
