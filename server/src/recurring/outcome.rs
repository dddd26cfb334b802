//! What the end of a run does to its plan.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

use super::plan::{Plan, PlanPauseReason, PlanStatus, get_plan};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::ApiResult,
    i18n::Argument,
    id::Id,
    money::Amount,
    notifications::{self, NewNotification},
    orders::OrderSource,
    time::Timestamp,
    transaction::WriteTransaction,
};

const RETRY_DELAY: TimeDelta = TimeDelta::days(1);
const MAX_FAIL_COUNT: i64 = 3;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub(super) enum RunStatus {
    Pending,
    Succeeded,
    Failed,
}

/// The failure reasons of a card order, and the error codes with which one is refused.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type, strum::Display, strum::EnumString)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub(super) enum RunFailureReason {
    AmountBuysNothing,
    CardDeclined,
    ChargeTimedOut,
    DailyLimitExceeded,
    // No treasury holds an amount of coins that is past the ledger's range.
    #[strum(to_string = "insufficient_liquidity", serialize = "amount_too_large")]
    InsufficientLiquidity,
    PriceChanged,
    TradingHalted,
}

impl RunFailureReason {
    /// `None` for an error that is the server's and must not count against the plan.
    pub fn from_error_code(code: &str) -> Option<Self> {
        code.parse().ok()
    }
}

struct Run {
    id: Id,
    fiat_amount: Amount,
    created_at: Timestamp,
}

/// Ends the pending run of an order that has filled or failed. It does nothing for any other order.
pub async fn settle_order_run(transaction: &mut WriteTransaction, order_id: Id) -> ApiResult<()> {
    let row = sqlx::query!(
        r#"SELECT run.id AS "id!: Id", plan_id AS "plan_id: Id", run.fiat_amount, run.created_at, filled_quantity,
                  orders.failure_reason AS "failure_reason: RunFailureReason"
           FROM recurring_runs AS run JOIN orders ON orders.id = order_id
           WHERE order_id = ? AND run.status = 'pending' AND orders.status IN ('filled', 'failed')"#,
        order_id
    )
    .fetch_optional(transaction.connection())
    .await?;
    let Some(row) = row else { return Ok(()) };
    let run = Run { id: row.id, fiat_amount: row.fiat_amount.into(), created_at: row.created_at.into() };
    let plan = get_plan(transaction.connection(), row.plan_id).await?;
    match row.failure_reason {
        None => complete_run(transaction, plan, run, row.filled_quantity.into()).await,
        Some(reason) => fail_run(transaction, plan, run, reason).await,
    }
}

/// Records a run that could not create an order. With no order to show, it gets its own row in Activity.
pub(super) async fn record_refused_run(
    transaction: &mut WriteTransaction,
    plan: Plan,
    reason: RunFailureReason,
) -> ApiResult<()> {
    let run = sqlx::query_as!(
        Run,
        r#"INSERT INTO recurring_runs (plan_id, fiat_amount, status, created_at) VALUES (?, ?, 'failed', ?)
           RETURNING id AS "id!", fiat_amount, created_at"#,
        plan.id,
        plan.fiat_amount,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    let event = ActivityEvent {
        user_id: plan.user_id,
        kind: ActivityKind::RecurringFailed,
        reference_id: run.id,
        status: ActivityStatus::Failed,
        symbol: plan.symbol.clone(),
        amount: None,
        value_usd: Some(run.fiat_amount.to_usd_string()),
        details: ActivityDetails {
            failure_reason: Some(reason.to_string()),
            variant: Some(OrderSource::Recurring.to_string()),
            ..ActivityDetails::default()
        },
    };
    activity::record(transaction, &[event]).await?;
    fail_run(transaction, plan, run, reason).await
}

async fn complete_run(transaction: &mut WriteTransaction, mut plan: Plan, run: Run, coins: Amount) -> ApiResult<()> {
    sqlx::query!("UPDATE recurring_runs SET status = 'succeeded', coin_amount = ? WHERE id = ?", coins, run.id)
        .execute(transaction.connection())
        .await?;
    plan.fail_count = 0;
    plan.store(transaction).await?;

    let coins = coins.to_decimal_string(transaction.state.catalog.get_decimals(&plan.symbol)?);
    let notification = build_notification(transaction, "recurring_bought", &plan, &run, ("coins", coins.into()))?;
    notifications::notify(transaction, plan.user_id, NewNotification { is_mailed: false, ..notification }).await
}

async fn fail_run(
    transaction: &mut WriteTransaction,
    mut plan: Plan,
    run: Run,
    reason: RunFailureReason,
) -> ApiResult<()> {
    sqlx::query!("UPDATE recurring_runs SET status = 'failed', failure_reason = ? WHERE id = ?", reason, run.id)
        .execute(transaction.connection())
        .await?;
    plan.fail_count += 1;
    if plan.status != PlanStatus::Active {
        // The plan was stopped while its charge was pending, so there is no retry to announce.
        return plan.store(transaction).await;
    }
    let kind = if plan.fail_count < MAX_FAIL_COUNT {
        plan.next_run_at = run.created_at + RETRY_DELAY;
        "recurring_failed"
    } else {
        plan.pause(PlanPauseReason::RepeatedFailures);
        "recurring_paused"
    };
    plan.store(transaction).await?;
    let notification = build_notification(transaction, kind, &plan, &run, ("reason", reason.to_string().into()))?;
    notifications::notify(transaction, plan.user_id, notification).await
}

fn build_notification(
    transaction: &WriteTransaction,
    kind: &'static str,
    plan: &Plan,
    run: &Run,
    outcome_argument: (&'static str, Argument),
) -> ApiResult<NewNotification> {
    let arguments = vec![
        ("name", transaction.state.catalog.get_asset(&plan.symbol)?.name.as_str().into()),
        ("symbol", plan.symbol.as_str().into()),
        ("amount", run.fiat_amount.to_usd_string().into()),
        outcome_argument,
    ];
    Ok(NewNotification { kind, arguments, link: "recurring".to_owned(), is_mailed: true })
}
