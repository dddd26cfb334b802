//! The rows of a card's history.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, parse_text},
    id::Id,
    money::{Amount, DecimalString},
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
};

const MAX_EVENT_ID_LENGTH: usize = 128;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CardSpendStatus {
    Approved,
    Declined,
    Refund,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type, strum::Display)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum DeclineReason {
    CardFrozen,
    AccountFrozen,
    /// The card is closed, or the user is no longer eligible for one.
    CardUnavailable,
    InsufficientFunds,
    PriceStale,
    TradingHalted,
    InsufficientLiquidity,
    DailyLimitExceeded,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum MerchantCategory {
    Dining,
    Groceries,
    Transport,
    Travel,
    Shopping,
    Entertainment,
    #[default]
    #[serde(other)]
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardSpend {
    id: Id,
    card_id: Id,
    status: CardSpendStatus,
    merchant: String,
    category: MerchantCategory,
    /// USD.
    fiat_amount: DecimalString,
    /// The funding coin at the time.
    symbol: String,
    /// Null unless the spend was approved.
    coin_amount: Option<DecimalString>,
    decline_reason: Option<DeclineReason>,
    ts: Timestamp,
}

/// A webhook event and its outcome.
#[derive(Clone)]
pub struct SpendRecord {
    pub card_id: Id,
    pub status: CardSpendStatus,
    /// The spend that a refund belongs to.
    pub original_id: Option<Id>,
    pub merchant: String,
    pub category: MerchantCategory,
    pub fiat_amount: Amount,
    pub symbol: String,
    pub coin_amount: Option<Amount>,
    pub decline_reason: Option<DeclineReason>,
}

pub fn parse_event_id(name: &str, text: &str) -> ApiResult<String> {
    parse_text(name, text, MAX_EVENT_ID_LENGTH)
}

pub fn build_conflict_error(event_id: &str) -> ApiError {
    ApiError::conflict("card_event_conflict", format!("id {event_id:?} was used for a different event"))
}

/// The row id and the record of the issuer's event.
pub async fn find_record(transaction: &mut WriteTransaction, event_id: &str) -> ApiResult<Option<(Id, SpendRecord)>> {
    let row = sqlx::query!(
        r#"SELECT id AS "id!: Id", card_id, status AS "status: CardSpendStatus", original_id AS "original_id: Id",
                  merchant, category AS "category: MerchantCategory", fiat_amount, symbol,
                  coin_amount AS "coin_amount: Amount", decline_reason AS "decline_reason: DeclineReason"
           FROM card_spends WHERE issuer_event_id = ?"#,
        event_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    Ok(row.map(|row| {
        let record = SpendRecord {
            card_id: row.card_id.into(),
            status: row.status,
            original_id: row.original_id,
            merchant: row.merchant,
            category: row.category,
            fiat_amount: row.fiat_amount.into(),
            symbol: row.symbol,
            coin_amount: row.coin_amount,
            decline_reason: row.decline_reason,
        };
        (row.id, record)
    }))
}

pub async fn insert_record(transaction: &mut WriteTransaction, event_id: &str, record: &SpendRecord) -> ApiResult<Id> {
    let id = sqlx::query_scalar!(
        r#"INSERT INTO card_spends (card_id, issuer_event_id, status, original_id, merchant, category, fiat_amount,
                                    symbol, coin_amount, decline_reason, created_at)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        record.card_id,
        event_id,
        record.status,
        record.original_id,
        record.merchant,
        record.category,
        record.fiat_amount,
        record.symbol,
        record.coin_amount,
        record.decline_reason,
        transaction.now
    );
    Ok(id.fetch_one(transaction.connection()).await?)
}

pub async fn list_spends(state: &AppState, user_id: Id, page: &PageQuery) -> ApiResult<Page<CardSpend>> {
    let spends = sqlx::query!(
        r#"SELECT spend.id AS "id!: Id", card_id AS "card_id: Id", spend.status AS "status: CardSpendStatus", merchant,
                  category AS "category: MerchantCategory", fiat_amount AS "fiat_amount: Amount", symbol,
                  coin_amount AS "coin_amount: Amount", decimals AS "decimals: u32",
                  decline_reason AS "decline_reason: DeclineReason", spend.created_at
           FROM spend_cards AS card JOIN card_spends AS spend ON card_id = card.id JOIN assets USING (symbol)
           WHERE user_id = ? AND spend.id < ? ORDER BY spend.id DESC LIMIT ?"#,
        user_id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .map(|row| CardSpend {
        id: row.id,
        card_id: row.card_id,
        status: row.status,
        merchant: row.merchant,
        category: row.category,
        fiat_amount: row.fiat_amount.to_usd_string(),
        symbol: row.symbol,
        coin_amount: row.coin_amount.map(|amount| amount.to_decimal_string(row.decimals)),
        decline_reason: row.decline_reason,
        ts: row.created_at.into(),
    })
    .fetch_all(state.readers())
    .await?;
    Ok(page.build_page(spends, |spend| spend.id))
}
