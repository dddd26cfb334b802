//! Confirmation of the account's e-mail address.

use actix_web::{HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    CurrentUser,
    email_codes::{CodePurpose, mail_code_to_user, mark_email_confirmed, redeem_email_code},
};
use crate::{
    error::ApiResult,
    http::{Json, ServiceConfig},
    state::AppState,
    users::{self, User},
};

#[derive(Deserialize, ToSchema)]
struct ConfirmEmailRequest {
    code: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(request_confirmation_code).service(confirm_email);
}

/// Mails a code that lasts 15 minutes, at most once a minute.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/email/code")]
async fn request_confirmation_code(state: AppState, user: CurrentUser) -> ApiResult<HttpResponse> {
    mail_code_to_user(&state, user.id, CodePurpose::ConfirmEmail).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// An address that is already confirmed is returned unchanged.
#[utoipa::path(responses((status = OK, body = User)))]
#[post("/auth/email/confirm")]
async fn confirm_email(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<ConfirmEmailRequest>,
) -> ApiResult<Json<User>> {
    let user = users::get_user(state.readers(), user.id).await?;
    if user.email_confirmed {
        return Ok(Json(user));
    }
    let transaction = state.begin_write().await?;
    let (mut transaction, user_id) =
        redeem_email_code(transaction, &user.email, CodePurpose::ConfirmEmail, &body.code).await?;
    let user = mark_email_confirmed(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}
