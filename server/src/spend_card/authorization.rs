//! Approving or declining a spend. The treasury buys the coins at the reference price and pays the issuer in USD.

use chrono::TimeDelta;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    CardDecision,
    card::SpendCardStatus,
    notify_cardholder,
    spend::{
        CardSpendStatus, DeclineReason, MerchantCategory, SpendRecord, build_conflict_error, find_record,
        insert_record, parse_event_id,
    },
};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    http::parse_text,
    id::Id,
    ledger::{self, Account, EntryKind, HouseAccount, Reference},
    lite::{self, Terms},
    money::{Amount, DecimalString, USD, USD_DECIMALS},
    orders::Side,
    transaction::WriteTransaction,
    users::{self, KycStatus, User, UserStatus},
};

const MAX_MERCHANT_LENGTH: usize = 200;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardAuthorization {
    /// Unique among the issuer's events.
    pub id: String,
    /// The issuer's id of the card.
    pub card_id: String,
    pub merchant: String,
    #[serde(default)]
    pub category: MerchantCategory,
    /// USD, in whole cents.
    pub fiat_amount: DecimalString,
}

struct PayingCard {
    id: Id,
    user_id: Id,
    status: SpendCardStatus,
    funding_symbol: String,
}

/// A repeated event gets its first decision again.
pub async fn authorize_spend(transaction: &mut WriteTransaction, event: &CardAuthorization) -> ApiResult<CardDecision> {
    let event_id = parse_event_id("id", &event.id)?;
    let merchant = parse_text("merchant", &event.merchant, MAX_MERCHANT_LENGTH)?;
    let fiat_amount = lite::parse_cents("fiatAmount", event.fiat_amount)?;
    let card = get_paying_card(transaction, &event.card_id).await?;
    if let Some((_, first)) = find_record(transaction, &event_id).await? {
        if (first.card_id, first.fiat_amount, first.original_id) != (card.id, fiat_amount, None) {
            return Err(build_conflict_error(&event_id));
        }
        return Ok(CardDecision::new(first.decline_reason));
    }

    let user = users::get_user(transaction.connection(), card.user_id).await?;
    let conversion = match find_status_decline_reason(&card, &user) {
        Some(reason) => Err(reason),
        None => plan_conversion(transaction, &card, fiat_amount).await?,
    };
    let record = SpendRecord {
        card_id: card.id,
        status: if conversion.is_ok() { CardSpendStatus::Approved } else { CardSpendStatus::Declined },
        original_id: None,
        merchant,
        category: event.category,
        fiat_amount,
        symbol: card.funding_symbol,
        coin_amount: conversion.ok().map(|terms| terms.coin_amount),
        decline_reason: conversion.err(),
    };
    let spend_id = insert_record(transaction, &event_id, &record).await?;
    if let Some(coin_amount) = record.coin_amount {
        let (reference, treasury) = (Reference(EntryKind::CardSpend, spend_id), HouseAccount::Treasury);
        let entries = [
            reference.build_entry(Account::available(user.id), treasury, &record.symbol, coin_amount),
            reference.build_entry(treasury, HouseAccount::ExternalClearing, USD, fiat_amount),
        ];
        ledger::post(transaction, &entries).await?;
    }
    if user.status != UserStatus::Deleted {
        inform_cardholder(transaction, user.id, spend_id, &record, conversion).await?;
    }
    Ok(CardDecision::new(record.decline_reason))
}

async fn get_paying_card(transaction: &mut WriteTransaction, issuer_card_id: &str) -> ApiResult<PayingCard> {
    sqlx::query_as!(
        PayingCard,
        r#"SELECT id AS "id!: Id", user_id, status AS "status: _", funding_symbol
           FROM spend_cards WHERE issuer_card_id = ?"#,
        issuer_card_id
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found("cardId", issuer_card_id))
}

/// A reason that declines a spend of any amount.
fn find_status_decline_reason(card: &PayingCard, user: &User) -> Option<DeclineReason> {
    let is_eligible = user.card_enabled && user.kyc_status == KycStatus::Approved;
    match (user.status, card.status) {
        (UserStatus::Frozen, _) => Some(DeclineReason::AccountFrozen),
        (UserStatus::Active, SpendCardStatus::Frozen) if is_eligible => Some(DeclineReason::CardFrozen),
        (UserStatus::Active, SpendCardStatus::Active) if is_eligible => None,
        _ => Some(DeclineReason::CardUnavailable),
    }
}

/// The sale of coins that pays `fiat_amount`, or why there can be none.
async fn plan_conversion(
    transaction: &mut WriteTransaction,
    card: &PayingCard,
    fiat_amount: Amount,
) -> ApiResult<Result<Terms, DeclineReason>> {
    let state = transaction.state.clone();
    let asset = state.catalog.get_asset(&card.funding_symbol)?;
    if !asset.tradable {
        return Ok(Err(DeclineReason::TradingHalted));
    }
    let Ok(price) = state.prices.get_fresh_price(&asset.symbol, transaction.now) else {
        return Ok(Err(DeclineReason::PriceStale));
    };
    let available = ledger::get_holding(transaction.connection(), card.user_id, &asset.symbol).await?.available;
    // The conversion fails only when it needs more coins than a balance can hold.
    let terms = Terms::new(Side::Sell, price, Decimal::ZERO, asset.decimals).with_fiat_amount(fiat_amount).ok();
    let Some(terms) = terms.filter(|terms| terms.coin_amount <= available) else {
        return Ok(Err(DeclineReason::InsufficientFunds));
    };
    let spent_amount = sum_last_day_spends(transaction, card.id).await?;
    if spent_amount.to_decimal(USD_DECIMALS) + fiat_amount.to_decimal(USD_DECIMALS)
        > state.config.lite_daily_limit_usd.0
    {
        return Ok(Err(DeclineReason::DailyLimitExceeded));
    }
    if ledger::get_holding(transaction.connection(), HouseAccount::Treasury, USD).await?.available < fiat_amount {
        return Ok(Err(DeclineReason::InsufficientLiquidity));
    }
    Ok(Ok(terms))
}

async fn sum_last_day_spends(transaction: &mut WriteTransaction, card_id: Id) -> ApiResult<Amount> {
    let sum = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(fiat_amount), 0) AS "sum!: Amount" FROM card_spends
           WHERE card_id = ? AND created_at > ? AND status = 'approved'"#,
        card_id,
        transaction.now - TimeDelta::days(1)
    );
    Ok(sum.fetch_one(transaction.connection()).await?)
}

async fn inform_cardholder(
    transaction: &mut WriteTransaction,
    user_id: Id,
    spend_id: Id,
    record: &SpendRecord,
    conversion: Result<Terms, DeclineReason>,
) -> ApiResult<()> {
    let mut event = ActivityEvent {
        user_id,
        kind: ActivityKind::CardSpend,
        reference_id: spend_id,
        status: ActivityStatus::Completed,
        symbol: record.symbol.clone(),
        amount: None,
        value_usd: Some(record.fiat_amount.to_usd_string()),
        details: ActivityDetails { counterparty: Some(record.merchant.clone()), ..Default::default() },
    };
    let mut arguments = vec![
        ("amount", record.fiat_amount.to_usd_string().into()),
        ("merchant", record.merchant.as_str().into()),
        ("symbol", record.symbol.as_str().into()),
    ];
    let notification_kind = match conversion {
        Ok(terms) => {
            let coins = terms.coin_amount.to_decimal(terms.coin_decimals);
            event.amount = Some((-coins).into());
            event.details.price = Some(terms.price.into());
            arguments.push(("coins", DecimalString(coins).into()));
            "card_spend_approved"
        }
        Err(reason) => {
            event.status = ActivityStatus::Failed;
            event.details.failure_reason = Some(reason.to_string());
            arguments.push(("reason", reason.to_string().into()));
            "card_spend_declined"
        }
    };
    activity::record(transaction, &[event]).await?;
    notify_cardholder(transaction, user_id, notification_kind, arguments).await
}
