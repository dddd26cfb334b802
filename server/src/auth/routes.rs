use actix_web::{HttpRequest, HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    CurrentUser, SessionTokens, VerifiedPassword,
    devices::{DeviceDescription, mail_new_device, register_device},
    end_session, hash_new_password,
    sessions::refresh_session,
    start_session,
};
use crate::{
    countries,
    error::{ApiError, ApiResult},
    http::{Json, RateLimit, ServiceConfig, get_client_address},
    i18n::Language,
    state::AppState,
    users::{self, Email, NewUser, Role},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    email: String,
    /// 8 to 128 characters.
    password: String,
    /// The country of residence, as an ISO 3166-1 alpha-2 code.
    country: String,
    /// Whether the person is a US citizen or resident.
    us_declared: bool,
    #[serde(flatten)]
    device: DeviceDescription,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInRequest {
    email: String,
    password: String,
    /// Where the device is, as an ISO 3166-1 alpha-2 code.
    device_country: Option<String>,
    /// A TOTP or recovery code. Without it an account with TOTP on answers 403 `totp_required`.
    totp_code: Option<String>,
    #[serde(flatten)]
    device: DeviceDescription,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(sign_up).service(sign_in).service(refresh_tokens).service(sign_out);
    super::devices::configure_routes(routes);
    super::email_routes::configure_routes(routes);
    super::password_routes::configure_routes(routes);
    super::reauthentication::configure_routes(routes);
    super::two_factor_routes::configure_routes(routes);
}

/// Creates an account, whose language is the request's `Accept-Language`.
#[utoipa::path(security(()), responses((status = OK, body = SessionTokens)))]
#[post("/auth/signup")]
async fn sign_up(
    state: AppState,
    request: HttpRequest,
    Json(body): Json<SignUpRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let ip_address = get_client_address(&request);
    state.rate_limits.check(RateLimit::SignUpPerAddress, ip_address)?;
    if body.us_declared {
        return Err(ApiError::forbidden("us_not_allowed", "usDeclared is true"));
    }
    countries::check_not_us("country", &body.country)?;
    let country = countries::get_country(state.readers(), &body.country).await?;
    if !country.allowed {
        return Err(ApiError::forbidden("country_not_allowed", format!("country {} is not served", country.iso2)));
    }
    let user = NewUser {
        email: Email::parse(&body.email)?,
        password_hash: hash_new_password(body.password).await?,
        country: country.iso2,
        language: Language::from_request(&request),
        role: Role::User,
    };

    let mut transaction = state.begin_write().await?;
    let user_id = users::insert_user(&mut transaction, &user).await?;
    let tokens = start_session(&mut transaction, user_id).await?;
    register_device(&mut transaction, &tokens, &body.device, ip_address).await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}

#[utoipa::path(security(()), responses((status = OK, body = SessionTokens)))]
#[post("/auth/login")]
async fn sign_in(
    state: AppState,
    request: HttpRequest,
    Json(body): Json<SignInRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let ip_address = get_client_address(&request);
    state.rate_limits.check(RateLimit::SignInPerAddress, ip_address)?;
    if let Some(device_country) = &body.device_country {
        countries::check_not_us("deviceCountry", device_country)?;
    }
    let password = VerifiedPassword::verify_by_email(&state, &Email::parse(&body.email)?, body.password).await?;

    let mut transaction = password.begin_write(&state, body.totp_code.as_deref()).await?;
    let tokens = start_session(&mut transaction, password.user_id).await?;
    let is_new_device = register_device(&mut transaction, &tokens, &body.device, ip_address).await?;
    if is_new_device {
        mail_new_device(&mut transaction, &tokens.user, &body.device, ip_address).await?;
    }
    transaction.commit().await?;
    Ok(Json(tokens))
}

#[utoipa::path(security(()), responses((status = OK, body = SessionTokens)))]
#[post("/auth/refresh")]
async fn refresh_tokens(
    state: AppState,
    request: HttpRequest,
    Json(body): Json<RefreshRequest>,
) -> ApiResult<Json<SessionTokens>> {
    state.rate_limits.check(RateLimit::RefreshPerAddress, get_client_address(&request))?;
    Ok(Json(refresh_session(&state, &body.refresh_token).await?))
}

#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
async fn sign_out(state: AppState, user: CurrentUser) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    end_session(&mut transaction, user.session_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
