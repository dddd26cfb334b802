use super::{
    RESOURCE,
    accrual::settle_interest,
    interest::DAY,
    position::{Position, PositionStatus, get_position},
    product::EarnType,
};
use crate::{
    activity::{self, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::Id,
    ledger::{self, Account},
    money::{Amount, DecimalString},
    stream,
    transaction::WriteTransaction,
    users,
};

/// Redeems `input`, or all of the position. The amount stops earning now.
/// A flexible redemption is released a day later, and a matured locked position at once.
pub(super) async fn redeem_principal(
    transaction: &mut WriteTransaction,
    user_id: Id,
    position_id: Id,
    input: Option<DecimalString>,
) -> ApiResult<()> {
    users::get_user(transaction.connection(), user_id).await?.check_can_move_money()?;
    let position = get_position(transaction.connection(), position_id).await?;
    check_redeemable(transaction, &position, user_id)?;
    let amount = parse_amount(&position, input, transaction.state.catalog.get_decimals(&position.symbol)?)?;

    // Days that have ended but are not accrued yet earn on the amount before the redemption.
    settle_interest(transaction, &[position_id]).await?;
    sqlx::query!(
        "UPDATE earn_positions SET amount = amount - ?1, status = iif(amount = ?1, 'redeeming', status),
             next_accrual_at = iif(amount = ?1, NULL, next_accrual_at)
         WHERE id = ?2",
        amount,
        position_id
    )
    .execute(transaction.connection())
    .await?;
    let is_immediate = position.get_type() == EarnType::Locked;
    let id = sqlx::query_scalar!(
        r#"INSERT INTO earn_redemptions (position_id, amount, due_at) VALUES (?, ?, ?) RETURNING id AS "id!: Id""#,
        position_id,
        amount,
        if is_immediate { transaction.now } else { transaction.now + DAY }
    )
    .fetch_one(transaction.connection())
    .await?;

    if is_immediate {
        release_redemption(transaction, id).await?;
        return Ok(());
    }
    let event = position.build_activity_event(&transaction.state, ActivityKind::EarnRedeemed, id, amount)?;
    activity::record(transaction, &[ActivityEvent { status: ActivityStatus::Pending, ..event }]).await
}

/// Makes a redemption available, and returns its position and amount. `None` when it was released before.
pub(super) async fn release_redemption(
    transaction: &mut WriteTransaction,
    id: Id,
) -> ApiResult<Option<(Position, Amount)>> {
    let row = sqlx::query!(
        "UPDATE earn_redemptions SET is_released = TRUE WHERE id = ? AND NOT is_released RETURNING position_id, amount",
        id
    )
    .fetch_optional(transaction.connection())
    .await?;
    let Some(row) = row else { return Ok(None) };
    sqlx::query!(
        "UPDATE earn_positions SET status = 'closed' WHERE id = ?1 AND status = 'redeeming'
         AND NOT EXISTS (SELECT 1 FROM earn_redemptions WHERE position_id = ?1 AND NOT is_released)",
        row.position_id
    )
    .execute(transaction.connection())
    .await?;

    let position = get_position(transaction.connection(), row.position_id.into()).await?;
    let (user_id, amount) = (position.user_id, Amount(row.amount));
    let entry = position.build_entry(Account::earning(user_id), Account::available(user_id), amount);
    ledger::post(transaction, &[entry]).await?;
    let event = position.build_activity_event(&transaction.state, ActivityKind::EarnRedeemed, id, amount)?;
    activity::record(transaction, &[event]).await?;
    stream::publish_change(transaction, user_id, RESOURCE);
    Ok(Some((position, amount)))
}

fn check_redeemable(transaction: &WriteTransaction, position: &Position, user_id: Id) -> ApiResult<()> {
    let id = position.id;
    if position.user_id != user_id {
        return Err(ApiError::not_found("position", id));
    }
    if position.status != PositionStatus::Active {
        return Err(ApiError::conflict("position_redeemed", format!("position {id} is {:?}", position.status)));
    }
    if position.is_locked_at(transaction.now) {
        return Err(ApiError::conflict("position_locked", format!("position {id} is locked until its maturesAt")));
    }
    Ok(())
}

fn parse_amount(position: &Position, input: Option<DecimalString>, decimals: u32) -> ApiResult<Amount> {
    let Some(input) = input else { return Ok(position.amount) };
    let amount = Amount::from_input("amount", input, decimals)?;
    let principal = position.amount.to_decimal_string(decimals);
    if amount > position.amount {
        let detail = format!("amount must be at most {principal}, got {input}");
        return Err(ApiError::unprocessable("above_position_amount", detail)
            .with_argument("amount", principal)
            .with_argument("symbol", position.symbol.as_str()));
    }
    if amount < position.amount && position.get_type() == EarnType::Locked {
        let detail = format!("amount must be absent or {principal} for a locked position, got {input}");
        return Err(ApiError::unprocessable("partial_redemption_refused", detail));
    }
    Ok(amount)
}
