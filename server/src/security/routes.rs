use actix_web::{get, put};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{SECURITY_DELAY, SecurityStatus, get_status, publish_status};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, RateLimit, ServiceConfig},
    mail,
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
struct AllowlistUpdate {
    enabled: bool,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_security_status).service(update_allowlist);
}

#[utoipa::path(responses((status = OK, body = SecurityStatus)))]
#[get("/me/security")]
async fn get_security_status(state: AppState, user: CurrentUser) -> ApiResult<Json<SecurityStatus>> {
    Ok(Json(get_status(state.readers(), user.id, state.now()).await?))
}

/// Limits sends to address-book entries older than 24 hours. Switching it off takes effect after 24 hours.
#[utoipa::path(responses((status = OK, body = SecurityStatus)))]
#[put("/me/allowlist")]
async fn update_allowlist(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<AllowlistUpdate>,
) -> ApiResult<Json<SecurityStatus>> {
    state.rate_limits.check(RateLimit::AllowlistChangePerUser, user.id)?;
    let mut transaction = user.begin_write(&state).await?;
    let now = transaction.now;
    let result = sqlx::query!(
        "UPDATE users SET allowlist_enabled = ?1, allowlist_ends_at = ?2 WHERE id = ?3 AND allowlist_enabled != ?1",
        body.enabled,
        (!body.enabled).then_some(now + SECURITY_DELAY),
        user.id
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() == 1 && !body.enabled {
        mail::enqueue_template(&mut transaction, user.id, "allowlist_disabled", &Vec::new()).await?;
    }
    publish_status(&mut transaction, user.id);
    let status = get_status(transaction.connection(), user.id, now).await?;
    transaction.commit().await?;
    Ok(Json(status))
}
