use actix_web::{
    HttpResponse, delete, get, patch, post,
    web::{Path, Query},
};
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    editing::{NewPlan, PlanUpdate, apply_update, insert_plan},
    outcome::{RunFailureReason, RunStatus},
    plan::{PlanPauseReason, PlanStatus, get_user_plan, list_plan_ids, read_plans},
    schedule::Frequency,
};
use crate::{
    auth::{CurrentUser, VerifiedUser},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, ServiceConfig},
    id::{Id, serialize_row_ids},
    idempotency::IdempotencyKey,
    money::{Amount, DecimalString},
    state::AppState,
    time::Timestamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecurringBuy {
    id: Id,
    user_id: Id,
    symbol: String,
    /// USD charged by each run.
    fiat_amount: DecimalString,
    frequency: Frequency,
    payment_method_id: Id,
    status: PlanStatus,
    pause_reason: Option<PlanPauseReason>,
    /// Failed runs in a row.
    fail_count: i64,
    /// It applies only while the plan is active.
    next_run_at: Timestamp,
    /// USD charged by all successful runs.
    total_fiat_amount: DecimalString,
    total_coin_amount: DecimalString,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecurringRun {
    id: Id,
    /// Null when the run was refused before an order existed.
    order_id: Option<Id>,
    status: RunStatus,
    failure_reason: Option<RunFailureReason>,
    fiat_amount: DecimalString,
    /// Zero unless the run succeeded.
    coin_amount: DecimalString,
    created_at: Timestamp,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_plans).service(create_plan).service(update_plan).service(delete_plan).service(list_plan_runs);
}

/// The user's plans, newest first.
#[utoipa::path(responses((status = OK, body = Page<RecurringBuy>)))]
#[get("/recurring")]
async fn list_plans(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<RecurringBuy>>> {
    let ids = list_plan_ids(state.readers(), user.id).await?;
    Ok(Json(Page::complete(read_recurring_buys(&state, &ids).await?)))
}

#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = RecurringBuy)))]
#[post("/recurring")]
async fn create_plan(
    state: AppState,
    user: VerifiedUser,
    key: IdempotencyKey,
    Json(body): Json<NewPlan>,
) -> ApiResult<Json<RecurringBuy>> {
    let request = key.bind(user.id, &body)?;
    let mut transaction = state.begin_write().await?;
    let id = match request.find_result(&mut transaction).await? {
        Some(first_id) => first_id,
        None => {
            let id = insert_plan(&mut transaction, user.id, &body).await?;
            request.store_result(&mut transaction, &id).await?;
            id
        }
    };
    transaction.commit().await?;
    read_recurring_buy(&state, id).await.map(Json)
}

/// Edits, pauses or resumes a plan.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = RecurringBuy)))]
#[patch("/recurring/{id}")]
async fn update_plan(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    Json(body): Json<PlanUpdate>,
) -> ApiResult<Json<RecurringBuy>> {
    let mut transaction = state.begin_write().await?;
    let plan = get_user_plan(transaction.connection(), user.id, *id).await?;
    apply_update(&mut transaction, plan, body).await?;
    transaction.commit().await?;
    read_recurring_buy(&state, *id).await.map(Json)
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/recurring/{id}")]
async fn delete_plan(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let mut plan = get_user_plan(transaction.connection(), user.id, *id).await?;
    plan.status = PlanStatus::Deleted;
    plan.store(&mut transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// A plan's runs, newest first.
#[utoipa::path(params(("id" = String, Path), PageQuery), responses((status = OK, body = Page<RecurringRun>)))]
#[get("/recurring/{id}/runs")]
async fn list_plan_runs(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<RecurringRun>>> {
    let plan = get_user_plan(state.readers(), user.id, *id).await?;
    let decimals = state.catalog.get_decimals(&plan.symbol)?;
    let runs = sqlx::query!(
        r#"SELECT id AS "id!: Id", order_id AS "order_id: Id", status AS "status: RunStatus",
                  failure_reason AS "failure_reason: RunFailureReason", fiat_amount, coin_amount, created_at
           FROM recurring_runs WHERE plan_id = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        plan.id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .map(|row| RecurringRun {
        id: row.id,
        order_id: row.order_id,
        status: row.status,
        failure_reason: row.failure_reason,
        fiat_amount: Amount(row.fiat_amount).to_usd_string(),
        coin_amount: Amount(row.coin_amount).to_decimal_string(decimals),
        created_at: row.created_at.into(),
    })
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(runs, |run| run.id)))
}

async fn read_recurring_buy(state: &AppState, id: Id) -> ApiResult<RecurringBuy> {
    read_recurring_buys(state, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("plan", id))
}

/// In the order of `ids`, each of which must be a plan's.
async fn read_recurring_buys(state: &AppState, ids: &[Id]) -> ApiResult<Vec<RecurringBuy>> {
    let plans = read_plans(state.readers(), ids).await?;
    let plan_totals = sqlx::query!(
        r#"SELECT coalesce(sum(fiat_amount), 0) AS "fiat!: Amount", coalesce(sum(coin_amount), 0) AS "coins!: Amount"
           FROM jsonb_each(?) LEFT JOIN recurring_runs ON plan_id = value AND status = 'succeeded'
           GROUP BY key ORDER BY key"#,
        serialize_row_ids(ids)?
    )
    .fetch_all(state.readers())
    .await?;
    let mut recurring_buys = Vec::new();
    for (plan, totals) in plans.into_iter().zip(plan_totals) {
        recurring_buys.push(RecurringBuy {
            id: plan.id,
            user_id: plan.user_id,
            fiat_amount: plan.fiat_amount.to_usd_string(),
            frequency: plan.frequency,
            payment_method_id: plan.payment_method_id,
            status: plan.status,
            pause_reason: plan.pause_reason,
            fail_count: plan.fail_count,
            next_run_at: plan.next_run_at,
            total_fiat_amount: totals.fiat.to_usd_string(),
            total_coin_amount: totals.coins.to_decimal_string(state.catalog.get_decimals(&plan.symbol)?),
            symbol: plan.symbol,
            created_at: plan.created_at,
        });
    }
    Ok(recurring_buys)
}
