use actix_web::{
    HttpResponse, get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};

use super::{
    Decision,
    identity::fold_case,
    review::{KycSubmission, get_submission},
    review_submission,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, ServiceConfig, build_search_pattern, parse_text},
    id::Id,
    staff_log,
    state::AppState,
    uploads::{self, ImageFile},
    users::{self, KycStatus},
};

const MAX_REASON_LENGTH: usize = 500;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SubmissionFilter {
    /// `pending` by default.
    status: Option<KycStatus>,
    /// Part of an e-mail address or a legal name.
    search: Option<String>,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum KycPhoto {
    IdPhoto,
    Selfie,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct KycRejection {
    /// Shown to the user.
    reason: String,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes
        .service(list_kyc_submissions)
        .service(get_kyc_submission)
        .service(get_kyc_photo)
        .service(approve_kyc_submission)
        .service(reject_kyc_submission);
}

/// The submissions with one status, oldest first.
#[utoipa::path(params(SubmissionFilter, PageQuery), responses((status = OK, body = Page<KycSubmission>)))]
#[get("/kyc")]
async fn list_kyc_submissions(
    state: AppState,
    filter: Query<SubmissionFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<KycSubmission>>> {
    let after_id = if page.cursor.is_some() { page.get_before_id()? } else { Id(0) };
    let term = filter.search.as_deref().unwrap_or_default().trim();
    let searched_user_id = users::find_searched_user_id(state.readers(), term).await?;
    let submissions = sqlx::query_as!(
        KycSubmission,
        r#"SELECT submissions.id, user_id, email, country, legal_name, date_of_birth,
                  submissions.status AS "status: _", rejection_reason, submitted_at, reviewed_at AS "reviewed_at: _"
           FROM kyc_submissions AS submissions JOIN users ON users.id = user_id
           WHERE submissions.id IN (
               SELECT id FROM kyc_submissions INDEXED BY kyc_submissions_by_user
               WHERE user_id = ?1 AND status = ?2 AND id > ?3
               UNION ALL
               SELECT * FROM (
                   SELECT rowid FROM kyc_search WHERE ?1 IS NULL AND status GLOB ?2 AND rowid > ?3 AND text GLOB ?4
                   ORDER BY rowid LIMIT ?5
               )
           )
           ORDER BY submissions.id LIMIT ?5"#,
        searched_user_id,
        filter.status.unwrap_or(KycStatus::Pending),
        after_id,
        build_search_pattern(&fold_case(term)),
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(page.build_page(submissions, |submission| submission.id)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = KycSubmission)))]
#[get("/kyc/{id}")]
async fn get_kyc_submission(state: AppState, id: Path<Id>) -> ApiResult<Json<KycSubmission>> {
    Ok(Json(get_submission(state.readers(), *id).await?))
}

/// One of a submission's two photos. The view is in the staff log before the photo is sent.
#[utoipa::path(
    params(("id" = String, Path), ("photo" = inline(KycPhoto), Path)),
    responses((status = OK, content((ImageFile = "image/jpeg"), (ImageFile = "image/png"))))
)]
#[get("/kyc/{id}/photos/{photo}")]
async fn get_kyc_photo(state: AppState, admin: CurrentUser, path: Path<(Id, KycPhoto)>) -> ApiResult<HttpResponse> {
    let (submission_id, photo) = path.into_inner();
    let mut transaction = state.begin_write().await?;
    let row = sqlx::query!("SELECT user_id, id_photo, selfie FROM kyc_submissions WHERE id = ?", submission_id)
        .fetch_optional(transaction.connection())
        .await?
        .ok_or_else(|| ApiError::not_found("submission", submission_id))?;
    let view = json!({ "submissionId": submission_id, "photo": photo });
    staff_log::record(&mut transaction, admin.id, "kyc.view_photo", &format!("user:{}", row.user_id), &(), &view)
        .await?;
    transaction.commit().await?;

    let file_name = match photo {
        KycPhoto::IdPhoto => row.id_photo,
        KycPhoto::Selfie => row.selfie,
    };
    uploads::serve_image(&state, &file_name).await
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = KycSubmission)))]
#[post("/kyc/{id}/approve")]
async fn approve_kyc_submission(state: AppState, admin: CurrentUser, id: Path<Id>) -> ApiResult<Json<KycSubmission>> {
    commit_decision(&state, admin.id, *id, Decision::Approve).await
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = KycSubmission)))]
#[post("/kyc/{id}/reject")]
async fn reject_kyc_submission(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<KycRejection>,
) -> ApiResult<Json<KycSubmission>> {
    let reason = parse_text("reason", &body.reason, MAX_REASON_LENGTH)?;
    commit_decision(&state, admin.id, *id, Decision::Reject { reason }).await
}

async fn commit_decision(
    state: &AppState,
    staff_id: Id,
    submission_id: Id,
    decision: Decision,
) -> ApiResult<Json<KycSubmission>> {
    let mut transaction = state.begin_write().await?;
    let submission = review_submission(&mut transaction, staff_id, submission_id, decision).await?;
    transaction.commit().await?;
    Ok(Json(submission))
}
