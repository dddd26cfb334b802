//! Staff routes: network health, withdrawal approval and deposits in suspense.

use std::collections::BTreeMap;

use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sterna_chains::Network;
use utoipa::{IntoParams, ToSchema};

use super::{
    networks::{NetworkStatus, get_network_status},
    record::{TransferFailureReason, TransferKind, TransferRecord, TransferStatus, get_record, list_records},
    settlement::{credit_deposit, fail_withdrawal},
    transfer::{Transfer, build_transfer_page},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, SearchQuery, ServiceConfig},
    id::Id,
    ledger::HouseAccount,
    money::DecimalString,
    staff_log,
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
    users::{self, Role, UserStatus},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NetworkReport {
    network: &'static str,
    name: &'static str,
    status: NetworkStatus,
    /// Why the network is paused, in technical English.
    node_error: Option<String>,
    /// The assets of which the hot wallet holds too little for a withdrawal or a sweep.
    underfunded_symbols: Vec<String>,
    checked_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
struct HotWallet {
    /// Where the operator adds funds. A payment to it is not a deposit.
    address: String,
    /// The amount of each asset that the operator's keys control on the network, when above zero.
    holdings: BTreeMap<String, DecimalString>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OpenWithdrawal {
    transfer: Transfer,
    user_id: Id,
    user_email: String,
    /// A frozen user's unsigned withdrawals are held.
    user_status: UserStatus,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct WithdrawalFilter {
    /// When true, only the withdrawals that wait for an admin.
    needs_approval: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct AssignDepositRequest {
    user_id: Id,
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes
        .service(list_network_reports)
        .service(get_hot_wallet)
        .service(list_open_withdrawals)
        .service(approve_withdrawal)
        .service(reject_withdrawal)
        .service(list_suspense_deposits)
        .service(assign_suspense_deposit);
}

/// Every network, with what the last job run found.
#[utoipa::path(responses((status = OK, body = Page<NetworkReport>)))]
#[get("/networks")]
async fn list_network_reports(state: AppState) -> Json<Page<NetworkReport>> {
    let reports = Network::ALL.map(|network| {
        let health = state.network_monitor.get_health(network);
        NetworkReport {
            network: network.id(),
            name: network.display_name(),
            status: get_network_status(&state, network),
            node_error: health.node_error,
            underfunded_symbols: health.underfunded_symbols.into_iter().collect(),
            checked_at: health.checked_at,
        }
    });
    Json(Page::complete(reports.into()))
}

/// Asks the network's node.
#[utoipa::path(responses((status = OK, body = HotWallet)))]
#[get("/networks/{network}/hot-wallet")]
async fn get_hot_wallet(state: AppState, network: Path<String>) -> ApiResult<Json<HotWallet>> {
    let network = super::parse_network(&network)?;
    let assets = super::list_chain_assets(&state.catalog, network);
    let holdings = state.providers.require_chain(network)?.get_holdings(&assets).await.map_err(|error| {
        ApiError::unavailable("network_paused", error.to_string()).with_argument("network", network.display_name())
    })?;
    let held_assets = holdings.assets.into_iter().filter(|holding| !holding.amount.is_zero());
    Ok(Json(HotWallet {
        address: holdings.hot_wallet_address,
        holdings: held_assets.map(|holding| (holding.symbol, holding.amount.into())).collect(),
    }))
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
    let ids = sqlx::query_scalar!(
        r#"SELECT transfers.id AS "id!: Id" FROM transfers JOIN users ON users.id = user_id
           WHERE transfers.status IN ('pending', 'broadcast') AND kind = 'withdrawal' AND transfers.id < ?
               AND (requires_approval OR NOT ?) AND instr(lower(concat_ws(' ', email, symbol, address)), ?)
           ORDER BY transfers.id DESC LIMIT ?"#,
        page.get_before_id()?,
        filter.needs_approval.unwrap_or(false),
        search.get_term(),
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    let mut withdrawals = Vec::new();
    for record in list_records(state.readers(), &ids).await? {
        let user = users::get_user(state.readers(), record.get_owner_id()?).await?;
        let transfer = Transfer::from_record(&state, record)?;
        withdrawals.push(OpenWithdrawal {
            transfer,
            user_id: user.id,
            user_email: user.email,
            user_status: user.status,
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
               AND instr(lower(concat_ws(' ', symbol, tx_hash, memo)), ?)
           ORDER BY id DESC LIMIT ?"#,
        page.get_before_id()?,
        search.get_term(),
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
    transaction.commit().await?;
    Ok(Json(Transfer::from_record(&state, record)?))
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
    transaction.commit().await?;
    Ok(Json(after))
}
