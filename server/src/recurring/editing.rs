//! The changes that a user makes to plans.

use actix_web::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    plan::{Plan, PlanPauseReason, PlanStatus, RESOURCE, list_plan_ids},
    schedule::Frequency,
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    lite::{self, MIN_PURCHASE_USD},
    money::{Amount, DecimalString},
    payments, stream,
    transaction::WriteTransaction,
    users,
};

const MAX_PLAN_COUNT: usize = 30;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPlan {
    pub symbol: String,
    /// USD charged by each run, in whole cents. The fee comes out of it.
    pub fiat_amount: DecimalString,
    pub frequency: Frequency,
    pub payment_method_id: Id,
    /// Makes the first buy at once. By default it is one period from now.
    pub buy_now: Option<bool>,
}

/// Absent fields keep their values.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub(super) struct PlanUpdate {
    fiat_amount: Option<DecimalString>,
    /// A new frequency counts its periods from now.
    frequency: Option<Frequency>,
    payment_method_id: Option<Id>,
    /// `paused` pauses the plan and `active` resumes it.
    status: Option<PlanStatus>,
}

pub async fn insert_plan(transaction: &mut WriteTransaction, user_id: Id, request: &NewPlan) -> ApiResult<Id> {
    users::get_user(transaction.connection(), user_id).await?.check_can_move_money()?;
    let asset = transaction.state.catalog.get_tradable_asset(&request.symbol)?;
    let fiat_amount = parse_fiat_amount(transaction, request.fiat_amount)?;
    payments::get_usable_card(transaction, user_id, request.payment_method_id).await?;
    if list_plan_ids(transaction.connection(), user_id).await?.len() >= MAX_PLAN_COUNT {
        let detail = format!("a user can have {MAX_PLAN_COUNT} plans");
        return Err(ApiError::unprocessable("too_many_plans", detail).with_argument("maximum", MAX_PLAN_COUNT as i64));
    }

    let now = transaction.now;
    let next_run_at = if request.buy_now == Some(true) { now } else { request.frequency.get_next_run_time(now, now) };
    stream::publish_change(transaction, user_id, RESOURCE);
    let id = sqlx::query_scalar!(
        r#"INSERT INTO recurring_plans
               (user_id, symbol, fiat_amount, frequency, payment_method_id, status, next_run_at, anchor_at, created_at)
           VALUES (?1, ?2, ?3, ?4, ?5, 'active', ?6, ?7, ?7) RETURNING id AS "id!: Id""#,
        user_id,
        asset.symbol,
        fiat_amount,
        request.frequency,
        request.payment_method_id,
        next_run_at,
        now
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(id)
}

pub(super) async fn apply_update(
    transaction: &mut WriteTransaction,
    mut plan: Plan,
    update: PlanUpdate,
) -> ApiResult<()> {
    if let Some(fiat_amount) = update.fiat_amount {
        plan.fiat_amount = parse_fiat_amount(transaction, fiat_amount)?;
    }
    if let Some(frequency) = update.frequency.filter(|frequency| *frequency != plan.frequency) {
        plan.frequency = frequency;
        plan.anchor_at = transaction.now;
        plan.schedule_after(transaction.now);
    }
    if let Some(payment_method_id) = update.payment_method_id {
        payments::get_usable_card(transaction, plan.user_id, payment_method_id).await?;
        plan.payment_method_id = payment_method_id;
        if plan.pause_reason == Some(PlanPauseReason::CardRemoved) {
            plan.pause_reason = Some(PlanPauseReason::Requested);
        }
    }
    match (plan.status, update.status) {
        (_, Some(PlanStatus::Deleted)) => return Err(ApiError::invalid_request("status must be active or paused")),
        (PlanStatus::Active, Some(PlanStatus::Paused)) => plan.pause(PlanPauseReason::Requested),
        (PlanStatus::Paused, Some(PlanStatus::Active)) => resume_plan(transaction, &mut plan).await?,
        _ => {}
    }
    plan.store(transaction).await
}

/// Pauses the plans of a card that is being removed.
pub async fn pause_card_plans(transaction: &mut WriteTransaction, user_id: Id, payment_method_id: Id) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE recurring_plans SET status = 'paused', pause_reason = ?
         WHERE user_id = ? AND payment_method_id = ? AND status != 'deleted'",
        PlanPauseReason::CardRemoved,
        user_id,
        payment_method_id
    )
    .execute(transaction.connection())
    .await?;
    stream::publish_change(transaction, user_id, RESOURCE);
    Ok(())
}

/// Ends the plans of an account that is being deleted.
pub async fn delete_user_plans(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!("UPDATE recurring_plans SET status = 'deleted' WHERE user_id = ?", user_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

/// Resuming never buys by itself: the plan continues at its next scheduled time.
async fn resume_plan(transaction: &mut WriteTransaction, plan: &mut Plan) -> ApiResult<()> {
    users::get_user(transaction.connection(), plan.user_id).await?.check_can_move_money()?;
    match payments::get_usable_card(transaction, plan.user_id, plan.payment_method_id).await {
        Err(error) if error.status == StatusCode::NOT_FOUND => {
            let detail = format!("paymentMethodId {} was removed", plan.payment_method_id);
            return Err(ApiError::conflict("plan_card_removed", detail));
        }
        result => result?,
    };
    plan.status = PlanStatus::Active;
    plan.pause_reason = None;
    plan.fail_count = 0;
    plan.schedule_after(transaction.now);
    Ok(())
}

fn parse_fiat_amount(transaction: &WriteTransaction, input: DecimalString) -> ApiResult<Amount> {
    let amount = lite::parse_cents("fiatAmount", input)?;
    lite::check_minimum(amount, MIN_PURCHASE_USD)?;
    let maximum = transaction.state.config.lite_daily_limit_usd;
    if input > maximum {
        let detail = format!("fiatAmount must be at most {maximum} USD, got {input}");
        return Err(ApiError::unprocessable("above_daily_limit_usd", detail).with_argument("maximum", maximum));
    }
    Ok(amount)
}
