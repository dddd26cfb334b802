use chrono::TimeDelta;

use super::{
    RESOURCE,
    funding::check_funded,
    interest::DAY,
    position::{count_open_positions, get_position},
    product::{Product, get_product},
};
use crate::{
    activity::{self, ActivityKind},
    error::{ApiError, ApiResult},
    id::Id,
    ledger::{self, Account},
    money::{Amount, DecimalString},
    stream,
    transaction::WriteTransaction,
    users,
};

const MAX_OPEN_POSITION_COUNT: i64 = 100;

/// Opens a position and returns its id. After an error the transaction must be dropped.
pub async fn subscribe(
    transaction: &mut WriteTransaction,
    user_id: Id,
    product_id: Id,
    input: DecimalString,
) -> ApiResult<Id> {
    users::get_user(transaction.connection(), user_id).await?.check_can_move_money()?;
    let product = get_product(transaction.connection(), product_id).await?;
    if !product.is_open {
        return Err(ApiError::conflict("earn_product_closed", format!("productId {product_id} is closed")));
    }
    let amount = parse_amount(&product, input, transaction.state.catalog.get_decimals(&product.symbol)?)?;
    ledger::check_available(transaction.connection(), user_id, &product.symbol, amount).await?;
    if count_open_positions(transaction.connection(), user_id).await? >= MAX_OPEN_POSITION_COUNT {
        let detail = format!("a user can have {MAX_OPEN_POSITION_COUNT} open positions");
        return Err(
            ApiError::unprocessable("too_many_positions", detail).with_argument("maximum", MAX_OPEN_POSITION_COUNT)
        );
    }

    let id = insert_position(transaction, user_id, &product, amount).await?;
    check_funded(transaction.connection(), &product.symbol).await?;
    let position = get_position(transaction.connection(), id).await?;
    let entry = position.build_entry(Account::available(user_id), Account::earning(user_id), amount);
    ledger::post(transaction, &[entry]).await?;
    let event =
        position.build_activity_event(&transaction.state, ActivityKind::EarnSubscribed, id, Amount(-amount.0))?;
    activity::record(transaction, &[event]).await?;
    stream::publish_change(transaction, user_id, RESOURCE);
    Ok(id)
}

fn parse_amount(product: &Product, input: DecimalString, decimals: u32) -> ApiResult<Amount> {
    let amount = Amount::from_input("amount", input, decimals)?;
    if amount < product.min_amount {
        let minimum = product.min_amount.to_decimal_string(decimals);
        let detail = format!("amount must be at least {minimum}, got {input}");
        return Err(ApiError::unprocessable("below_minimum_amount", detail)
            .with_argument("minimum", minimum)
            .with_argument("symbol", product.symbol.as_str()));
    }
    Ok(amount)
}

async fn insert_position(
    transaction: &mut WriteTransaction,
    user_id: Id,
    product: &Product,
    amount: Amount,
) -> ApiResult<Id> {
    let now = transaction.now;
    let id = sqlx::query_scalar!(
        r#"INSERT INTO earn_positions (user_id, product_id, symbol, amount, locked_apr, status, future_interest,
                                       next_accrual_at, start_at, matures_at)
           VALUES (?, ?, ?, ?, ?, 'active', ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        user_id,
        product.id,
        product.symbol,
        amount,
        product.term_days.map(|_| product.apr),
        product.apr.compute_interest(amount, product.term_days.unwrap_or(0), 0)?.amount,
        now + DAY,
        now,
        product.term_days.map(|term_days| now + TimeDelta::days(term_days))
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(id)
}
