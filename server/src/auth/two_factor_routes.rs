use actix_web::{HttpResponse, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    CurrentUser, VerifiedPassword, disable_totp,
    email_codes::{CodePurpose, mail_code_to_user, mark_email_confirmed, redeem_email_code},
    end_user_sessions,
    recovery_codes::replace_recovery_codes,
    totp::{TotpSetup, create_secret},
    two_factor::{redeem_second_factor, set_two_factor_enabled},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    id::Id,
    mail, security,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, Role, User},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TwoFactorSetupRequest {
    password: String,
    /// From `POST /auth/two-factor/email-code`. Staff accounts need none.
    email_code: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct EnableTwoFactorRequest {
    /// A code of the new secret.
    code: String,
}

#[derive(Deserialize, ToSchema)]
struct TwoFactorCredentials {
    password: String,
    /// A TOTP code or a recovery code.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecoveryCodes {
    /// Returned only once.
    recovery_codes: Vec<String>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes
        .service(request_two_factor_email_code)
        .service(set_up_two_factor)
        .service(enable_two_factor)
        .service(disable_two_factor)
        .service(regenerate_recovery_codes);
}

#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/two-factor/email-code")]
async fn request_two_factor_email_code(state: AppState, user: CurrentUser) -> ApiResult<HttpResponse> {
    mail_code_to_user(&state, user.id, CodePurpose::SetUpTwoFactor).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Creates a secret, which applies after `POST /auth/two-factor/enable`.
///
/// TOTP replaces the mailed code of a send, so a password alone must not be enough to set it up.
#[utoipa::path(responses((status = OK, body = TotpSetup)))]
#[post("/auth/two-factor/setup")]
async fn set_up_two_factor(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<TwoFactorSetupRequest>,
) -> ApiResult<Json<TotpSetup>> {
    let user = users::get_user(state.readers(), user.id).await?;
    check_two_factor_disabled(&user)?;
    let password = VerifiedPassword::verify_by_user(&state, user.id, body.password).await?;
    let mut transaction = password.begin_write(&state, None).await?;
    if user.role == Role::User {
        let email_code = body.email_code.unwrap_or_default();
        (transaction, _) =
            redeem_email_code(transaction, &user.email, CodePurpose::SetUpTwoFactor, &email_code).await?;
        mark_email_confirmed(&mut transaction, user.id).await?;
    }
    let setup = create_secret(&mut transaction, user.id, &user.email).await?;
    transaction.commit().await?;
    Ok(Json(setup))
}

/// Switches TOTP on and ends the user's other sessions.
#[utoipa::path(responses((status = OK, body = RecoveryCodes)))]
#[post("/auth/two-factor/enable")]
async fn enable_two_factor(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<EnableTwoFactorRequest>,
) -> ApiResult<Json<RecoveryCodes>> {
    let mut transaction = user.begin_write(&state).await?;
    check_two_factor_disabled(&users::get_user(transaction.connection(), user.id).await?)?;
    let mut transaction = redeem_second_factor(transaction, user.id, &body.code).await?;
    set_two_factor_enabled(&mut transaction, user.id, true).await?;
    let recovery_codes = replace_recovery_codes(&mut transaction, user.id).await?;
    end_user_sessions(&mut transaction, user.id, Some(user.session_id)).await?;
    mail::enqueue_template(&mut transaction, user.id, "two_factor_enabled", &Vec::new()).await?;
    transaction.commit().await?;
    Ok(Json(RecoveryCodes { recovery_codes }))
}

/// Switches TOTP off and pauses withdrawals for 24 hours.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/two-factor/disable")]
async fn disable_two_factor(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<TwoFactorCredentials>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_two_factor_change(&state, user.id, body).await?;
    disable_totp(&mut transaction, user.id).await?;
    security::pause_withdrawals(&mut transaction, user.id).await?;
    mail::enqueue_template(&mut transaction, user.id, "two_factor_disabled", &Vec::new()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Replaces every recovery code.
#[utoipa::path(responses((status = OK, body = RecoveryCodes)))]
#[post("/auth/two-factor/recovery-codes")]
async fn regenerate_recovery_codes(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<TwoFactorCredentials>,
) -> ApiResult<Json<RecoveryCodes>> {
    let mut transaction = begin_two_factor_change(&state, user.id, body).await?;
    let recovery_codes = replace_recovery_codes(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(RecoveryCodes { recovery_codes }))
}

async fn begin_two_factor_change(
    state: &AppState,
    user_id: Id,
    credentials: TwoFactorCredentials,
) -> ApiResult<WriteTransaction> {
    let password = VerifiedPassword::verify_by_user(state, user_id, credentials.password).await?;
    let mut transaction = password.begin_write(state, Some(&credentials.code)).await?;
    if !users::get_user(transaction.connection(), user_id).await?.two_factor_enabled {
        return Err(ApiError::conflict("two_factor_not_set_up", "twoFactorEnabled is false"));
    }
    Ok(transaction)
}

fn check_two_factor_disabled(user: &User) -> ApiResult<()> {
    if user.two_factor_enabled {
        return Err(ApiError::conflict("two_factor_already_enabled", "twoFactorEnabled is true"));
    }
    Ok(())
}
