use std::ops::Deref;

use actix_web::{
    FromRequest, HttpMessage, HttpRequest,
    body::BoxBody,
    dev::{Payload, ServiceRequest, ServiceResponse},
    http::{Method, header::AUTHORIZATION},
    middleware::Next,
};
use futures_util::future::LocalBoxFuture;
use sqlx::SqliteExecutor;

use crate::{
    api_keys,
    error::{ApiError, ApiResult},
    id::Id,
    state::AppState,
    transaction::WriteTransaction,
    users::{self, KycStatus, Role, UserStatus},
};

/// The signed-in caller. Taking it as a handler parameter makes the route require a session.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: Id,
    pub session_id: Id,
    pub role: Role,
    pub status: UserStatus,
    pub kyc_status: KycStatus,
    pub two_factor_enabled: bool,
}

/// A caller who may move money: active, with an approved identity.
pub struct VerifiedUser(pub CurrentUser);

impl CurrentUser {
    /// Begins a write whose effect outlives the session. The session was checked when the request's headers arrived,
    /// and a password reset may have ended it while the body was arriving.
    pub async fn begin_write(&self, state: &AppState) -> ApiResult<WriteTransaction> {
        let mut transaction = state.begin_write().await?;
        load_session_user(transaction.connection(), self.session_id).await?;
        Ok(transaction)
    }
}

/// Checks the session on every request, so that a sign-out or a freeze takes effect at once.
pub async fn authenticate_token(state: &AppState, access_token: &str) -> ApiResult<CurrentUser> {
    if api_keys::is_api_key(access_token) {
        return Err(ApiError::forbidden("forbidden", "this route needs a session, not an API key"));
    }
    let claims = state.token_keys.access.verify(access_token, state.now())?;
    state.session_cache.get_or_load(&state.database, claims.sid, load_session_user(state.readers(), claims.sid)).await
}

async fn load_session_user(executor: impl SqliteExecutor<'_>, session_id: Id) -> ApiResult<CurrentUser> {
    sqlx::query_as!(
        CurrentUser,
        r#"SELECT users.id, sessions.id AS session_id, role AS "role: _", status AS "status: _",
                  kyc_status AS "kyc_status: _", two_factor_enabled AS "two_factor_enabled: bool"
           FROM sessions JOIN users ON users.id = user_id
           WHERE sessions.id = ? AND status != 'deleted'"#,
        session_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::unauthorized("unauthorized", "the token's session has ended"))
}

async fn authenticate_session(request: &HttpRequest) -> ApiResult<CurrentUser> {
    authenticate_token(AppState::from_http_request(request), get_bearer_token(request)?).await
}

/// Outside the staff scopes, whose middleware has already found the caller, staff reach only their own account.
async fn authenticate_request(request: &HttpRequest) -> ApiResult<CurrentUser> {
    if let Some(user) = request.extensions().get::<CurrentUser>() {
        return Ok(user.clone());
    }
    let user = authenticate_session(request).await?;
    if user.role != Role::User && !is_account_route(request) {
        return Err(ApiError::forbidden("staff_account", "a staff session cannot call the routes of the app's users"));
    }
    Ok(user)
}

fn is_account_route(request: &HttpRequest) -> bool {
    let path = request.path();
    path.starts_with("/auth/") || (request.method() == Method::GET && ["/me", "/notifications"].contains(&path))
}

pub fn get_bearer_token(request: &HttpRequest) -> ApiResult<&str> {
    let header = request.headers().get(AUTHORIZATION).and_then(|value| value.to_str().ok());
    match header.and_then(|text| text.split_once(' ')) {
        Some((scheme, token)) if scheme.eq_ignore_ascii_case("bearer") => Ok(token.trim()),
        _ => Err(ApiError::unauthorized("unauthorized", "the header `Authorization: Bearer <token>` is missing")),
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move { authenticate_request(&request).await })
    }
}

impl FromRequest for VerifiedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let user = authenticate_request(&request).await?;
            users::check_can_move_money(user.status, user.kyc_status)?;
            Ok(Self(user))
        })
    }
}

impl Deref for VerifiedUser {
    type Target = CurrentUser;

    fn deref(&self) -> &CurrentUser {
        &self.0
    }
}

/// Middleware of the `/admin` scope.
pub async fn require_admin(request: ServiceRequest, next: Next<BoxBody>) -> actix_web::Result<ServiceResponse> {
    let Some(secret) = get_bearer_token(request.request()).ok().filter(|token| api_keys::is_api_key(token)) else {
        return require_role(&[Role::Admin], request, next).await;
    };
    match api_keys::authorize_price_feed(request.request(), secret).await {
        Ok(()) => next.call(request).await,
        Err(error) => Ok(request.error_response(error)),
    }
}

/// Middleware of the `/agent` scope.
pub async fn require_staff(request: ServiceRequest, next: Next<BoxBody>) -> actix_web::Result<ServiceResponse> {
    require_role(&[Role::Agent, Role::Admin], request, next).await
}

async fn require_role(
    roles: &[Role],
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    match authenticate_staff(roles, request.request()).await {
        Ok(user) => {
            request.extensions_mut().insert(user);
            next.call(request).await
        }
        Err(error) => Ok(request.error_response(error)),
    }
}

async fn authenticate_staff(roles: &[Role], request: &HttpRequest) -> ApiResult<CurrentUser> {
    let session_id = authenticate_session(request).await?.session_id;
    // Read past the cache, which does not see `create-admin --reset` end sessions from another process.
    let user = load_session_user(AppState::from_http_request(request).readers(), session_id).await?;
    if !roles.contains(&user.role) || user.status != UserStatus::Active {
        return Err(ApiError::forbidden(
            "forbidden",
            format!("the route needs an active account with a role of {roles:?}"),
        ));
    }
    if !user.two_factor_enabled {
        return Err(ApiError::forbidden("two_factor_setup_required", "a staff account must have TOTP switched on"));
    }
    Ok(user)
}
