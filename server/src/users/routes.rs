use actix_web::{get, patch};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{UiMode, User, get_user, publish_user};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    i18n::Language,
    state::AppState,
};

pub const DISPLAY_FIATS: [&str; 15] =
    ["USD", "EUR", "GBP", "AUD", "BRL", "CAD", "CHF", "CNY", "INR", "JPY", "KRW", "MXN", "RUB", "TRY", "VND"];

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct SettingsUpdate {
    ui_mode: Option<UiMode>,
    fiat: Option<String>,
    language: Option<Language>,
    email_notifications: Option<bool>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_me).service(update_settings);
}

#[utoipa::path(responses((status = OK, body = User)))]
#[get("/me")]
async fn get_me(state: AppState, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(get_user(state.readers(), user.id).await?))
}

#[utoipa::path(responses((status = OK, body = User)))]
#[patch("/me")]
async fn update_settings(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<SettingsUpdate>,
) -> ApiResult<Json<User>> {
    let fiat = body.fiat.as_deref().map(parse_fiat).transpose()?;
    let mut transaction = state.begin_write().await?;
    sqlx::query!(
        "UPDATE users SET ui_mode = coalesce(?, ui_mode), fiat = coalesce(?, fiat),
             language = coalesce(?, language), email_notifications = coalesce(?, email_notifications)
         WHERE id = ?",
        body.ui_mode,
        fiat,
        body.language,
        body.email_notifications,
        user.id
    )
    .execute(transaction.connection())
    .await?;
    let user = publish_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}

fn parse_fiat(text: &str) -> ApiResult<&'static str> {
    let fiat = DISPLAY_FIATS.into_iter().find(|code| code.eq_ignore_ascii_case(text.trim()));
    fiat.ok_or_else(|| {
        ApiError::unprocessable("unknown_fiat", format!("fiat {text:?} is not one of {DISPLAY_FIATS:?}"))
    })
}
