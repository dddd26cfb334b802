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
    let is_deleted = user.status == UserStatus::Deleted;
    let recipient = if is_deleted { HouseAccount::Suspense.into() } else { Account::available(user.id) };
    let reference = Reference(EntryKind::CardSpend, refund_id);
    ledger::post(transaction, &[reference.build_entry(HouseAccount::ExternalClearing, recipient, USD, fiat_amount)])
        .await?;
    if is_deleted { Ok(()) } else { inform_cardholder(transaction, user.id, refund_id, refund).await }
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

async fn inform_cardholder(
    transaction: &mut WriteTransaction,
    user_id: Id,
    refund_id: Id,
    refund: SpendRecord,
) -> ApiResult<()> {
    let amount = refund.fiat_amount.to_usd_string();
    let event = ActivityEvent {
        user_id,
        kind: ActivityKind::CardRefund,
        reference_id: refund_id,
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
