use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::{Identity, identity::fold_case};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    state::AppState,
    stream::{self, ServerMessage, Topic},
    time::Timestamp,
    transaction::WriteTransaction,
    uploads,
    users::{self, KycStatus},
};

/// A user's verification status, with the details of their latest submission.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KycState {
    pub status: KycStatus,
    pub rejection_reason: Option<String>,
    pub legal_name: Option<String>,
    #[schema(format = Date)]
    pub date_of_birth: Option<String>,
    pub submitted_at: Option<Timestamp>,
}

pub async fn get_kyc_state(executor: impl SqliteExecutor<'_>, user_id: Id) -> ApiResult<KycState> {
    sqlx::query_as!(
        KycState,
        r#"SELECT kyc_status AS "status: _", rejection_reason, legal_name AS "legal_name?",
                  date_of_birth AS "date_of_birth?", submitted_at AS "submitted_at?: _"
           FROM users LEFT JOIN kyc_submissions ON user_id = users.id
           WHERE users.id = ? ORDER BY kyc_submissions.id DESC LIMIT 1"#,
        user_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("user", user_id))
}

/// Queues `identity` for review, and returns the submission's id.
pub async fn submit_identity(state: &AppState, user_id: Id, identity: Identity) -> ApiResult<Id> {
    let id_photo = uploads::store_image(state, identity.id_photo).await?;
    let selfie = uploads::store_image(state, identity.selfie).await?;

    let mut transaction = state.begin_write().await?;
    check_can_submit(users::get_user(transaction.connection(), user_id).await?.kyc_status)?;
    let id_photo = id_photo.attach(&mut transaction);
    let selfie = selfie.attach(&mut transaction);
    let submission_id = sqlx::query_scalar!(
        r#"INSERT INTO kyc_submissions (user_id, legal_name, search_name, date_of_birth, id_photo, selfie, submitted_at)
           VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        user_id,
        identity.legal_name,
        fold_case(&identity.legal_name),
        identity.date_of_birth.to_string(),
        id_photo,
        selfie,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    set_kyc_status(&mut transaction, user_id, KycStatus::Pending).await?;
    transaction.commit().await?;
    Ok(submission_id)
}

pub(super) async fn set_kyc_status(
    transaction: &mut WriteTransaction,
    user_id: Id,
    status: KycStatus,
) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET kyc_status = ? WHERE id = ?", status, user_id)
        .execute(transaction.connection())
        .await?;
    users::publish_user(transaction, user_id).await?;
    stream::publish_change(transaction, user_id, "kyc");
    transaction.publish(Topic::Staff, ServerMessage::Changed { resource: "kyc" });
    Ok(())
}

fn check_can_submit(status: KycStatus) -> ApiResult<()> {
    let code = match status {
        KycStatus::None | KycStatus::Rejected => return Ok(()),
        KycStatus::Pending => "kyc_already_pending",
        KycStatus::Approved => "kyc_already_approved",
    };
    Err(ApiError::conflict(code, format!("kycStatus is {status:?}, expected None or Rejected")))
}
