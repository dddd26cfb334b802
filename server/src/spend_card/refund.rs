//! A merchant's refund. It is paid in USD, so the coin's price since the spend does not matter.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    notify_cardholder,
    spend::{CardSpendStatus, SpendRecord, build_conflict_error, find_record, insert_record, parse_event_id},
};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::Id,
    ledger::{self, Account, EntryKind, HouseAccount, Reference},
    lite,
    money::{Amount, DecimalString, USD},
    notifications,
    transaction::WriteTransaction,
    users::UserStatus,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardRefund {
    /// Unique among the issuer's events.
    pub id: String,
    /// The `id` of the authorization that is refunded.
    pub authorization_id: String,
    /// USD, in whole cents.
    pub fiat_amount: DecimalString,
}

pub(super) struct RefundCredit {
    /// The refund's row in `card_spends`.
    pub id: Id,
    pub merchant: String,
    pub fiat_amount: Amount,
}

/// Credits the cardholder once, whatever the state of the card. A deleted user's refund goes to suspense.
pub async fn refund_spend(transaction: &mut WriteTransaction, event: &CardRefund) -> ApiResult<()> {
    let event_id = parse_event_id("id", &event.id)?;
    let fiat_amount = lite::parse_cents("fiatAmount", event.fiat_amount)?;
    let (spend_id, spend) = find_record(transaction, &parse_event_id("authorizationId", &event.authorization_id)?)
        .await?
        .filter(|(_, spend)| spend.status == CardSpendStatus::Approved)
        .ok_or_else(|| ApiError::not_found("approved authorizationId", &event.authorization_id))?;
    if let Some((_, first)) = find_record(transaction, &event_id).await? {
        let is_repeat = (first.original_id, first.fiat_amount) == (Some(spend_id), fiat_amount);
        return if is_repeat { Ok(()) } else { Err(build_conflict_error(&event_id)) };
    }
    check_refundable(transaction, spend_id, &spend, fiat_amount).await?;

    let refund = SpendRecord {
        status: CardSpendStatus::Refund,
        original_id: Some(spend_id),
        fiat_amount,
        coin_amount: None,
        ..spend
    };
    let refund_id = insert_record(transaction, &event_id, &refund).await?;
    let user = sqlx::query!(
        r#"SELECT users.id AS "id!: Id", users.status AS "status: UserStatus"
           FROM spend_cards JOIN users ON users.id = user_id WHERE spend_cards.id = ?"#,
        refund.card_id
    )
    .fetch_one(transaction.connection())
    .await?;
    if user.status == UserStatus::Deleted {
        return hold_in_suspense(transaction, refund_id, fiat_amount).await;
    }
    let credit = RefundCredit { id: refund_id, merchant: refund.merchant, fiat_amount };
    credit_refund(transaction, HouseAccount::ExternalClearing, user.id, credit).await
}

/// Moves a refund from `source` to the user's cash balance, and tells the user.
pub(super) async fn credit_refund(
    transaction: &mut WriteTransaction,
    source: HouseAccount,
    user_id: Id,
    refund: RefundCredit,
) -> ApiResult<()> {
    let reference = Reference(EntryKind::CardSpend, refund.id);
    ledger::post(transaction, &[reference.build_entry(source, Account::available(user_id), USD, refund.fiat_amount)])
        .await?;
    inform_cardholder(transaction, user_id, refund).await
}

async fn hold_in_suspense(transaction: &mut WriteTransaction, refund_id: Id, fiat_amount: Amount) -> ApiResult<()> {
    let (source, target) = (HouseAccount::ExternalClearing, HouseAccount::Suspense);
    let entry = Reference(EntryKind::CardSpend, refund_id).build_entry(source, target, USD, fiat_amount);
    ledger::post(transaction, &[entry]).await?;
    sqlx::query!("UPDATE card_spends SET is_in_suspense = TRUE WHERE id = ?", refund_id)
        .execute(transaction.connection())
        .await?;
    let arguments = vec![("amount", fiat_amount.to_usd_string().into())];
    notifications::notify_admins(transaction, "card_refund_in_suspense", arguments).await
}

async fn check_refundable(
    transaction: &mut WriteTransaction,
    spend_id: Id,
    spend: &SpendRecord,
    fiat_amount: Amount,
) -> ApiResult<()> {
    let refunded_amount = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(fiat_amount), 0) AS "sum!: Amount" FROM card_spends WHERE original_id = ?"#,
        spend_id
    )
    .fetch_one(transaction.connection())
    .await?;
    let remainder = spend.fiat_amount.checked_sub(refunded_amount)?;
    if fiat_amount > remainder {
        let (requested, remainder) = (fiat_amount.to_usd_string(), remainder.to_usd_string());
        let detail = format!("fiatAmount {requested} exceeds the {remainder} USD of the spend that is not refunded");
        return Err(ApiError::unprocessable("refund_exceeds_spend", detail));
    }
    Ok(())
}

async fn inform_cardholder(transaction: &mut WriteTransaction, user_id: Id, refund: RefundCredit) -> ApiResult<()> {
    let amount = refund.fiat_amount.to_usd_string();
    let event = ActivityEvent {
        user_id,
        kind: ActivityKind::CardRefund,
        reference_id: refund.id,
        status: ActivityStatus::Completed,
        symbol: USD.to_owned(),
        amount: Some(amount),
        value_usd: Some(amount),
        details: ActivityDetails { counterparty: Some(refund.merchant.clone()), ..Default::default() },
    };
    activity::record(transaction, &[event]).await?;
    let arguments = vec![("amount", amount.into()), ("merchant", refund.merchant.into())];
    notify_cardholder(transaction, user_id, "card_refund", arguments).await
}
