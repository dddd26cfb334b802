//! A changed password and a forgotten one.

use actix_web::{HttpRequest, HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    CurrentUser, VerifiedPassword,
    email_codes::{CodePurpose, mail_code, mark_email_confirmed, redeem_email_code},
    end_user_sessions, hash_new_password,
};
use crate::{
    api_keys,
    error::{ApiError, ApiResult},
    http::{Json, RateLimit, ServiceConfig, get_client_address},
    id::Id,
    mail, security,
    state::AppState,
    transaction::WriteTransaction,
    users::Email,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    current_password: String,
    /// 8 to 128 characters.
    new_password: String,
    /// A TOTP or recovery code. Required when two-factor authentication is on.
    totp_code: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct ForgotPasswordRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ResetPasswordRequest {
    email: String,
    /// From `POST /auth/password/forgot`.
    code: String,
    /// 8 to 128 characters.
    new_password: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(change_password).service(request_password_reset).service(reset_password);
}

/// Ends the user's other sessions and pauses withdrawals for 24 hours.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/password")]
async fn change_password(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    let is_unchanged = body.new_password == body.current_password;
    let password = VerifiedPassword::verify_by_user(&state, user.id, body.current_password).await?;
    if is_unchanged {
        return Err(ApiError::unprocessable("password_unchanged", "newPassword equals currentPassword"));
    }
    let password_hash = hash_new_password(body.new_password).await?;
    let mut transaction = password.begin_write(&state, body.totp_code.as_deref()).await?;
    replace_password(&mut transaction, user.id, &password_hash, Some(user.session_id)).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Mails a reset code. The response is the same whether or not the address has an account.
#[utoipa::path(security(()), responses((status = NO_CONTENT)))]
#[post("/auth/password/forgot")]
async fn request_password_reset(
    state: AppState,
    request: HttpRequest,
    Json(body): Json<ForgotPasswordRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.check(RateLimit::PasswordResetPerAddress, get_client_address(&request))?;
    mail_code(&state, Email::parse(&body.email)?.as_str(), CodePurpose::ResetPassword).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Ends every session and pauses withdrawals for 24 hours. It does not sign in, so a second factor still applies.
#[utoipa::path(security(()), responses((status = NO_CONTENT)))]
#[post("/auth/password/reset")]
async fn reset_password(
    state: AppState,
    request: HttpRequest,
    Json(body): Json<ResetPasswordRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.check(RateLimit::PasswordResetPerAddress, get_client_address(&request))?;
    let email = Email::parse(&body.email)?;
    let password_hash = hash_new_password(body.new_password).await?;
    let transaction = state.begin_write().await?;
    let (mut transaction, user_id) =
        redeem_email_code(transaction, email.as_str(), CodePurpose::ResetPassword, &body.code).await?;
    mark_email_confirmed(&mut transaction, user_id).await?;
    replace_password(&mut transaction, user_id, &password_hash, None).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn replace_password(
    transaction: &mut WriteTransaction,
    user_id: Id,
    password_hash: &str,
    kept_session_id: Option<Id>,
) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET password_hash = ? WHERE id = ?", password_hash, user_id)
        .execute(transaction.connection())
        .await?;
    end_user_sessions(transaction, user_id, kept_session_id).await?;
    api_keys::revoke_user_keys(transaction, user_id).await?;
    security::pause_withdrawals(transaction, user_id).await?;
    mail::enqueue_template(transaction, user_id, "password_changed", &Vec::new()).await
}
