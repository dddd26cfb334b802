use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::schedule::Frequency;
use crate::{
    error::{ApiError, ApiResult},
    id::{Id, serialize_row_ids},
    money::Amount,
    stream,
    time::Timestamp,
    transaction::WriteTransaction,
};

/// The name under which clients are told of changes.
pub(super) const RESOURCE: &str = "recurring";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub(super) enum PlanStatus {
    Active,
    Paused,
    Deleted,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub(super) enum PlanPauseReason {
    Requested,
    RepeatedFailures,
    CardRemoved,
}

/// A row of `recurring_plans`.
pub(super) struct Plan {
    pub id: Id,
    pub user_id: Id,
    pub symbol: String,
    pub fiat_amount: Amount,
    pub frequency: Frequency,
    pub payment_method_id: Id,
    pub status: PlanStatus,
    pub pause_reason: Option<PlanPauseReason>,
    pub fail_count: i64,
    pub anchor_at: Timestamp,
    pub next_run_at: Timestamp,
    pub created_at: Timestamp,
}

impl Plan {
    /// Moves the next run to the first scheduled time after `now`.
    pub fn schedule_after(&mut self, now: Timestamp) {
        self.next_run_at = self.frequency.get_next_run_time(self.anchor_at, now);
    }

    pub fn pause(&mut self, reason: PlanPauseReason) {
        self.status = PlanStatus::Paused;
        self.pause_reason = Some(reason);
    }

    pub async fn store(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE recurring_plans SET fiat_amount = ?, frequency = ?, payment_method_id = ?, status = ?,
                 pause_reason = ?, fail_count = ?, anchor_at = ?, next_run_at = ?
             WHERE id = ?",
            self.fiat_amount,
            self.frequency,
            self.payment_method_id,
            self.status,
            self.pause_reason,
            self.fail_count,
            self.anchor_at,
            self.next_run_at,
            self.id
        )
        .execute(transaction.connection())
        .await?;
        stream::publish_change(transaction, self.user_id, RESOURCE);
        Ok(())
    }
}

pub(super) async fn get_plan(executor: impl SqliteExecutor<'_>, id: Id) -> ApiResult<Plan> {
    read_plans(executor, &[id]).await?.pop().ok_or_else(|| ApiError::not_found("plan", id))
}

/// In the order of `ids`.
pub(super) async fn read_plans(executor: impl SqliteExecutor<'_>, ids: &[Id]) -> ApiResult<Vec<Plan>> {
    let query = sqlx::query_as!(
        Plan,
        r#"SELECT plans.id, user_id, symbol, fiat_amount, frequency AS "frequency: _", payment_method_id,
                  status AS "status: _", pause_reason AS "pause_reason: _", fail_count, anchor_at, next_run_at,
                  created_at
           FROM jsonb_each(?) CROSS JOIN recurring_plans AS plans ON plans.id = value ORDER BY key"#,
        serialize_row_ids(ids)?
    );
    Ok(query.fetch_all(executor).await?)
}

/// Refuses a plan that is deleted or belongs to another user.
pub(super) async fn get_user_plan(executor: impl SqliteExecutor<'_>, user_id: Id, id: Id) -> ApiResult<Plan> {
    let plan = get_plan(executor, id).await?;
    if plan.user_id != user_id || plan.status == PlanStatus::Deleted {
        return Err(ApiError::not_found("plan", id));
    }
    Ok(plan)
}

/// The user's plans that are not deleted, newest first.
pub(super) async fn list_plan_ids(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<Vec<Id>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM recurring_plans WHERE user_id = ? AND status != 'deleted' ORDER BY id DESC"#,
        user_id
    )
    .fetch_all(executor)
    .await?;
    Ok(ids)
}
