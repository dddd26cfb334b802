//! A user's saved addresses.

use actix_web::{HttpResponse, delete, get, patch, post, web::Path};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{allowlist::announce_new_entry, destination::parse_destination, networks::parse_network};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig, parse_text},
    id::Id,
    state::AppState,
    time::Timestamp,
};

const MAX_ENTRY_COUNT: i64 = 200;
const MAX_LABEL_LENGTH: usize = 40;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SavedAddress {
    id: Id,
    label: String,
    network: String,
    network_name: &'static str,
    address: String,
    memo: Option<String>,
    created_at: Timestamp,
}

struct SavedAddressRow {
    id: Id,
    label: String,
    network: String,
    address: String,
    memo: Option<String>,
    created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct SaveAddressRequest {
    label: String,
    network: String,
    address: String,
    memo: Option<String>,
}

/// Only the label can change, so that an entry's age is also its address's age.
#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct RenameAddressRequest {
    label: String,
}

impl TryFrom<SavedAddressRow> for SavedAddress {
    type Error = ApiError;

    fn try_from(row: SavedAddressRow) -> ApiResult<Self> {
        let SavedAddressRow { id, label, network, address, memo, created_at } = row;
        let network_name = parse_network(&network)?.display_name();
        Ok(Self { id, label, network, network_name, address, memo, created_at })
    }
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes
        .service(list_saved_addresses)
        .service(save_address)
        .service(rename_saved_address)
        .service(delete_saved_address);
}

/// Every saved address, by label.
#[utoipa::path(responses((status = OK, body = Page<SavedAddress>)))]
#[get("/address-book")]
async fn list_saved_addresses(state: AppState, user: CurrentUser) -> ApiResult<Json<Page<SavedAddress>>> {
    let rows = sqlx::query_as!(
        SavedAddressRow,
        r#"SELECT id AS "id!", label, network, address, memo, created_at FROM address_book
           WHERE user_id = ? ORDER BY label COLLATE NOCASE, id"#,
        user.id
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(Page::complete(rows.into_iter().map(SavedAddress::try_from).collect::<ApiResult<_>>()?)))
}

#[utoipa::path(responses((status = OK, body = SavedAddress)))]
#[post("/address-book")]
async fn save_address(
    state: AppState,
    user: CurrentUser,
    Json(body): Json<SaveAddressRequest>,
) -> ApiResult<Json<SavedAddress>> {
    let label = parse_text("label", &body.label, MAX_LABEL_LENGTH)?;
    let destination = parse_destination(&state, parse_network(&body.network)?, &body.address, body.memo.as_deref())?;
    let mut transaction = user.begin_write(&state).await?;
    let entry_count = sqlx::query_scalar!("SELECT count(*) FROM address_book WHERE user_id = ?", user.id)
        .fetch_one(transaction.connection())
        .await?;
    if entry_count >= MAX_ENTRY_COUNT {
        let detail = format!("the address book holds its limit of {MAX_ENTRY_COUNT} entries");
        return Err(ApiError::unprocessable("address_book_full", detail).with_argument("maximum", MAX_ENTRY_COUNT));
    }
    let row = sqlx::query_as!(
        SavedAddressRow,
        r#"INSERT INTO address_book (user_id, label, network, address, memo, created_at) VALUES (?, ?, ?, ?, ?, ?)
           ON CONFLICT DO NOTHING RETURNING id AS "id!", label, network, address, memo, created_at"#,
        user.id,
        label,
        destination.network.id(),
        destination.address,
        destination.memo,
        transaction.now
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| {
        ApiError::conflict("address_already_saved", format!("address {} is already saved", destination.address))
    })?;
    announce_new_entry(&mut transaction, user.id, &destination).await?;
    transaction.commit().await?;
    Ok(Json(row.try_into()?))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = SavedAddress)))]
#[patch("/address-book/{id}")]
async fn rename_saved_address(
    state: AppState,
    user: CurrentUser,
    id: Path<Id>,
    Json(body): Json<RenameAddressRequest>,
) -> ApiResult<Json<SavedAddress>> {
    let label = parse_text("label", &body.label, MAX_LABEL_LENGTH)?;
    let mut transaction = state.begin_write().await?;
    let row = sqlx::query_as!(
        SavedAddressRow,
        r#"UPDATE address_book SET label = ? WHERE id = ? AND user_id = ?
           RETURNING id AS "id!", label, network, address, memo, created_at"#,
        label,
        *id,
        user.id
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found("saved address", *id))?;
    transaction.commit().await?;
    Ok(Json(row.try_into()?))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = NO_CONTENT)))]
#[delete("/address-book/{id}")]
async fn delete_saved_address(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<HttpResponse> {
    let mut transaction = state.begin_write().await?;
    let result = sqlx::query!("DELETE FROM address_book WHERE id = ? AND user_id = ?", *id, user.id)
        .execute(transaction.connection())
        .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("saved address", *id));
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
