//! A session alone cannot open a new way for value to leave the account: its user must have authenticated recently.

use actix_web::{HttpResponse, post};
use chrono::TimeDelta;
use serde::Deserialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use super::{CurrentUser, VerifiedPassword};
use crate::{
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    id::Id,
    state::AppState,
    time::Timestamp,
};

const MAX_AUTHENTICATION_AGE: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReauthenticationRequest {
    password: String,
    /// A TOTP or recovery code. Required when two-factor authentication is on.
    totp_code: Option<String>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(reauthenticate);
}

/// Lets this session, for 15 minutes, make the requests that were refused with 403 `reauthentication_required`.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/reauthenticate")]
async fn reauthenticate(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<ReauthenticationRequest>,
) -> ApiResult<HttpResponse> {
    let password = VerifiedPassword::verify_by_user(&state, user.id, body.password).await?;
    let mut transaction = password.begin_write(&state, body.totp_code.as_deref()).await?;
    sqlx::query!("UPDATE sessions SET reauthenticated_at = ? WHERE id = ?", transaction.now, user.session_id)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Call it after the action's other checks, so that the user is not asked for a password and then refused.
pub async fn check_recent_authentication(
    executor: impl SqliteExecutor<'_>,
    session_id: Id,
    now: Timestamp,
) -> ApiResult<()> {
    let cutoff = now - MAX_AUTHENTICATION_AGE;
    let session = sqlx::query!(
        "SELECT id FROM sessions WHERE id = ? AND coalesce(reauthenticated_at, created_at) > ?",
        session_id,
        cutoff
    )
    .fetch_optional(executor)
    .await?;
    if session.is_none() {
        let detail = format!("the session has not authenticated since {cutoff}; call POST /auth/reauthenticate");
        return Err(ApiError::forbidden("reauthentication_required", detail));
    }
    Ok(())
}
