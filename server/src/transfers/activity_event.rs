//! How a transfer appears in its owner's Activity.

use super::record::{Payment, TransferFailureReason, TransferKind, TransferRecord, TransferStatus};
use crate::{
    activity::{ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::ApiResult,
    id::Id,
    markets::Catalog,
};

pub fn build_activity_event(record: &TransferRecord, user_id: Id, catalog: &Catalog) -> ApiResult<ActivityEvent> {
    let Payment { symbol, network, address, memo, amount } = record.payment.clone();
    let decimals = catalog.get_decimals(&symbol)?;
    let (kind, amount, fee) = match record.kind {
        TransferKind::Deposit => (ActivityKind::Deposit, amount.to_decimal(decimals), None),
        TransferKind::Withdrawal => (ActivityKind::Withdrawal, -amount.to_decimal(decimals), Some(record.fee)),
    };
    let status = match (record.status, record.failure_reason) {
        (TransferStatus::Confirmed, _) => ActivityStatus::Completed,
        (_, Some(TransferFailureReason::Cancelled | TransferFailureReason::CodeExpired)) => ActivityStatus::Cancelled,
        (_, Some(_)) => ActivityStatus::Failed,
        (_, None) => ActivityStatus::Pending,
    };
    let is_on_chain = record.tx_hash.is_some();
    let details = ActivityDetails {
        counterparty: Some(address),
        fee: fee.map(|fee| fee.to_decimal_string(decimals)),
        fee_symbol: fee.map(|_| symbol.clone()),
        failure_reason: record.failure_reason.map(|reason| reason.to_string()),
        variant: record.is_internal().then(|| "internal".to_owned()),
        network: Some(network.display_name().to_owned()),
        memo,
        tx_hash: record.tx_hash.clone(),
        confirmations: is_on_chain.then_some(record.confirmations),
        required_confirmations: is_on_chain.then_some(network.required_confirmations()),
        ..ActivityDetails::default()
    };
    Ok(ActivityEvent {
        user_id,
        kind,
        reference_id: record.id,
        status,
        symbol,
        amount: Some(amount.into()),
        value_usd: record.value_usd,
        details,
    })
}
