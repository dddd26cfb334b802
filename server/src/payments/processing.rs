//! Drives each recorded payment to its end at the provider.

use std::time::Duration;

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};

use super::payment::{CardPaymentStatus, CashDirection, Payment, get_payment};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    money::{Amount, CENT_DECIMALS, Rounding, USD_DECIMALS},
    notifications::{self, NewNotification},
    orders::{FailureReason, OrderSource, get_order_row},
    providers::{CardOperation, PaymentProvider, PaymentStatus},
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
    users::{self, UserStatus},
};

/// Shorter than the app's request timeout, so that the app gets a pending order instead of an error.
const PROVIDER_TIMEOUT: Duration = Duration::from_secs(10);
const CHARGE_TIMEOUT: TimeDelta = TimeDelta::minutes(15);
/// A charge that the provider does not know after this long was never received.
const UNKNOWN_CHARGE_TIMEOUT: TimeDelta = TimeDelta::days(1);
/// An outcome later than this arrives after the user has stopped watching, so it is notified.
const NOTIFICATION_DELAY: TimeDelta = TimeDelta::seconds(15);
const CONCURRENT_CALL_COUNT: usize = 8;

/// Takes a payment as far as it can go now. What remains, after an error too, is left to the job.
pub async fn process_payment(state: &AppState, payment_id: Id) {
    if let Err(error) = advance_payment(state, payment_id).await {
        tracing::warn!(%payment_id, %error, "card payment is not settled yet");
    }
}

pub async fn reconcile_card_payments(state: AppState) -> ApiResult<()> {
    let payment_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM card_payments WHERE next_check_at <= ? ORDER BY next_check_at"#,
        state.now()
    )
    .fetch_all(state.readers())
    .await?;
    stream::iter(payment_ids).for_each_concurrent(CONCURRENT_CALL_COUNT, |id| process_payment(&state, id)).await;
    Ok(())
}

/// Bounds a provider call. Its error is logged here, because it can hold the provider's own details.
pub(super) async fn call_provider<T>(call: impl Future<Output = anyhow::Result<T>>) -> ApiResult<T> {
    let result = tokio::time::timeout(PROVIDER_TIMEOUT, call).await.unwrap_or_else(|timeout| Err(timeout.into()));
    result.map_err(|error| {
        tracing::warn!(%error, "payment provider call failed");
        ApiError::unavailable("payment_provider_unavailable", "the payment provider did not answer")
    })
}

async fn advance_payment(state: &AppState, payment_id: Id) -> ApiResult<()> {
    let provider = state.providers.require_payments()?;
    let mut payment = get_payment(state.readers(), payment_id).await?;
    if payment.status == CardPaymentStatus::Pending {
        payment = settle_payment(state, provider, payment).await?;
    }
    if payment.status == CardPaymentStatus::Failed && payment.next_check_at.is_some() {
        refund_if_charged(state, provider, payment).await?;
    }
    Ok(())
}

async fn settle_payment(state: &AppState, provider: &dyn PaymentProvider, payment: Payment) -> ApiResult<Payment> {
    let operation = CardOperation {
        idempotency_key: payment.provider_key.clone(),
        card_token: payment.card_token.clone(),
        usd_cents: Amount::from_decimal(payment.amount.to_decimal(USD_DECIMALS), CENT_DECIMALS, Rounding::Down)?.0,
    };
    let outcome = match payment.direction {
        CashDirection::Deposit if has_timed_out(&payment, state.now()) => PaymentStatus::Pending,
        CashDirection::Deposit => call_provider(provider.charge(&operation)).await?,
        CashDirection::Withdrawal if is_account_frozen(state, payment.user_id).await? => PaymentStatus::Pending,
        CashDirection::Withdrawal => call_provider(provider.pay_out(&operation)).await?,
    };

    let mut transaction = state.begin_write().await?;
    // A request and the job can both get here; the first to write decides.
    let mut payment = get_payment(transaction.connection(), payment.id).await?;
    if payment.status != CardPaymentStatus::Pending {
        return Ok(payment);
    }
    match outcome {
        PaymentStatus::Declined => payment.fail(&mut transaction, FailureReason::CardDeclined).await?,
        _ if has_timed_out(&payment, transaction.now) => {
            payment.fail(&mut transaction, FailureReason::ChargeTimedOut).await?
        }
        PaymentStatus::Succeeded => payment.complete(&mut transaction).await?,
        PaymentStatus::Pending => {}
    }
    let is_final = outcome == PaymentStatus::Declined || payment.status == CardPaymentStatus::Succeeded;
    payment.next_check_at = (!is_final).then(|| get_next_check_time(&payment, transaction.now));
    payment.store(&mut transaction).await?;
    if transaction.now - payment.created_at > NOTIFICATION_DELAY
        && !is_recurring_buy(&mut transaction, &payment).await?
    {
        notify_user(&mut transaction, &payment).await?;
    }
    transaction.commit().await?;
    Ok(payment)
}

/// Watches a charge that has failed here but not at the provider, and refunds it once it succeeds there.
async fn refund_if_charged(state: &AppState, provider: &dyn PaymentProvider, payment: Payment) -> ApiResult<()> {
    let outcome = call_provider(provider.find_charge(&payment.provider_key)).await?;
    if outcome == Some(PaymentStatus::Succeeded) {
        call_provider(provider.refund(&payment.provider_key)).await?;
    }

    let mut transaction = state.begin_write().await?;
    let mut payment = get_payment(transaction.connection(), payment.id).await?;
    if payment.next_check_at.is_none() {
        return Ok(());
    }
    payment.next_check_at = match outcome {
        Some(PaymentStatus::Succeeded | PaymentStatus::Declined) => None,
        None if transaction.now - payment.created_at > UNKNOWN_CHARGE_TIMEOUT => None,
        Some(PaymentStatus::Pending) | None => Some(get_next_check_time(&payment, transaction.now)),
    };
    if outcome == Some(PaymentStatus::Succeeded) {
        payment.status = CardPaymentStatus::Refunded;
        notify_user(&mut transaction, &payment).await?;
    }
    payment.store(&mut transaction).await?;
    transaction.commit().await
}

/// A frozen account's payout is held, because asking the provider for its status would also start it.
async fn is_account_frozen(state: &AppState, user_id: Id) -> ApiResult<bool> {
    Ok(users::get_user(state.readers(), user_id).await?.status == UserStatus::Frozen)
}

/// A recurring buy's run notifies the user of its own outcome.
async fn is_recurring_buy(transaction: &mut WriteTransaction, payment: &Payment) -> ApiResult<bool> {
    let Some(order_id) = payment.order_id else { return Ok(false) };
    Ok(get_order_row(transaction.connection(), payment.user_id, order_id).await?.source == OrderSource::Recurring)
}

/// Only a charge times out. A payout's funds stay locked until the provider gives an outcome.
fn has_timed_out(payment: &Payment, now: Timestamp) -> bool {
    payment.direction == CashDirection::Deposit && now - payment.created_at >= CHARGE_TIMEOUT
}

fn get_next_check_time(payment: &Payment, now: Timestamp) -> Timestamp {
    match now - payment.created_at {
        age if age < CHARGE_TIMEOUT => now,
        age if age < UNKNOWN_CHARGE_TIMEOUT => now + TimeDelta::minutes(1),
        _ => now + TimeDelta::hours(1),
    }
}

async fn notify_user(transaction: &mut WriteTransaction, payment: &Payment) -> ApiResult<()> {
    let kind = match (payment.direction, payment.status) {
        (_, CardPaymentStatus::Pending) => return Ok(()),
        (_, CardPaymentStatus::Refunded) => "charge_refunded",
        (CashDirection::Deposit, CardPaymentStatus::Succeeded) => "charge_succeeded",
        (CashDirection::Deposit, CardPaymentStatus::Failed) => "charge_failed",
        (CashDirection::Withdrawal, CardPaymentStatus::Succeeded) => "payout_succeeded",
        (CashDirection::Withdrawal, CardPaymentStatus::Failed) => "payout_failed",
    };
    let notification = NewNotification {
        kind,
        arguments: vec![
            ("amount", payment.amount.to_usd_string().into()),
            ("card", payment.card_label.as_str().into()),
        ],
        link: "activity".to_owned(),
        is_mailed: payment.status != CardPaymentStatus::Succeeded,
    };
    notifications::notify(transaction, payment.user_id, notification).await
}
