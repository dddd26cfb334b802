use serde::Serialize;
use serde_json::json;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::submission::set_kyc_status;
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    notifications::{self, NewNotification},
    staff_log,
    time::Timestamp,
    transaction::WriteTransaction,
    users::KycStatus,
};

/// A submission as an admin sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KycSubmission {
    pub id: Id,
    pub user_id: Id,
    pub email: String,
    pub country: String,
    pub legal_name: String,
    #[schema(format = Date)]
    pub date_of_birth: String,
    pub status: KycStatus,
    pub rejection_reason: Option<String>,
    pub submitted_at: Timestamp,
    pub reviewed_at: Option<Timestamp>,
}

pub enum Decision {
    Approve,
    /// The user reads `reason`.
    Reject {
        reason: String,
    },
}

/// Finds a submission of an account that is not deleted.
pub(super) async fn get_submission(executor: impl SqliteExecutor<'_>, submission_id: Id) -> ApiResult<KycSubmission> {
    sqlx::query_as!(
        KycSubmission,
        r#"SELECT submissions.id, user_id, email, country, legal_name, date_of_birth,
                  submissions.status AS "status: _", rejection_reason, submitted_at, reviewed_at AS "reviewed_at: _"
           FROM kyc_submissions AS submissions JOIN users ON users.id = user_id
           WHERE submissions.id = ? AND users.status != 'deleted'"#,
        submission_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("submission", submission_id))
}

/// Decides a pending submission, logs the decision and tells the user.
pub async fn review_submission(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    submission_id: Id,
    decision: Decision,
) -> ApiResult<KycSubmission> {
    let submission = get_submission(transaction.connection(), submission_id).await?;
    check_can_review(&submission, staff_id)?;
    let notification = build_notification(&decision);
    let (action, status, rejection_reason) = match decision {
        Decision::Approve => ("kyc.approve", KycStatus::Approved, None),
        Decision::Reject { reason } => ("kyc.reject", KycStatus::Rejected, Some(reason)),
    };

    sqlx::query!(
        "UPDATE kyc_submissions SET status = ?, rejection_reason = ?, reviewed_at = ? WHERE id = ?",
        status,
        rejection_reason,
        transaction.now,
        submission_id
    )
    .execute(transaction.connection())
    .await?;
    set_kyc_status(transaction, submission.user_id, status).await?;
    notifications::notify(transaction, submission.user_id, notification).await?;

    let before = json!({ "submissionId": submission_id, "kycStatus": submission.status });
    let after = json!({ "submissionId": submission_id, "kycStatus": status, "rejectionReason": rejection_reason });
    staff_log::record(transaction, staff_id, action, &format!("user:{}", submission.user_id), &before, &after).await?;
    Ok(KycSubmission { status, rejection_reason, reviewed_at: Some(transaction.now), ..submission })
}

fn check_can_review(submission: &KycSubmission, staff_id: Id) -> ApiResult<()> {
    let KycSubmission { id, status, user_id, .. } = submission;
    if *status != KycStatus::Pending {
        return Err(ApiError::conflict(
            "kyc_already_reviewed",
            format!("submission {id} is {status:?}, expected Pending"),
        ));
    }
    if *user_id == staff_id {
        return Err(ApiError::forbidden("kyc_own_submission", format!("submission {id} belongs to the caller")));
    }
    Ok(())
}

fn build_notification(decision: &Decision) -> NewNotification {
    let (kind, arguments, link) = match decision {
        Decision::Approve => ("kyc_approved", Vec::new(), "markets"),
        Decision::Reject { reason } => ("kyc_rejected", vec![("reason", reason.as_str().into())], "verify"),
    };
    NewNotification { kind, arguments, link: link.to_owned(), is_mailed: true }
}
