//! A send from its creation until the user confirms, cancels or abandons it.

use actix_web::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    code,
    destination::parse_destination,
    record::{
        Payment, TransferFailureReason, TransferKind, TransferRecord, TransferStatus, get_user_record, list_records,
    },
    send_plan::{SendTarget, check_may_send, plan_send},
    settlement::{fail_withdrawal, lock_funds, settle_internal_send},
    transfer::Transfer,
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    money::DecimalString,
    notifications,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, UserStatus},
};

const EXPIRED_SENDS_PER_TRANSACTION: usize = 25;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct SendRequest {
    pub symbol: String,
    pub network: String,
    pub address: String,
    pub memo: Option<String>,
    /// What the recipient gets. The fee is charged in addition.
    pub amount: DecimalString,
}

/// The result of a confirmation. Both variants must be committed: a refusal counts an attempt or releases funds.
pub enum Confirmation {
    Accepted(Box<Transfer>),
    Refused(ApiError),
}

/// Locks the funds and mails the code.
pub async fn create_send(transaction: &mut WriteTransaction, user_id: Id, request: SendRequest) -> ApiResult<Transfer> {
    let state = transaction.state.clone();
    let SendRequest { symbol, network, address, memo, amount } = request;
    let target = SendTarget { symbol, network, address, memo };
    let plan = plan_send(&state, transaction.connection(), user_id, &target).await?;
    let amount = plan.parse_amount(amount)?;
    code::check_daily_attempts(transaction, user_id).await?;

    let payment = Payment {
        symbol: plan.asset.symbol.clone(),
        network: plan.destination.network,
        address: plan.destination.address.clone(),
        memo: plan.destination.memo.clone(),
        amount,
    };
    let mut record = TransferRecord {
        status: TransferStatus::AwaitingCode,
        counterparty_id: plan.recipient_id,
        fee: plan.fee,
        requires_approval: plan.requires_approval(&state, amount),
        ..TransferRecord::create(transaction, TransferKind::Withdrawal, Some(user_id), payment).await?
    };
    code::issue_code(transaction, &mut record).await?;
    lock_funds(transaction, &record).await?;
    Transfer::from_record(&state, record)
}

/// Checks `code`. A transfer that is already confirmed is returned unchanged.
pub async fn confirm_send(
    transaction: &mut WriteTransaction,
    user_id: Id,
    transfer_id: Id,
    code: &str,
) -> ApiResult<Confirmation> {
    let mut record = get_user_record(transaction.connection(), user_id, transfer_id).await?;
    if record.kind != TransferKind::Withdrawal {
        return Err(build_not_awaiting_code_error(&record));
    }
    if record.status == TransferStatus::AwaitingCode {
        if code::has_expired(&record, transaction.now) {
            fail_withdrawal(transaction, &mut record, TransferFailureReason::CodeExpired).await?;
        } else {
            attempt_confirmation(transaction, &mut record, code).await?;
        }
    }
    Ok(match find_refusal(&record) {
        Some(error) => Confirmation::Refused(error),
        None => Confirmation::Accepted(Box::new(Transfer::from_record(&transaction.state, record)?)),
    })
}

async fn attempt_confirmation(
    transaction: &mut WriteTransaction,
    record: &mut TransferRecord,
    code: &str,
) -> ApiResult<()> {
    let Payment { network, address, memo, .. } = &record.payment;
    let destination = parse_destination(&transaction.state, *network, address, memo.as_deref())?;
    let now = transaction.now;
    check_may_send(transaction.connection(), record.get_owner_id()?, &destination, now).await?;
    if code::verify_code(transaction, record, code).await? {
        return accept_send(transaction, record).await;
    }
    record.failed_attempt_count += 1;
    if code::count_attempts_left(record) > 0 {
        record.save(transaction).await
    } else {
        fail_withdrawal(transaction, record, TransferFailureReason::TooManyAttempts).await
    }
}

/// Settles an internal send, or queues a withdrawal for the chain job.
async fn accept_send(transaction: &mut WriteTransaction, record: &mut TransferRecord) -> ApiResult<()> {
    if let Some(recipient_id) = record.counterparty_id {
        return match users::get_user(transaction.connection(), recipient_id).await?.status {
            UserStatus::Deleted => fail_withdrawal(transaction, record, TransferFailureReason::RecipientClosed).await,
            _ => settle_internal_send(transaction, record, recipient_id).await,
        };
    }
    if record.requires_approval {
        let arguments = record.build_arguments(&transaction.state.catalog)?;
        notifications::notify_admins(transaction, "withdrawal_awaiting_approval", arguments).await?;
    }
    record.status = TransferStatus::Pending;
    record.save(transaction).await
}

/// The error that describes a transfer which a confirmation left unconfirmed.
fn find_refusal(record: &TransferRecord) -> Option<ApiError> {
    if record.status == TransferStatus::AwaitingCode {
        let error =
            ApiError::unprocessable("transfer_code_invalid", format!("code does not match transfer {}", record.id));
        return Some(error.with_argument("attemptsLeft", code::count_attempts_left(record)));
    }
    let reason = record.failure_reason?;
    let code = match reason {
        TransferFailureReason::CodeExpired => "transfer_code_expired",
        TransferFailureReason::TooManyAttempts => "transfer_code_attempts_exceeded",
        TransferFailureReason::RecipientClosed => "recipient_closed",
        _ => "transfer_closed",
    };
    Some(ApiError::conflict(code, format!("transfer {} has failed: {reason}", record.id)))
}

pub async fn resend_code(transaction: &mut WriteTransaction, record: &mut TransferRecord) -> ApiResult<()> {
    if record.status != TransferStatus::AwaitingCode || code::has_expired(record, transaction.now) {
        return Err(build_not_awaiting_code_error(record));
    }
    let Some(resend_at) = code::find_resend_time(record) else {
        let detail = format!("transfer {} has had {} codes", record.id, record.code_send_count);
        return Err(ApiError::conflict("transfer_code_resend_limit", detail));
    };
    if transaction.now < resend_at {
        let detail = format!("the next code of transfer {} can be sent at {resend_at}", record.id);
        let wait_seconds = (resend_at - transaction.now).num_seconds().unsigned_abs() + 1;
        return Err(ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", detail).with_retry_after(wait_seconds));
    }
    code::issue_code(transaction, record).await?;
    record.save(transaction).await
}

/// Cancelling again changes nothing.
pub async fn cancel_send(transaction: &mut WriteTransaction, record: &mut TransferRecord) -> ApiResult<()> {
    if record.can_cancel() {
        return fail_withdrawal(transaction, record, TransferFailureReason::Cancelled).await;
    }
    if (record.kind, record.status) == (TransferKind::Withdrawal, TransferStatus::Failed) {
        return Ok(());
    }
    let detail = format!("transfer {} is a deposit, or is already signed or settled", record.id);
    Err(ApiError::conflict("transfer_not_cancellable", detail))
}

/// Cancels every send of the user that can still be cancelled, because someone else may have started it.
pub async fn cancel_revocable_sends(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM transfers WHERE user_id = ? AND status IN ('awaiting_code', 'pending')"#,
        user_id
    )
    .fetch_all(transaction.connection())
    .await?;
    for mut record in list_records(transaction.connection(), &ids).await? {
        if record.can_cancel() {
            fail_withdrawal(transaction, &mut record, TransferFailureReason::Cancelled).await?;
        }
    }
    Ok(())
}

/// Releases the funds of sends whose code has expired.
pub async fn expire_sends(state: AppState) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM transfers WHERE status = 'awaiting_code' AND code_expires_at <= ?"#,
        state.now()
    )
    .fetch_all(state.readers())
    .await?;
    for batch in ids.chunks(EXPIRED_SENDS_PER_TRANSACTION) {
        let mut transaction = state.begin_write().await?;
        for mut record in list_records(transaction.connection(), batch).await? {
            if record.status == TransferStatus::AwaitingCode && code::has_expired(&record, transaction.now) {
                fail_withdrawal(&mut transaction, &mut record, TransferFailureReason::CodeExpired).await?;
            }
        }
        transaction.commit().await?;
    }
    Ok(())
}

fn build_not_awaiting_code_error(record: &TransferRecord) -> ApiError {
    ApiError::conflict("transfer_not_awaiting_code", format!("transfer {} is not awaiting a code", record.id))
}
