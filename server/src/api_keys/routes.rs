use std::collections::BTreeSet;

use actix_web::{HttpResponse, delete, get, post, web::Path};
use serde::Deserialize;
use utoipa::ToSchema;

use super::storage::{self, ApiKey, ApiKeyScope, CreatedApiKey, KeyKind};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, RateLimit, ServiceConfig, parse_text},
    id::Id,
    mail, staff_log,
    state::AppState,
    transaction::WriteTransaction,
};

const MAX_NAME_LENGTH: usize = 40;
const MAX_KEY_COUNT: usize = 20;

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_api_keys).service(create_api_key).service(revoke_api_key);
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_operator_keys).service(create_operator_key).service(revoke_operator_key);
}

#[derive(Deserialize, ToSchema)]
struct ApiKeyRequest {
    name: String,
    /// At least one.
    #[schema(value_type = Vec<ApiKeyScope>)]
    scopes: BTreeSet<ApiKeyScope>,
}

#[derive(Deserialize, ToSchema)]
struct OperatorKeyRequest {
    name: String,
}

#[utoipa::path(responses((status = OK, body = Page<ApiKey>)))]
#[get("/api-keys")]
async fn list_api_keys(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<ApiKey>>> {
    Ok(Json(Page::complete(storage::list_keys(state.readers(), Some(user.id)).await?)))
}

/// Creates a key for the caller's programs, and tells the caller by e-mail. No key can withdraw.
#[utoipa::path(responses((status = OK, body = CreatedApiKey)))]
#[post("/api-keys")]
async fn create_api_key(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<ApiKeyRequest>,
) -> ApiResult<Json<CreatedApiKey>> {
    let name = parse_text("name", &body.name, MAX_NAME_LENGTH)?;
    if body.scopes.is_empty() {
        return Err(ApiError::invalid_request("scopes is empty, expected read, trade or both"));
    }
    state.rate_limits.check(RateLimit::ApiKeyPerUser, user.id)?;
    let mut transaction = user.begin_write(&state).await?;
    check_key_count(&mut transaction, Some(user.id)).await?;
    mail::enqueue_template(&mut transaction, user.id, "api_key_created", &vec![("name", name.as_str().into())]).await?;
    let scopes = body.scopes.into_iter().collect();
    let created_key = storage::insert_key(&mut transaction, user.id, KeyKind::Trader, name, scopes).await?;
    transaction.commit().await?;
    Ok(Json(created_key))
}

/// Revokes a key at once. The orders that it placed stay open.
#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/api-keys/{id}")]
async fn revoke_api_key(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    revoke_owned_key(&mut transaction, Some(user.id), *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = OK, body = Page<ApiKey>)))]
#[get("/api-keys")]
async fn list_operator_keys(state: AppState) -> ApiResult<Json<Page<ApiKey>>> {
    Ok(Json(Page::complete(storage::list_keys(state.readers(), None).await?)))
}

/// Creates a key for a price feed. Only `PUT /admin/prices` accepts it.
#[utoipa::path(responses((status = OK, body = CreatedApiKey)))]
#[post("/api-keys")]
async fn create_operator_key(
    state: AppState,
    admin: CurrentUser,
    Json(body): Json<OperatorKeyRequest>,
) -> ApiResult<Json<CreatedApiKey>> {
    let name = parse_text("name", &body.name, MAX_NAME_LENGTH)?;
    let mut transaction = admin.begin_write(&state).await?;
    check_key_count(&mut transaction, None).await?;
    let created_key = storage::insert_key(&mut transaction, admin.id, KeyKind::Operator, name, Vec::new()).await?;
    let target = format!("api_key:{}", created_key.key.id);
    staff_log::record(&mut transaction, admin.id, "api_key.create", &target, &(), &created_key.key).await?;
    transaction.commit().await?;
    Ok(Json(created_key))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/api-keys/{id}")]
async fn revoke_operator_key(state: AppState, admin: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let key = revoke_owned_key(&mut transaction, None, *id).await?;
    staff_log::record(&mut transaction, admin.id, "api_key.revoke", &format!("api_key:{id}"), &key, &()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn check_key_count(transaction: &mut WriteTransaction, owner_id: Option<Id>) -> ApiResult<()> {
    if storage::list_keys(transaction.connection(), owner_id).await?.len() < MAX_KEY_COUNT {
        return Ok(());
    }
    let error = ApiError::unprocessable("too_many_api_keys", format!("at most {MAX_KEY_COUNT} keys can be active"));
    Err(error.with_argument("maximum", MAX_KEY_COUNT as i64))
}

async fn revoke_owned_key(transaction: &mut WriteTransaction, owner_id: Option<Id>, key_id: Id) -> ApiResult<ApiKey> {
    let keys = storage::list_keys(transaction.connection(), owner_id).await?;
    let key = keys.into_iter().find(|key| key.id == key_id).ok_or_else(|| ApiError::not_found("API key", key_id))?;
    storage::revoke_key(transaction, key_id).await?;
    Ok(key)
}
