//! A transfer as the API shows it.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{
    code::{self, TransferCodeKind},
    record::{TransferFailureReason, TransferKind, TransferRecord, TransferStatus, list_records},
};
use crate::{
    error::ApiResult,
    http::{Page, PageQuery},
    id::Id,
    money::DecimalString,
    state::AppState,
    time::Timestamp,
};

/// Why a pending withdrawal is not being sent.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransferHoldReason {
    StaffApproval,
    /// The network is paused, or the hot wallet must be funded.
    NetworkDelay,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Transfer {
    pub id: Id,
    pub kind: TransferKind,
    pub status: TransferStatus,
    pub symbol: String,
    pub network: String,
    pub network_name: String,
    /// The receiving address, of a deposit too.
    pub address: String,
    pub memo: Option<String>,
    /// What the recipient gets. The fee is charged in addition.
    pub amount: DecimalString,
    pub fee: DecimalString,
    pub value_usd: Option<DecimalString>,
    pub tx_hash: Option<String>,
    /// Between two Sterna users: free, and never on chain.
    pub is_internal: bool,
    pub confirmations: u32,
    pub required_confirmations: u32,
    pub hold_reason: Option<TransferHoldReason>,
    pub failure_reason: Option<TransferFailureReason>,
    pub can_cancel: bool,
    /// Null unless the status is `awaiting_code`, like the other code fields.
    pub code_kind: Option<TransferCodeKind>,
    pub code_expires_at: Option<Timestamp>,
    /// The earliest time for another code. Also null when no more can be sent.
    pub code_resend_at: Option<Timestamp>,
    pub code_attempts_left: Option<i64>,
    pub created_at: Timestamp,
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TransferFilter {
    pub kind: Option<TransferKind>,
    pub symbol: Option<String>,
}

impl Transfer {
    pub(super) fn from_record(state: &AppState, record: TransferRecord) -> ApiResult<Self> {
        let decimals = state.catalog.get_decimals(&record.payment.symbol)?;
        let network = record.payment.network;
        let is_awaiting_code = record.status == TransferStatus::AwaitingCode;
        Ok(Self {
            is_internal: record.is_internal(),
            required_confirmations: if record.is_internal() { 0 } else { network.required_confirmations() },
            hold_reason: find_hold_reason(state, &record),
            can_cancel: record.can_cancel(),
            code_kind: is_awaiting_code.then(|| code::get_kind(&record)),
            code_expires_at: record.code_expires_at.filter(|_| is_awaiting_code),
            code_resend_at: code::find_resend_time(&record).filter(|_| is_awaiting_code),
            code_attempts_left: is_awaiting_code.then(|| code::count_attempts_left(&record)),
            id: record.id,
            kind: record.kind,
            status: record.status,
            symbol: record.payment.symbol,
            network: network.id().to_owned(),
            network_name: network.display_name().to_owned(),
            address: record.payment.address,
            memo: record.payment.memo,
            amount: record.payment.amount.to_decimal_string(decimals),
            fee: record.fee.to_decimal_string(decimals),
            value_usd: record.value_usd,
            tx_hash: record.tx_hash,
            confirmations: record.confirmations,
            failure_reason: record.failure_reason,
            created_at: record.created_at,
        })
    }
}

fn find_hold_reason(state: &AppState, record: &TransferRecord) -> Option<TransferHoldReason> {
    if (record.kind, record.status) != (TransferKind::Withdrawal, TransferStatus::Pending) {
        return None;
    }
    if record.requires_approval {
        return Some(TransferHoldReason::StaffApproval);
    }
    let health = state.network_monitor.get_health(record.payment.network);
    let is_delayed = health.node_error.is_some() || !health.underfunded_symbols.is_empty();
    is_delayed.then_some(TransferHoldReason::NetworkDelay)
}

/// One page of a user's transfers, newest first.
pub async fn list_user_transfers(
    state: &AppState,
    user_id: Id,
    filter: &TransferFilter,
    page: &PageQuery,
) -> ApiResult<Page<Transfer>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id: Id" FROM transfers
           WHERE user_id = ? AND id < ? AND kind = coalesce(?, kind) AND symbol = coalesce(upper(trim(?)), symbol)
           ORDER BY id DESC LIMIT ?"#,
        user_id,
        page.get_before_id()?,
        filter.kind,
        filter.symbol,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    build_transfer_page(state, &ids, page).await
}

pub async fn build_transfer_page(state: &AppState, ids: &[Id], page: &PageQuery) -> ApiResult<Page<Transfer>> {
    let records = list_records(state.readers(), ids).await?;
    let transfers = records.into_iter().map(|record| Transfer::from_record(state, record));
    Ok(page.build_page(transfers.collect::<ApiResult<_>>()?, |transfer: &Transfer| transfer.id))
}
