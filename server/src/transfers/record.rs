//! A row of the `transfers` table.

use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use sterna_chains::Network;
use utoipa::ToSchema;

use super::{activity_event::build_activity_event, networks::parse_network};
use crate::{
    activity,
    error::{ApiError, ApiResult},
    i18n::Arguments,
    id::Id,
    markets::{Asset, Catalog},
    money::{Amount, CENT_DECIMALS, DecimalString, Rounding},
    state::AppState,
    stream::{self, ServerMessage, Topic},
    time::Timestamp,
    transaction::WriteTransaction,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TransferKind {
    Deposit,
    Withdrawal,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TransferStatus {
    AwaitingCode,
    Pending,
    Broadcast,
    Confirmed,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, strum::Display)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum TransferFailureReason {
    Cancelled,
    CodeExpired,
    TooManyAttempts,
    RejectedByStaff,
    RejectedByNetwork,
    RecipientClosed,
    /// A deposit's transaction left the chain before it was credited.
    Reorganised,
}

/// What a transfer moves, and where to.
#[derive(Clone, Debug, PartialEq)]
pub struct Payment {
    pub symbol: String,
    pub network: Network,
    pub address: String,
    pub memo: Option<String>,
    pub amount: Amount,
}

#[derive(Clone, Debug, PartialEq)]
pub struct TransferRecord {
    pub id: Id,
    /// `None` for a deposit without an owner.
    pub user_id: Option<Id>,
    /// The other user of an internal send.
    pub counterparty_id: Option<Id>,
    pub kind: TransferKind,
    pub status: TransferStatus,
    pub failure_reason: Option<TransferFailureReason>,
    pub payment: Payment,
    pub fee: Amount,
    pub value_usd: Option<DecimalString>,
    pub tx_hash: Option<String>,
    pub output_index: Option<u32>,
    pub confirmations: u32,
    /// True until staff approve.
    pub requires_approval: bool,
    /// Set before the gateway is asked to sign. Only the chain job clears it, and only if nothing was sent.
    pub is_irrevocable: bool,
    pub code_hash: Option<Vec<u8>>,
    pub code_expires_at: Option<Timestamp>,
    pub code_send_count: i64,
    pub failed_attempt_count: i64,
    pub created_at: Timestamp,
}

impl TransferRecord {
    /// A pending transfer with the next id. Save it before creating another.
    pub async fn create(
        transaction: &mut WriteTransaction,
        kind: TransferKind,
        user_id: Option<Id>,
        payment: Payment,
    ) -> ApiResult<Self> {
        let id = sqlx::query_scalar!(r#"SELECT coalesce(max(id), 0) + 1 AS "id!: Id" FROM transfers"#)
            .fetch_one(transaction.connection())
            .await?;
        let asset = transaction.state.catalog.get_asset(&payment.symbol)?;
        Ok(Self {
            id,
            user_id,
            counterparty_id: None,
            kind,
            status: TransferStatus::Pending,
            failure_reason: None,
            value_usd: estimate_value_usd(&transaction.state, &asset, payment.amount),
            payment,
            fee: Amount::ZERO,
            tx_hash: None,
            output_index: None,
            confirmations: 0,
            requires_approval: false,
            is_irrevocable: false,
            code_hash: None,
            code_expires_at: None,
            code_send_count: 0,
            failed_attempt_count: 0,
            created_at: transaction.now,
        })
    }

    /// Inserts or updates the row and its Activity event, and tells the owner's devices.
    pub async fn save(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO transfers (id, user_id, counterparty_id, kind, status, failure_reason, symbol, network,
                 address, memo, amount, fee, value_usd, tx_hash, output_index, confirmations, requires_approval,
                 is_irrevocable, code_hash, code_expires_at, code_send_count, failed_attempt_count, created_at)
             VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
             ON CONFLICT (id) DO UPDATE SET user_id = excluded.user_id, status = excluded.status,
                 failure_reason = excluded.failure_reason, symbol = excluded.symbol, address = excluded.address,
                 memo = excluded.memo, amount = excluded.amount, value_usd = excluded.value_usd,
                 tx_hash = excluded.tx_hash, confirmations = excluded.confirmations,
                 requires_approval = excluded.requires_approval, is_irrevocable = excluded.is_irrevocable,
                 code_hash = excluded.code_hash, code_expires_at = excluded.code_expires_at,
                 code_send_count = excluded.code_send_count, failed_attempt_count = excluded.failed_attempt_count",
            self.id,
            self.user_id,
            self.counterparty_id,
            self.kind,
            self.status,
            self.failure_reason,
            self.payment.symbol,
            self.payment.network.id(),
            self.payment.address,
            self.payment.memo,
            self.payment.amount,
            self.fee,
            self.value_usd,
            self.tx_hash,
            self.output_index,
            self.confirmations,
            self.requires_approval,
            self.is_irrevocable,
            self.code_hash,
            self.code_expires_at,
            self.code_send_count,
            self.failed_attempt_count,
            self.created_at
        )
        .execute(transaction.connection())
        .await?;
        if self.requires_approval || self.user_id.is_none() {
            publish_staff_change(transaction);
        }
        let Some(user_id) = self.user_id else { return Ok(()) };
        let event = build_activity_event(self, user_id, &transaction.state.catalog)?;
        activity::record(transaction, &[event]).await?;
        stream::publish_change(transaction, user_id, "transfers");
        Ok(())
    }

    pub fn get_owner_id(&self) -> ApiResult<Id> {
        self.user_id.ok_or_else(|| ApiError::internal(format!("transfer {} has no owner", self.id)))
    }

    pub fn is_internal(&self) -> bool {
        self.counterparty_id.is_some()
    }

    pub fn can_cancel(&self) -> bool {
        self.kind == TransferKind::Withdrawal
            && matches!(self.status, TransferStatus::AwaitingCode | TransferStatus::Pending)
            && !self.is_irrevocable
    }

    /// The placeholders that every mail and notification about a transfer may use.
    pub fn build_arguments(&self, catalog: &Catalog) -> ApiResult<Arguments> {
        let Payment { symbol, network, address, amount, .. } = &self.payment;
        Ok(vec![
            ("amount", amount.to_decimal_string(catalog.get_decimals(symbol)?).into()),
            ("symbol", symbol.as_str().into()),
            ("network", network.display_name().into()),
            ("address", address.as_str().into()),
        ])
    }
}

/// Makes the consoles fetch their lists of withdrawals and of deposits in suspense again.
pub fn publish_staff_change(transaction: &mut WriteTransaction) {
    transaction.publish(Topic::Staff, ServerMessage::Changed { resource: "transfers" });
}

/// `None` when the asset has no price.
pub fn estimate_value_usd(state: &AppState, asset: &Asset, amount: Amount) -> Option<DecimalString> {
    let price = state.prices.find_last_price(&asset.symbol)?;
    let value = amount.to_decimal(asset.decimals).checked_mul(price)?;
    Some(Rounding::HalfUp.apply(value, CENT_DECIMALS).into())
}

pub async fn get_record(executor: impl SqliteExecutor<'_>, id: Id) -> ApiResult<TransferRecord> {
    list_records(executor, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("transfer", id))
}

/// Like [`get_record`], and treats another user's transfer as absent.
pub async fn get_user_record(executor: impl SqliteExecutor<'_>, user_id: Id, id: Id) -> ApiResult<TransferRecord> {
    Some(get_record(executor, id).await?)
        .filter(|record| record.user_id == Some(user_id))
        .ok_or_else(|| ApiError::not_found("transfer", id))
}

/// The transfers with these ids, newest first.
pub async fn list_records(executor: impl SqliteExecutor<'_>, ids: &[Id]) -> ApiResult<Vec<TransferRecord>> {
    let row_ids: Vec<i64> = ids.iter().map(|id| id.0).collect();
    let rows = sqlx::query!(
        r#"SELECT id, user_id, counterparty_id, kind AS "kind: TransferKind", status AS "status: TransferStatus",
                  failure_reason AS "failure_reason: TransferFailureReason", symbol, network, address, memo, amount,
                  fee, value_usd AS "value_usd: DecimalString", tx_hash, output_index AS "output_index: u32",
                  confirmations AS "confirmations: u32", requires_approval AS "requires_approval: bool",
                  is_irrevocable AS "is_irrevocable: bool", code_hash, code_expires_at, code_send_count,
                  failed_attempt_count, created_at
           FROM transfers WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id DESC"#,
        serde_json::to_string(&row_ids)?
    )
    .fetch_all(executor)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(TransferRecord {
                id: row.id.into(),
                user_id: row.user_id.map(Id),
                counterparty_id: row.counterparty_id.map(Id),
                kind: row.kind,
                status: row.status,
                failure_reason: row.failure_reason,
                payment: Payment {
                    symbol: row.symbol,
                    network: parse_network(&row.network)?,
                    address: row.address,
                    memo: row.memo,
                    amount: row.amount.into(),
                },
                fee: row.fee.into(),
                value_usd: row.value_usd,
                tx_hash: row.tx_hash,
                output_index: row.output_index,
                confirmations: row.confirmations,
                requires_approval: row.requires_approval,
                is_irrevocable: row.is_irrevocable,
                code_hash: row.code_hash,
                code_expires_at: row.code_expires_at.map(Timestamp),
                code_send_count: row.code_send_count,
                failed_attempt_count: row.failed_attempt_count,
                created_at: row.created_at.into(),
            })
        })
        .collect()
}
