use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::{interest::Apr, product::EarnType};
use crate::{
    activity::{ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::{Id, serialize_row_ids},
    ledger::{Account, Entry, EntryKind, Hold, Reference},
    money::{Amount, Rounding, USD_DECIMALS},
    state::AppState,
    time::Timestamp,
};

/// A position is `redeeming` from the redemption of all its principal until that is released.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub(super) enum PositionStatus {
    Active,
    Redeeming,
    Closed,
}

/// A row of `earn_positions`. The migration describes the columns.
pub(super) struct Position {
    pub id: Id,
    pub user_id: Id,
    pub product_id: Id,
    pub symbol: String,
    pub amount: Amount,
    /// The locked rate, or the product's current rate for a flexible position.
    pub apr: Apr,
    pub status: PositionStatus,
    pub accrued_interest: Amount,
    pub owed_interest: Amount,
    pub future_interest: Amount,
    pub interest_remainder: i64,
    pub last_day_interest: Amount,
    pub last_accrual_at: Option<Timestamp>,
    pub next_accrual_at: Option<Timestamp>,
    pub start_at: Timestamp,
    pub matures_at: Option<Timestamp>,
}

impl Position {
    pub fn get_type(&self) -> EarnType {
        EarnType::from_term(self.matures_at)
    }

    pub fn is_locked_at(&self, now: Timestamp) -> bool {
        self.matures_at.is_some_and(|matures_at| now < matures_at)
    }

    pub fn build_entry(&self, from: impl Into<Account>, to: Account, amount: Amount) -> Entry {
        Reference(EntryKind::Earn, self.id).build_entry(from, to, &self.symbol, amount)
    }

    /// A completed event. `amount` is negative when it leaves the available balance.
    pub fn build_activity_event(
        &self,
        state: &AppState,
        kind: ActivityKind,
        reference_id: Id,
        amount: Amount,
    ) -> ApiResult<ActivityEvent> {
        let coins = amount.to_decimal(state.catalog.get_decimals(&self.symbol)?);
        let value_usd = state.prices.find_last_price(&self.symbol).and_then(|price| price.checked_mul(coins.abs()));
        Ok(ActivityEvent {
            user_id: self.user_id,
            kind,
            reference_id,
            status: ActivityStatus::Completed,
            symbol: self.symbol.clone(),
            amount: Some(coins.into()),
            value_usd: value_usd.map(|value| Rounding::HalfUp.apply(value, USD_DECIMALS).into()),
            details: ActivityDetails { variant: Some(self.get_type().to_string()), ..ActivityDetails::default() },
        })
    }
}

/// The positions with `ids`, in that order.
pub(super) async fn read_positions(executor: impl SqliteExecutor<'_>, ids: &[Id]) -> ApiResult<Vec<Position>> {
    let positions = sqlx::query_as!(
        Position,
        r#"SELECT position.id AS "id!", user_id, product_id, position.symbol, amount,
                  coalesce(locked_apr, apr) AS "apr!: Apr", status AS "status: _", accrued_interest, owed_interest,
                  future_interest, interest_remainder, last_day_interest, last_accrual_at AS "last_accrual_at: _",
                  next_accrual_at AS "next_accrual_at: _", start_at, matures_at AS "matures_at: _"
           FROM jsonb_each(?) CROSS JOIN earn_positions AS position ON position.id = value
           CROSS JOIN earn_products AS product ON product.id = product_id"#,
        serialize_row_ids(ids)?
    )
    .fetch_all(executor)
    .await?;
    Ok(positions)
}

pub(super) async fn get_position(executor: impl SqliteExecutor<'_>, id: Id) -> ApiResult<Position> {
    read_positions(executor, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("position", id))
}

/// Counts the positions that still hold principal or are owed interest.
pub(super) async fn count_open_positions(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<i64> {
    let count = sqlx::query_scalar!(
        "SELECT count(*) FROM earn_positions WHERE user_id = ? AND (status != 'closed' OR owed_interest > 0)",
        user_id
    )
    .fetch_one(executor)
    .await?;
    Ok(count)
}

/// Whether Earn holds or owes the user anything. Such an account cannot be deleted.
pub async fn has_open_positions(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<bool> {
    Ok(count_open_positions(executor, user_id).await? > 0)
}

/// The principal of positions, and of redemptions that are not released yet.
pub async fn list_holds(connection: &mut SqliteConnection) -> ApiResult<Vec<Hold>> {
    let holds = sqlx::query!(
        r#"SELECT user_id AS "user_id!: Id", symbol AS "symbol!", amount AS "amount!: Amount"
           FROM earn_positions WHERE status = 'active'
           UNION ALL
           SELECT user_id, symbol, redemption.amount
           FROM earn_redemptions AS redemption JOIN earn_positions ON earn_positions.id = position_id
           WHERE NOT is_released"#
    )
    .map(|row| Hold { account: Account::earning(row.user_id), symbol: row.symbol, amount: row.amount })
    .fetch_all(connection)
    .await?;
    Ok(holds)
}
