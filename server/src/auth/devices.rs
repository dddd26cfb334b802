//! The devices on which an account is signed in.

use std::net::IpAddr;

use actix_web::{HttpResponse, delete, get, web::Path};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{CurrentUser, SessionTokens, codes::compute_digest, end_session, sessions::REFRESH_TOKEN_LIFETIME};
use crate::{
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig},
    i18n::translate,
    id::Id,
    mail,
    state::AppState,
    stream,
    time::Timestamp,
    transaction::WriteTransaction,
    users::User,
};

const MAX_NAME_LENGTH: usize = 60;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceDescription {
    /// A random value that the client keeps. Without it every sign-in counts as one from a new device.
    device_id: Option<String>,
    /// Shown in the list of devices, cut to 60 characters.
    device_name: Option<String>,
}

impl DeviceDescription {
    /// The name as one line of printable text. An unusual name never fails a sign-in.
    fn find_name(&self) -> Option<String> {
        let characters = self.device_name.as_deref()?.chars().filter(|character| !character.is_control());
        let name = characters.take(MAX_NAME_LENGTH).collect::<String>().trim().to_owned();
        (!name.is_empty()).then_some(name)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceSession {
    id: Id,
    device_name: Option<String>,
    /// The address from which the device signed in.
    ip_address: Option<String>,
    is_current: bool,
    created_at: Timestamp,
    /// The last token refresh, which a device in use makes every 15 minutes.
    last_active_at: Timestamp,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_sessions).service(revoke_session);
}

/// Records the device of a new session, and returns whether the account had not used it before.
pub async fn register_device(
    transaction: &mut WriteTransaction,
    session: &SessionTokens,
    device: &DeviceDescription,
    ip_address: IpAddr,
) -> ApiResult<bool> {
    let device_id = device.device_id.as_deref().filter(|id| !id.is_empty());
    let device_digest = device_id.map(|id| compute_digest(&transaction.state.config, "device id", id));
    sqlx::query!(
        "UPDATE sessions SET device_digest = ?, device_name = ?, ip_address = ? WHERE id = ?",
        device_digest,
        device.find_name(),
        ip_address.to_string(),
        session.session_id
    )
    .execute(transaction.connection())
    .await?;
    stream::publish_change(transaction, session.user.id, "sessions");

    let Some(device_digest) = device_digest else { return Ok(true) };
    let result = sqlx::query!(
        "INSERT INTO known_devices (user_id, device_digest) VALUES (?, ?) ON CONFLICT DO NOTHING",
        session.user.id,
        device_digest
    )
    .execute(transaction.connection())
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn mail_new_device(
    transaction: &mut WriteTransaction,
    user: &User,
    device: &DeviceDescription,
    ip_address: IpAddr,
) -> ApiResult<()> {
    let name = device.find_name().unwrap_or_else(|| translate(user.language, "unknown-device", &Vec::new()));
    let arguments = vec![
        ("device", name.into()),
        ("ipAddress", ip_address.to_string().into()),
        ("time", transaction.now.to_date_time().format("%Y-%m-%d %H:%M UTC").to_string().into()),
    ];
    mail::enqueue_template(transaction, user.id, "new_device", &arguments).await
}

/// The signed-in devices: the caller's first, then by last activity.
#[utoipa::path(responses((status = OK, body = Page<DeviceSession>)))]
#[get("/auth/sessions")]
async fn list_sessions(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<DeviceSession>>> {
    let sessions = sqlx::query_as!(
        DeviceSession,
        r#"SELECT id AS "id!", device_name, ip_address, id = ?1 AS "is_current!: bool", created_at,
                  refreshed_at AS last_active_at
           FROM sessions WHERE user_id = ?2 AND refreshed_at > ?3 ORDER BY id = ?1 DESC, refreshed_at DESC, id DESC"#,
        user.session_id,
        user.id,
        state.now() - REFRESH_TOKEN_LIFETIME
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(Page::complete(sessions)))
}

/// Signs a device out. Its next sign-in counts as one from a new device.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/auth/sessions/{id}")]
async fn revoke_session(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let device_digest =
        sqlx::query_scalar!("SELECT device_digest FROM sessions WHERE id = ? AND user_id = ?", *id, user.id)
            .fetch_optional(transaction.connection())
            .await?
            .ok_or_else(|| ApiError::not_found("session", *id))?;
    sqlx::query!("DELETE FROM known_devices WHERE user_id = ? AND device_digest = ?", user.id, device_digest)
        .execute(transaction.connection())
        .await?;
    end_session(&mut transaction, *id).await?;
    stream::publish_change(&mut transaction, user.id, "sessions");
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
