//! The rules that decide whether a send is allowed and what it costs. A preview and a real send share them.

use std::sync::Arc;

use chrono::TimeDelta;
use rust_decimal::Decimal;
use sqlx::SqliteConnection;

use super::{
    allowlist::check_allowlist,
    deposit_addresses::{AddressOwner, find_address_owner},
    destination::{Destination, parse_destination},
    networks::{get_asset_network, get_available_gateway, parse_network},
    record::estimate_value_usd,
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    ledger,
    markets::Asset,
    money::{Amount, DecimalString, Rounding},
    security,
    state::AppState,
    time::Timestamp,
    users,
};

const APPROVAL_WINDOW: TimeDelta = TimeDelta::hours(24);

pub struct SendTarget {
    pub symbol: String,
    pub network: String,
    pub address: String,
    pub memo: Option<String>,
}

pub struct SendPlan {
    pub asset: Arc<Asset>,
    pub destination: Destination,
    /// The Sterna user who owns the address, which makes the send internal.
    pub recipient_id: Option<Id>,
    pub fee: Amount,
    pub min_amount: Amount,
    pub available: Amount,
    /// The value of the user's other withdrawals within [`APPROVAL_WINDOW`].
    recent_value_usd: Decimal,
}

pub async fn plan_send(
    state: &AppState,
    connection: &mut SqliteConnection,
    user_id: Id,
    target: &SendTarget,
) -> ApiResult<SendPlan> {
    let asset = state.catalog.get_asset(&target.symbol)?;
    let network = parse_network(&target.network)?;
    let terms = get_asset_network(&asset, network)?;
    let destination = parse_destination(state, network, &target.address, target.memo.as_deref())?;
    check_may_send(connection, user_id, &destination, state.now()).await?;
    let recipient_id = find_recipient(connection, user_id, &destination).await?;
    let fee = if recipient_id.is_some() {
        Amount::ZERO
    } else {
        get_available_gateway(state, network)?;
        Amount::from_decimal(terms.withdraw_fee, asset.decimals, Rounding::Up)?
    };
    Ok(SendPlan {
        min_amount: Amount::from_decimal(terms.min_withdraw, asset.decimals, Rounding::Up)?,
        recent_value_usd: sum_recent_withdrawals(connection, user_id, state.now()).await?,
        available: ledger::get_holding(connection, user_id, &asset.symbol).await?.available,
        asset,
        destination,
        recipient_id,
        fee,
    })
}

/// Whether this user may send to this destination now. It runs at preview, creation and confirmation.
pub async fn check_may_send(
    connection: &mut SqliteConnection,
    user_id: Id,
    destination: &Destination,
    now: Timestamp,
) -> ApiResult<()> {
    let user = users::get_user(&mut *connection, user_id).await?;
    user.check_can_move_money()?;
    if !user.email_confirmed {
        return Err(ApiError::forbidden("email_not_confirmed", "emailConfirmed is false"));
    }
    security::check_withdrawals_not_paused(&mut *connection, user_id, now).await?;
    check_allowlist(connection, user_id, destination, now).await
}

async fn find_recipient(
    connection: &mut SqliteConnection,
    sender_id: Id,
    destination: &Destination,
) -> ApiResult<Option<Id>> {
    let Destination { network, address, account, memo } = destination;
    let (code, detail) = match find_address_owner(connection, *network, account, memo.as_deref()).await? {
        AddressOwner::External => return Ok(None),
        AddressOwner::User(owner_id) if owner_id != sender_id => return Ok(Some(owner_id)),
        AddressOwner::User(_) => ("address_is_own", format!("address {address} belongs to the sender")),
        AddressOwner::DeletedUser => ("recipient_closed", format!("address {address} belongs to a deleted user")),
        AddressOwner::UnknownMemo => ("memo_unknown", format!("memo {memo:?} names no user of address {address}")),
    };
    Err(ApiError::unprocessable(code, detail))
}

/// Sends that await their code count too, or creating all parts before confirming any would avoid the threshold.
async fn sum_recent_withdrawals(connection: &mut SqliteConnection, user_id: Id, now: Timestamp) -> ApiResult<Decimal> {
    let values = sqlx::query_scalar!(
        r#"SELECT value_usd AS "value_usd!: DecimalString" FROM transfers
           WHERE user_id = ? AND created_at > ? AND kind = 'withdrawal' AND status != 'failed'
             AND counterparty_id IS NULL AND value_usd IS NOT NULL"#,
        user_id,
        now - APPROVAL_WINDOW
    )
    .fetch_all(connection)
    .await?;
    Ok(values.into_iter().fold(Decimal::ZERO, |sum, value| sum.saturating_add(value.0)))
}

impl SendPlan {
    /// The available balance less the fee, or zero.
    pub fn get_max_amount(&self) -> ApiResult<Amount> {
        Ok(self.available.checked_sub(self.fee)?.max(Amount::ZERO))
    }

    /// Refuses an amount that is too precise, below the minimum or, with the fee, above the available balance.
    pub fn parse_amount(&self, input: DecimalString) -> ApiResult<Amount> {
        let Asset { symbol, decimals, .. } = &*self.asset;
        let amount = Amount::from_input("amount", input, *decimals)?;
        if amount < self.min_amount {
            let minimum = self.min_amount.to_decimal_string(*decimals);
            let detail = format!("amount {input} is below the minimum of {minimum} {symbol}");
            return Err(ApiError::unprocessable("amount_below_minimum_withdrawal", detail)
                .with_argument("minimum", minimum)
                .with_argument("symbol", symbol.as_str()));
        }
        if amount > self.get_max_amount()? {
            let [fee, available] = [self.fee, self.available].map(|value| value.to_decimal_string(*decimals));
            let detail = format!("amount {input} plus fee {fee} exceeds the available {available} {symbol}");
            return Err(ApiError::unprocessable("insufficient_funds", detail).with_argument("symbol", symbol.as_str()));
        }
        Ok(amount)
    }

    /// An asset without a price has an unknown value, so it needs approval as well.
    pub fn requires_approval(&self, state: &AppState, amount: Amount) -> bool {
        let threshold = state.config.withdrawal_approval_threshold_usd;
        self.recipient_id.is_none()
            && estimate_value_usd(state, &self.asset, amount)
                .is_none_or(|value_usd| value_usd.0.saturating_add(self.recent_value_usd) > threshold.0)
    }
}
