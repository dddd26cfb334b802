//! Recovery for a user who has lost both the authenticator and the recovery codes.

use actix_web::{post, web::Path};
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;

use super::{
    User, get_user,
    staff_routes::{MAX_REASON_LENGTH, get_app_user},
};
use crate::{
    api_keys,
    auth::{self, CurrentUser},
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig, parse_text},
    id::Id,
    mail, security, staff_log,
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct TwoFactorResetRequest {
    /// For the audit log. The user does not see it.
    reason: String,
    /// An unused TOTP code of the calling admin.
    totp_code: String,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(reset_user_two_factor);
}

/// Switches the user's TOTP off, ends their sessions, revokes their API keys and pauses withdrawals for 24 hours.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = User)))]
#[post("/users/{id}/reset-two-factor")]
async fn reset_user_two_factor(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<TwoFactorResetRequest>,
) -> ApiResult<Json<User>> {
    let user_id = *id;
    let reason = parse_text("reason", &body.reason, MAX_REASON_LENGTH)?;
    let mut transaction = admin.begin_write(&state).await?;
    if !get_app_user(transaction.connection(), user_id).await?.two_factor_enabled {
        return Err(ApiError::conflict("two_factor_not_set_up", format!("user {user_id} has TOTP off")));
    }
    let mut transaction = auth::redeem_totp_code(transaction, admin.id, &body.totp_code).await?;

    auth::disable_totp(&mut transaction, user_id).await?;
    auth::end_user_sessions(&mut transaction, user_id, None).await?;
    api_keys::revoke_user_keys(&mut transaction, user_id).await?;
    security::pause_withdrawals(&mut transaction, user_id).await?;
    mail::enqueue_template(&mut transaction, user_id, "two_factor_reset", &Vec::new()).await?;

    let target = format!("user:{user_id}");
    let before = json!({ "twoFactorEnabled": true });
    let after = json!({ "twoFactorEnabled": false, "reason": reason });
    staff_log::record(&mut transaction, admin.id, "user.reset_two_factor", &target, &before, &after).await?;
    let user = get_user(transaction.connection(), user_id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}
