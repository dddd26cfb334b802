use std::ops::Deref;

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::Method};
use futures_util::future::LocalBoxFuture;
use sqlx::types::Json;

use super::storage::{ApiKeyScope, KeyKind, SECRET_PREFIX, hash_secret};
use crate::{
    auth::{self, CurrentUser},
    error::{ApiError, ApiResult},
    id::Id,
    state::AppState,
};

const PRICE_FEED_PATH: &str = "/admin/prices";

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Credential {
    Session(Id),
    ApiKey(Id),
}

/// A user who calls with a session or with an API key.
#[derive(Clone, Copy, Debug)]
pub struct Caller {
    pub user_id: Id,
    pub credential: Credential,
}

/// A handler parameter that accepts a session, or a key with the scope `read`.
pub struct ReadAccess(Caller);

/// A handler parameter that accepts a session, or a key with the scope `trade`.
pub struct TradeAccess(Caller);

#[derive(Clone)]
pub struct StoredKey {
    id: Id,
    user_id: Id,
    kind: KeyKind,
    scopes: Json<Vec<ApiKeyScope>>,
}

impl Caller {
    /// Guards the part of a route that keys may not use.
    pub fn check_is_session(&self) -> ApiResult<()> {
        match self.credential {
            Credential::Session(_) => Ok(()),
            Credential::ApiKey(_) => {
                Err(ApiError::forbidden("forbidden", "this request needs a session, not an API key"))
            }
        }
    }
}

pub fn is_api_key(token: &str) -> bool {
    token.starts_with(SECRET_PREFIX)
}

async fn authenticate_request(request: &HttpRequest, scope: ApiKeyScope) -> ApiResult<Caller> {
    let token = auth::get_bearer_token(request)?;
    if is_api_key(token) {
        return authenticate_key(AppState::from_http_request(request), token, scope).await;
    }
    let user = CurrentUser::extract(request).await?;
    Ok(Caller { user_id: user.id, credential: Credential::Session(user.session_id) })
}

/// Refuses anything but a trader key with `scope`.
pub async fn authenticate_key(state: &AppState, secret: &str, scope: ApiKeyScope) -> ApiResult<Caller> {
    let key = get_key(state, secret).await?;
    if key.kind != KeyKind::Trader || !key.scopes.contains(&scope) {
        return Err(ApiError::forbidden("forbidden", format!("the API key lacks the scope {scope:?}")));
    }
    Ok(Caller { user_id: key.user_id, credential: Credential::ApiKey(key.id) })
}

/// Admits an operator key to the price feed's route, and refuses every other pair of key and staff route.
pub async fn authorize_price_feed(request: &HttpRequest, secret: &str) -> ApiResult<()> {
    let key = get_key(AppState::from_http_request(request), secret).await?;
    if key.kind == KeyKind::Operator && request.method() == Method::PUT && request.path() == PRICE_FEED_PATH {
        return Ok(());
    }
    let detail = format!("staff routes take no API key, except an operator key on PUT {PRICE_FEED_PATH}");
    Err(ApiError::forbidden("forbidden", detail))
}

async fn get_key(state: &AppState, secret: &str) -> ApiResult<StoredKey> {
    let secret_hash = hash_secret(secret);
    state.api_key_cache.get_or_load(&state.database, secret_hash, load_key(state, secret_hash)).await
}

async fn load_key(state: &AppState, secret_hash: [u8; 32]) -> ApiResult<StoredKey> {
    sqlx::query_as!(
        StoredKey,
        r#"SELECT api_keys.id AS "id!: Id", user_id, kind AS "kind: _", scopes_json AS "scopes: _"
           FROM api_keys JOIN users ON users.id = user_id
           WHERE secret_hash = ? AND (kind = 'operator' OR status != 'deleted')"#,
        secret_hash.as_slice()
    )
    .fetch_optional(state.readers())
    .await?
    .ok_or_else(|| ApiError::unauthorized("unauthorized", "the API key is unknown or revoked"))
}

macro_rules! implement_extractor {
    ($extractor:ident, $scope:expr) => {
        impl FromRequest for $extractor {
            type Error = ApiError;
            type Future = LocalBoxFuture<'static, ApiResult<Self>>;

            fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
                let request = request.clone();
                Box::pin(async move { authenticate_request(&request, $scope).await.map(Self) })
            }
        }

        impl Deref for $extractor {
            type Target = Caller;

            fn deref(&self) -> &Caller {
                &self.0
            }
        }
    };
}

implement_extractor!(ReadAccess, ApiKeyScope::Read);
implement_extractor!(TradeAccess, ApiKeyScope::Trade);
