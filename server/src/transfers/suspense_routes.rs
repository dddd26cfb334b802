//! Staff routes: deposits without an owner.

use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;

use super::{
    record::{TransferKind, TransferStatus, get_record, publish_staff_change},
    settlement::credit_deposit,
    transfer::{Transfer, build_transfer_page},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    id::Id,
    ledger::HouseAccount,
    staff_log,
    state::AppState,
    users::{self, Role, UserStatus},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct AssignDepositRequest {
    user_id: Id,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_suspense_deposits).service(assign_suspense_deposit);
}

/// Confirmed deposits without an owner, newest first. `search` covers symbol, transaction hash and memo.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<Transfer>)))]
#[get("/suspense-deposits")]
async fn list_suspense_deposits(
    state: AppState,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Transfer>>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!: Id" FROM transfers WHERE user_id IS NULL AND status = 'confirmed' AND id < ?
               AND concat_ws(' ', symbol, tx_hash, memo) GLOB ?
           ORDER BY id DESC LIMIT ?"#,
        page.get_before_id()?,
        search.get_case_insensitive_pattern(),
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    Ok(Json(build_transfer_page(&state, &ids, &page).await?))
}

/// Credits a deposit in suspense to a user.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Transfer)))]
#[post("/suspense-deposits/{id}/assign")]
async fn assign_suspense_deposit(
    state: AppState,
    admin: CurrentUser,
    id: Path<Id>,
    Json(body): Json<AssignDepositRequest>,
) -> ApiResult<Json<Transfer>> {
    let mut transaction = state.begin_write().await?;
    let mut record = get_record(transaction.connection(), *id).await?;
    if (record.kind, record.status, record.user_id) != (TransferKind::Deposit, TransferStatus::Confirmed, None) {
        return Err(ApiError::conflict("deposit_not_in_suspense", format!("transfer {id} is not in suspense")));
    }
    let user = users::get_user(transaction.connection(), body.user_id).await?;
    // A staff account could never move the coins.
    if user.status == UserStatus::Deleted || user.role != Role::User {
        return Err(ApiError::not_found("user", body.user_id));
    }
    record.user_id = Some(body.user_id);
    credit_deposit(&mut transaction, &mut record, HouseAccount::Suspense.into()).await?;
    let [before, after] = [None, record.user_id].map(|user_id| json!({ "userId": user_id }));
    staff_log::record(&mut transaction, admin.id, "deposit.assign", &format!("transfer:{id}"), &before, &after).await?;
    publish_staff_change(&mut transaction);
    transaction.commit().await?;
    Ok(Json(Transfer::from_record(&state, record)?))
}
