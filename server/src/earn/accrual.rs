//! Accrues the days that have ended, and pays the interest from the house account.

use super::{
    RESOURCE,
    interest::{Apr, DAY},
    position::{Position, read_positions},
    product::EarnType,
};
use crate::{
    activity::{self, ActivityKind},
    error::ApiResult,
    id::Id,
    ledger::{Account, Batch, HouseAccount},
    money::Amount,
    stream,
    time::Timestamp,
    transaction::WriteTransaction,
};

struct PastRate {
    product_id: Id,
    apr: Apr,
    ended_at: Timestamp,
}

struct Payment {
    /// An index into the batch's positions.
    position_index: usize,
    amount: Amount,
}

/// Brings the positions with `ids` up to date. Interest that the house account cannot pay stays owed.
pub(super) async fn settle_interest(transaction: &mut WriteTransaction, ids: &[Id]) -> ApiResult<()> {
    let mut positions = read_positions(transaction.connection(), ids).await?;
    let past_rates = read_past_rates(transaction, &positions).await?;
    for position in &mut positions {
        accrue_ended_days(position, &past_rates, transaction.now)?;
        stream::publish_change(transaction, position.user_id, RESOURCE);
    }
    let payments = pay_owed_interest(transaction, &mut positions).await?;
    record_payments(transaction, &positions, &payments).await?;
    store_positions(transaction, &positions).await
}

/// The rates that ended during a day that is not accrued yet, oldest first.
async fn read_past_rates(transaction: &mut WriteTransaction, positions: &[Position]) -> ApiResult<Vec<PastRate>> {
    let earliest_day_end = positions.iter().filter_map(|position| position.next_accrual_at).min();
    let rates = sqlx::query_as!(
        PastRate,
        "SELECT product_id, apr, ended_at FROM earn_past_rates WHERE ended_at >= ? ORDER BY id",
        earliest_day_end
    )
    .fetch_all(transaction.connection())
    .await?;
    Ok(rates)
}

fn accrue_ended_days(position: &mut Position, past_rates: &[PastRate], now: Timestamp) -> ApiResult<()> {
    while let Some(day_end) = position.next_accrual_at.filter(|day_end| *day_end <= now) {
        let apr = get_rate_at(position, past_rates, day_end);
        let interest = apr.compute_interest(position.amount, 1, position.interest_remainder)?;
        position.interest_remainder = interest.remainder;
        position.accrued_interest = position.accrued_interest.checked_add(interest.amount)?;
        position.owed_interest = position.owed_interest.checked_add(interest.amount)?;
        if position.get_type() == EarnType::Locked {
            position.future_interest = position.future_interest.checked_sub(interest.amount)?;
        }
        position.last_day_interest = interest.amount;
        position.last_accrual_at = Some(day_end);
        position.next_accrual_at = (position.matures_at != Some(day_end)).then_some(day_end + DAY);
    }
    Ok(())
}

/// A flexible day earns the rate that was in force as it ended.
fn get_rate_at(position: &Position, past_rates: &[PastRate], day_end: Timestamp) -> Apr {
    if position.get_type() == EarnType::Locked {
        return position.apr;
    }
    let past_rate = past_rates.iter().find(|rate| rate.product_id == position.product_id && rate.ended_at >= day_end);
    past_rate.map_or(position.apr, |rate| rate.apr)
}

async fn pay_owed_interest(transaction: &mut WriteTransaction, positions: &mut [Position]) -> ApiResult<Vec<Payment>> {
    let house_id = Id::from(HouseAccount::EarnInterest);
    let holding_keys: Vec<_> = (positions.iter())
        .flat_map(|position| [house_id, position.user_id].map(|owner_id| (owner_id, position.symbol.clone())))
        .collect();
    let mut batch = Batch::default();
    batch.load(transaction, holding_keys).await?;

    let mut payments = Vec::new();
    for (position_index, position) in positions.iter_mut().enumerate() {
        let funded_amount = batch.get_holding(&(house_id, position.symbol.clone()))?.available;
        let amount = position.owed_interest.min(funded_amount);
        if amount > Amount::ZERO {
            let recipient = Account::available(position.user_id);
            batch.apply(&[position.build_entry(HouseAccount::EarnInterest, recipient, amount)])?;
            position.owed_interest = position.owed_interest.checked_sub(amount)?;
            payments.push(Payment { position_index, amount });
        }
    }
    batch.write(transaction).await?;
    Ok(payments)
}

async fn record_payments(
    transaction: &mut WriteTransaction,
    positions: &[Position],
    payments: &[Payment],
) -> ApiResult<()> {
    let last_id = sqlx::query_scalar!(r#"SELECT coalesce(max(id), 0) AS "id!: i64" FROM earn_interest_payments"#)
        .fetch_one(transaction.connection())
        .await?;
    let (mut rows, mut events) = (Vec::new(), Vec::new());
    for (id, &Payment { position_index, amount }) in (last_id + 1..).zip(payments) {
        let position = &positions[position_index];
        rows.push((id, position.id.0, amount));
        events.push(position.build_activity_event(&transaction.state, ActivityKind::EarnInterest, Id(id), amount)?);
    }
    sqlx::query!(
        "INSERT INTO earn_interest_payments (id, position_id, amount, created_at)
         SELECT value ->> 0, value ->> 1, value ->> 2, ? FROM jsonb_each(?)",
        transaction.now,
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    activity::record(transaction, &events).await
}

async fn store_positions(transaction: &mut WriteTransaction, positions: &[Position]) -> ApiResult<()> {
    let rows: Vec<_> = positions
        .iter()
        .map(|position| {
            (
                position.id.0,
                position.accrued_interest,
                position.owed_interest,
                position.future_interest,
                position.interest_remainder,
                position.last_day_interest,
                position.last_accrual_at.map(|time| time.0),
                position.next_accrual_at.map(|time| time.0),
            )
        })
        .collect();
    sqlx::query!(
        "UPDATE earn_positions
         SET accrued_interest = value ->> 1, owed_interest = value ->> 2, future_interest = value ->> 3,
             interest_remainder = value ->> 4, last_day_interest = value ->> 5, last_accrual_at = value ->> 6,
             next_accrual_at = value ->> 7
         FROM jsonb_each(?) WHERE earn_positions.id = value ->> 0",
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
