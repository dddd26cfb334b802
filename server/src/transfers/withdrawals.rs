//! Takes confirmed sends onto the chain: sign, store the hash, broadcast, and follow the outcome.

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
use crate::{error::ApiResult, id::Id, state::AppState, users};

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
    let Some(mut record) = claim_withdrawal(run.state, id).await? else { return Ok(()) };
    if record.tx_hash.is_none() {
        sign_withdrawal(run, &mut record).await?;
    }
    if record.status != TransferStatus::Failed {
        let status = run.gateway.get_withdrawal_status(&id.to_string()).await?;
        if matches!(status, WithdrawalStatus::Pending { .. }) {
            run.gateway.broadcast_withdrawal(&id.to_string()).await?;
        }
        apply_status(run.state, record, status).await?;
    }
    Ok(())
}

/// Makes the withdrawal irrevocable, unless it was cancelled or its owner may not move money. From then on only
/// this network's run changes the record, so the copy that is returned stays current.
async fn claim_withdrawal(state: &AppState, id: Id) -> ApiResult<Option<TransferRecord>> {
    let record = get_record(state.readers(), id).await?;
    if record.is_irrevocable {
        return Ok(Some(record));
    }
    let mut transaction = state.begin_write().await?;
    let mut record = get_record(transaction.connection(), id).await?;
    let owner = users::get_user(transaction.connection(), record.get_owner_id()?).await?;
    if record.status != TransferStatus::Pending || owner.check_can_move_money().is_err() {
        return Ok(None);
    }
    record.is_irrevocable = true;
    record.save(&mut transaction).await?;
    transaction.commit().await?;
    Ok(Some(record))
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
        Err(error @ GatewayError::InsufficientFunds { .. }) => {
            // Nothing was signed, so the withdrawal can be cancelled or held while it waits.
            record.is_irrevocable = false;
            commit_record(run.state, record).await?;
            Err(error.into())
        }
        Err(error) => Err(error.into()),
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
