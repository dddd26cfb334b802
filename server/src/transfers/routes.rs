use actix_web::{
    get, post,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    preview::{self, SendPreview, SendPreviewRequest},
    record::get_user_record,
    sends::{self, Confirmation, SendRequest},
    transfer::{Transfer, TransferFilter, list_user_transfers},
};
use crate::{
    auth::{CurrentUser, VerifiedUser},
    error::ApiResult,
    http::{Json, Page, PageQuery, RateLimit, ServiceConfig},
    id::Id,
    idempotency::IdempotencyKey,
    state::AppState,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct ConfirmTransferRequest {
    code: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes
        .service(preview_transfer)
        .service(create_transfer)
        .service(list_transfers)
        .service(get_transfer)
        .service(confirm_transfer)
        .service(resend_transfer_code)
        .service(cancel_transfer);
}

/// The fee, limits and warnings of a send. It refuses what `POST /transfers` refuses, and changes nothing.
#[utoipa::path(responses((status = OK, body = SendPreview)))]
#[post("/transfers/preview")]
async fn preview_transfer(
    state: AppState,
    user: VerifiedUser,
    Json(body): Json<SendPreviewRequest>,
) -> ApiResult<Json<SendPreview>> {
    Ok(Json(preview::preview_send(&state, user.id, body).await?))
}

/// Starts a send: locks the amount and the fee, and mails the one-time code.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = Transfer)))]
#[post("/transfers")]
async fn create_transfer(
    state: AppState,
    user: VerifiedUser,
    key: IdempotencyKey,
    Json(body): Json<SendRequest>,
) -> ApiResult<Json<Transfer>> {
    let request = key.bind(user.id, &body)?;
    let mut transaction = state.begin_write().await?;
    if let Some(transfer) = request.find_result(&mut transaction).await? {
        return Ok(Json(transfer));
    }
    let transfer = sends::create_send(&mut transaction, user.id, body).await?;
    // Last, so that only a send that mails a code is counted.
    state.rate_limits.check(RateLimit::SendPerUser, user.id)?;
    request.store_result(&mut transaction, &transfer).await?;
    transaction.commit().await?;
    Ok(Json(transfer))
}

/// The user's deposits and withdrawals, newest first.
#[utoipa::path(params(TransferFilter, PageQuery), responses((status = OK, body = Page<Transfer>)))]
#[get("/transfers")]
async fn list_transfers(
    state: AppState,
    user: CurrentUser,
    filter: Query<TransferFilter>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Transfer>>> {
    Ok(Json(list_user_transfers(&state, user.id, &filter, &page).await?))
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Transfer)))]
#[get("/transfers/{id}")]
async fn get_transfer(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<Transfer>> {
    let record = get_user_record(state.readers(), user.id, *id).await?;
    Ok(Json(Transfer::from_record(&state, record)?))
}

/// Confirms a send with its one-time code. The fifth wrong code fails the transfer.
#[utoipa::path(params(("id" = String, Path), IdempotencyKey), responses((status = OK, body = Transfer)))]
#[post("/transfers/{id}/confirm")]
async fn confirm_transfer(
    state: AppState,
    user: VerifiedUser,
    id: Path<Id>,
    key: IdempotencyKey,
    Json(body): Json<ConfirmTransferRequest>,
) -> ApiResult<Json<Transfer>> {
    let request = key.bind(user.id, &body)?;
    let mut transaction = state.begin_write().await?;
    if let Some(transfer) = request.find_result(&mut transaction).await? {
        return Ok(Json(transfer));
    }
    let result = match sends::confirm_send(&mut transaction, user.id, *id, &body.code).await? {
        Confirmation::Accepted(transfer) => {
            request.store_result(&mut transaction, &transfer).await?;
            Ok(Json(*transfer))
        }
        Confirmation::Refused(error) => Err(error),
    };
    transaction.commit().await?;
    result
}

/// Mails a new code, which replaces the previous one.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Transfer)))]
#[post("/transfers/{id}/resend-code")]
async fn resend_transfer_code(state: AppState, user: VerifiedUser, id: Path<Id>) -> ApiResult<Json<Transfer>> {
    let mut transaction = state.begin_write().await?;
    let mut record = get_user_record(transaction.connection(), user.id, *id).await?;
    sends::resend_code(&mut transaction, &mut record).await?;
    transaction.commit().await?;
    Ok(Json(Transfer::from_record(&state, record)?))
}

/// Cancels a send that is not yet signed, and releases its funds. A frozen user may do this too.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Transfer)))]
#[post("/transfers/{id}/cancel")]
async fn cancel_transfer(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<Transfer>> {
    let mut transaction = state.begin_write().await?;
    let mut record = get_user_record(transaction.connection(), user.id, *id).await?;
    sends::cancel_send(&mut transaction, &mut record).await?;
    transaction.commit().await?;
    Ok(Json(Transfer::from_record(&state, record)?))
}
