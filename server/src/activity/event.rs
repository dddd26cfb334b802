use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{error::ApiResult, id::Id, money::DecimalString, stream, transaction::WriteTransaction};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ActivityKind {
    Buy,
    Sell,
    /// A recurring buy that could not create an order.
    RecurringFailed,
    CashAdded,
    CashedOut,
    Deposit,
    Withdrawal,
    /// A small balance or an NFT given to the protection fund.
    Donation,
    EarnSubscribed,
    EarnRedeemed,
    EarnInterest,
    CardSpend,
    CardRefund,
    NftBought,
    NftSold,
    AlertAbove,
    AlertBelow,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ActivityCategory {
    Order,
    Cash,
    Transfer,
    Earn,
    Card,
    Nft,
    Alert,
}

impl ActivityKind {
    pub fn get_category(self) -> ActivityCategory {
        match self {
            Self::Buy | Self::Sell | Self::RecurringFailed => ActivityCategory::Order,
            Self::CashAdded | Self::CashedOut => ActivityCategory::Cash,
            Self::Deposit | Self::Withdrawal | Self::Donation => ActivityCategory::Transfer,
            Self::EarnSubscribed | Self::EarnRedeemed | Self::EarnInterest => ActivityCategory::Earn,
            Self::CardSpend | Self::CardRefund => ActivityCategory::Card,
            Self::NftBought | Self::NftSold => ActivityCategory::Nft,
            Self::AlertAbove | Self::AlertBelow => ActivityCategory::Alert,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ActivityStatus {
    Pending,
    Completed,
    Failed,
    Cancelled,
}

/// Facts that only some kinds have.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityDetails {
    /// The other side: a card, an address, a merchant or an NFT's title.
    pub counterparty: Option<String>,
    /// USD per coin: the fill price, or an alert's target.
    pub price: Option<DecimalString>,
    pub fee: Option<DecimalString>,
    pub fee_symbol: Option<String>,
    /// A stable code for why it failed, such as `card_declined`.
    pub failure_reason: Option<String>,
    /// A variant within the kind: an order's source, or an Earn product's type.
    pub variant: Option<String>,
    pub network: Option<String>,
    pub memo: Option<String>,
    pub tx_hash: Option<String>,
    pub confirmations: Option<u32>,
    pub required_confirmations: Option<u32>,
}

#[derive(Clone, Debug)]
pub struct ActivityEvent {
    pub user_id: Id,
    pub kind: ActivityKind,
    /// The row of the feature's own table. With `user_id` and `kind` it identifies the event.
    pub reference_id: Id,
    pub status: ActivityStatus,
    pub symbol: String,
    /// In `symbol`: positive when it comes to the user's available balance, negative when it leaves.
    pub amount: Option<DecimalString>,
    /// The unsigned USD value at the time.
    pub value_usd: Option<DecimalString>,
    pub details: ActivityDetails,
}

/// Adds each event to its user's Activity, or updates it when it is already there.
pub async fn record(transaction: &mut WriteTransaction, events: &[ActivityEvent]) -> ApiResult<()> {
    if events.is_empty() {
        return Ok(());
    }
    let rows: Vec<_> = events
        .iter()
        .map(|ActivityEvent { user_id, kind, reference_id, status, symbol, amount, value_usd, details }| {
            (user_id.0, kind, kind.get_category(), reference_id.0, status, symbol, amount, value_usd, details)
        })
        .collect();
    // The merge patch drops null details. `WHERE TRUE` tells SQLite's parser that `ON` starts the upsert.
    sqlx::query!(
        "INSERT INTO activity
             (user_id, kind, category, reference_id, status, symbol, amount, value_usd, details_json, created_at)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
                value ->> 7, json_patch('{}', value -> 8), ?
         FROM jsonb_each(?) WHERE TRUE
         ON CONFLICT DO UPDATE SET status = excluded.status, amount = excluded.amount,
             value_usd = excluded.value_usd, details_json = excluded.details_json",
        transaction.now,
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    for user_id in events.iter().map(|event| event.user_id).collect::<BTreeSet<_>>() {
        stream::publish_change(transaction, user_id, "activity");
    }
    Ok(())
}
