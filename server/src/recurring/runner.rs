//! Starts the runs that are due.

use futures_util::{StreamExt, stream};

use super::{
    outcome::{RunFailureReason, record_refused_run, settle_order_run},
    plan::{Plan, get_plan},
};
use crate::{
    error::ApiResult,
    id::Id,
    lite::{self, PlacedOrder, Terms},
    orders::{OrderSource, Side},
    payments,
    state::AppState,
    transaction::WriteTransaction,
    users,
};

const CONCURRENT_RUN_COUNT: usize = 8;

pub async fn run_due_plans(state: AppState) -> ApiResult<()> {
    let due_plans = sqlx::query!(
        r#"SELECT id AS "id!: Id", symbol FROM recurring_plans
           WHERE status = 'active' AND next_run_at <= ? ORDER BY next_run_at"#,
        state.now()
    )
    .fetch_all(state.readers())
    .await?;
    // A missing price, as just after a restart, is not the plan's failure. The plan stays due until there is one.
    let priced_plans = due_plans.iter().filter(|plan| state.prices.get_fresh_price(&plan.symbol, state.now()).is_ok());
    let plan_ids: Vec<Id> = priced_plans.map(|plan| plan.id).collect();
    stream::iter(plan_ids)
        .for_each_concurrent(CONCURRENT_RUN_COUNT, |plan_id| {
            let state = &state;
            async move {
                if let Err(error) = run_plan(state, plan_id).await {
                    tracing::warn!(%plan_id, %error, "recurring buy stays due");
                }
            }
        })
        .await;
    Ok(())
}

/// The order and the plan's next run time commit together, which is what makes a run happen once.
async fn run_plan(state: &AppState, plan_id: Id) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    let Some(plan) = claim_due_plan(&mut transaction, plan_id).await? else { return transaction.commit().await };
    let placed = match place_order(&mut transaction, &plan).await {
        Ok(placed) => placed,
        Err(error) => {
            drop(transaction);
            let Some(reason) = RunFailureReason::from_error_code(error.code) else { return Err(error) };
            return refuse_run(state, plan_id, reason).await;
        }
    };
    sqlx::query!(
        "INSERT INTO recurring_runs (plan_id, order_id, fiat_amount, status, created_at) VALUES (?, ?, ?, 'pending', ?)",
        plan.id,
        placed.order_id,
        plan.fiat_amount,
        transaction.now
    )
    .execute(transaction.connection())
    .await?;
    // The order can fail as it is placed, before its run exists.
    settle_order_run(&mut transaction, placed.order_id).await?;
    transaction.commit().await?;

    if let Some(payment_id) = placed.payment_id {
        payments::process_payment(state, payment_id).await;
    }
    Ok(())
}

async fn refuse_run(state: &AppState, plan_id: Id, reason: RunFailureReason) -> ApiResult<()> {
    let mut transaction = state.begin_write().await?;
    if let Some(plan) = claim_due_plan(&mut transaction, plan_id).await? {
        record_refused_run(&mut transaction, plan, reason).await?;
    }
    transaction.commit().await
}

/// Moves a due plan to its next period, and returns it if it may buy. A frozen or unverified account skips the period.
async fn claim_due_plan(transaction: &mut WriteTransaction, plan_id: Id) -> ApiResult<Option<Plan>> {
    let due_row = sqlx::query!(
        "SELECT id FROM recurring_plans WHERE id = ?1 AND status = 'active' AND next_run_at <= ?2
         AND NOT EXISTS (SELECT 1 FROM recurring_runs WHERE plan_id = ?1 AND status = 'pending')",
        plan_id,
        transaction.now
    )
    .fetch_optional(transaction.connection())
    .await?;
    if due_row.is_none() {
        return Ok(None);
    }
    let mut plan = get_plan(transaction.connection(), plan_id).await?;
    plan.schedule_after(transaction.now);
    plan.store(transaction).await?;
    let user = users::get_user(transaction.connection(), plan.user_id).await?;
    Ok(user.check_can_move_money().is_ok().then_some(plan))
}

async fn place_order(transaction: &mut WriteTransaction, plan: &Plan) -> ApiResult<PlacedOrder> {
    let card = payments::get_usable_card(transaction, plan.user_id, plan.payment_method_id).await?;
    let card_rate = users::get_user(transaction.connection(), plan.user_id).await?.fee_schedule.card_rate;
    let price = transaction.state.prices.get_fresh_price(&plan.symbol, transaction.now)?;
    let decimals = transaction.state.catalog.get_decimals(&plan.symbol)?;
    let terms = Terms::new(Side::Buy, price, card_rate.0, decimals).with_fiat_amount(plan.fiat_amount)?;
    terms.check_minimums()?;
    lite::place_order(transaction, plan.user_id, &plan.symbol, terms, Some(card), OrderSource::Recurring).await
}
