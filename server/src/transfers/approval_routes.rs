//! Staff routes: approval and rejection of withdrawals.

use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{
    record::{TransferFailureReason, TransferRecord, TransferStatus, get_record, list_records, publish_staff_change},
    settlement::fail_withdrawal,
    transfer::Transfer,
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    id::Id,
    staff_log,
    state::AppState,
    transaction::WriteTransaction,
    users::UserStatus,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OpenWithdrawal {
    transfer: Transfer,
    user_id: Id,
    user_email: String,
    /// A frozen user's withdrawals that are not yet broadcast are held.
    user_status: UserStatus,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct WithdrawalFilter {
    /// When true, only the withdrawals that wait for an admin.
    needs_approval: Option<bool>,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_open_withdrawals).service(approve_withdrawal).service(reject_withdrawal);
}

/// Withdrawals that are pending or broadcast, newest first. `search` covers e-mail, symbol and address.
#[utoipa::path(
    params(WithdrawalFilter, SearchQuery, PageQuery),
    responses((status = OK, body = Page<OpenWithdrawal>))
)]
#[get("/withdrawals")]
async fn list_open_withdrawals(
    state: AppState,
    filter: Query<WithdrawalFilter>,
    search: Query<SearchQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<OpenWithdrawal>>> {
    let rows = sqlx::query!(
        r#"SELECT transfers.id AS "id!: Id", email, users.status AS "user_status: UserStatus"
           FROM transfers JOIN users ON users.id = user_id
           WHERE transfers.status IN ('pending', 'broadcast') AND kind = 'withdrawal' AND transfers.id < ?
               AND (requires_approval OR NOT ?) AND concat_ws(' ', email, symbol, address) GLOB ?
           ORDER BY transfers.id DESC LIMIT ?"#,
        page.get_before_id()?,
        filter.needs_approval.unwrap_or(false),
        search.get_case_insensitive_pattern(),
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    let ids: Vec<Id> = rows.iter().map(|row| row.id).collect();
    let mut withdrawals = Vec::new();
    // Both lists are ordered by descending id, and a transfer is never deleted.
    for (row, record) in rows.into_iter().zip(list_records(state.readers(), &ids).await?) {
        withdrawals.push(OpenWithdrawal {
            user_id: record.get_owner_id()?,
            user_email: row.email,
            user_status: row.user_status,
            transfer: Transfer::from_record(&state, record)?,
        });
    }
    Ok(Json(page.build_page(withdrawals, |withdrawal| withdrawal.transfer.id)))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Transfer)))]
#[post("/withdrawals/{id}/approve")]
async fn approve_withdrawal(state: AppState, admin: CurrentUser, id: Path<Id>) -> ApiResult<Json<Transfer>> {
    let mut transaction = state.begin_write().await?;
    let mut record = get_record(transaction.connection(), *id).await?;
    if record.status != TransferStatus::Pending || !record.requires_approval {
        let detail = format!("transfer {id} is not awaiting approval");
        return Err(ApiError::conflict("withdrawal_not_awaiting_approval", detail));
    }
    if record.user_id == Some(admin.id) {
        return Err(ApiError::forbidden("approval_of_own_withdrawal", format!("transfer {id} belongs to the caller")));
    }
    let before = Transfer::from_record(&state, record.clone())?;
    record.requires_approval = false;
    record.save(&mut transaction).await?;
    commit_review(transaction, admin.id, "withdrawal.approve", before, record).await
}

/// Fails a withdrawal that is not yet signed, and releases its funds.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Transfer)))]
#[post("/withdrawals/{id}/reject")]
async fn reject_withdrawal(state: AppState, admin: CurrentUser, id: Path<Id>) -> ApiResult<Json<Transfer>> {
    let mut transaction = state.begin_write().await?;
    let mut record = get_record(transaction.connection(), *id).await?;
    if !record.can_cancel() {
        return Err(ApiError::conflict(
            "transfer_not_cancellable",
            format!("transfer {id} is not an unsigned withdrawal"),
        ));
    }
    let before = Transfer::from_record(&state, record.clone())?;
    fail_withdrawal(&mut transaction, &mut record, TransferFailureReason::RejectedByStaff).await?;
    commit_review(transaction, admin.id, "withdrawal.reject", before, record).await
}

async fn commit_review(
    mut transaction: WriteTransaction,
    admin_id: Id,
    action: &str,
    before: Transfer,
    record: TransferRecord,
) -> ApiResult<Json<Transfer>> {
    let after = Transfer::from_record(&transaction.state, record)?;
    staff_log::record(&mut transaction, admin_id, action, &format!("transfer:{}", after.id), &before, &after).await?;
    publish_staff_change(&mut transaction);
    transaction.commit().await?;
    Ok(Json(after))
}
