//! Adding cash from a card and cashing out to one.

use actix_web::{get, post, web::Path};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    NewPayment, get_usable_card,
    payment::{CardPaymentStatus, CashDirection, get_payment},
    process_payment, start_payment,
};
use crate::{
    auth::{CurrentUser, VerifiedUser},
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    id::Id,
    idempotency::IdempotencyKey,
    lite::{self, MIN_PURCHASE_USD, MIN_SALE_USD},
    money::DecimalString,
    orders::FailureReason,
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
    users,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CashRequest {
    /// USD, in whole cents: what the card is charged or paid.
    amount: DecimalString,
    payment_method_id: Id,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CashMovement {
    id: Id,
    direction: CashDirection,
    amount: DecimalString,
    fee: DecimalString,
    /// `amount` less `fee`.
    net_amount: DecimalString,
    status: CardPaymentStatus,
    failure_reason: Option<FailureReason>,
    card_label: String,
    created_at: Timestamp,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(add_cash).service(cash_out).service(get_cash_movement);
}

/// Charges a card and credits the USD balance, less the card fee.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = CashMovement)))]
#[post("/cash/deposits")]
async fn add_cash(
    state: AppState,
    user: VerifiedUser,
    key: IdempotencyKey,
    Json(body): Json<CashRequest>,
) -> ApiResult<Json<CashMovement>> {
    move_cash(&state, user.id, key, CashDirection::Deposit, body).await.map(Json)
}

/// Pays USD from the balance to a card, free of charge.
#[utoipa::path(params(IdempotencyKey), responses((status = OK, body = CashMovement)))]
#[post("/cash/withdrawals")]
async fn cash_out(
    state: AppState,
    user: VerifiedUser,
    key: IdempotencyKey,
    Json(body): Json<CashRequest>,
) -> ApiResult<Json<CashMovement>> {
    move_cash(&state, user.id, key, CashDirection::Withdrawal, body).await.map(Json)
}

#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = CashMovement)))]
#[get("/cash/{id}")]
async fn get_cash_movement(state: AppState, user: CurrentUser, id: Path<Id>) -> ApiResult<Json<CashMovement>> {
    read_cash_movement(&state, user.id, *id).await.map(Json)
}

async fn move_cash(
    state: &AppState,
    user_id: Id,
    key: IdempotencyKey,
    direction: CashDirection,
    body: CashRequest,
) -> ApiResult<CashMovement> {
    let request = key.bind(user_id, &body)?;
    let mut transaction = state.begin_write().await?;
    let payment_id = match request.find_result(&mut transaction).await? {
        Some(first_payment_id) => first_payment_id,
        None => {
            let payment = build_payment(&mut transaction, user_id, direction, &body).await?;
            let payment_id = start_payment(&mut transaction, user_id, payment).await?;
            request.store_result(&mut transaction, &payment_id).await?;
            payment_id
        }
    };
    transaction.commit().await?;
    process_payment(state, payment_id).await;
    read_cash_movement(state, user_id, payment_id).await
}

async fn build_payment(
    transaction: &mut WriteTransaction,
    user_id: Id,
    direction: CashDirection,
    body: &CashRequest,
) -> ApiResult<NewPayment> {
    let user = users::get_user(transaction.connection(), user_id).await?;
    user.check_can_move_money()?;
    let card = get_usable_card(transaction, user_id, body.payment_method_id).await?;
    let amount = lite::parse_cents("amount", body.amount)?;
    if direction == CashDirection::Withdrawal {
        lite::check_minimum(amount, MIN_SALE_USD)?;
        return Ok(NewPayment::for_payout(card, amount));
    }
    lite::check_minimum(amount, MIN_PURCHASE_USD)?;
    let maximum = transaction.state.config.lite_daily_limit_usd;
    if body.amount > maximum {
        let detail = format!("amount must be at most {maximum} USD, got {}", body.amount);
        return Err(ApiError::unprocessable("above_maximum_usd", detail).with_argument("maximum", maximum));
    }
    Ok(NewPayment::for_cash_deposit(card, amount, lite::compute_fee(amount, user.fee_schedule.card_rate.0)?))
}

async fn read_cash_movement(state: &AppState, user_id: Id, id: Id) -> ApiResult<CashMovement> {
    let payment = get_payment(state.readers(), id).await?;
    if payment.user_id != user_id || payment.order_id.is_some() {
        return Err(ApiError::not_found("payment", id));
    }
    Ok(CashMovement {
        id,
        direction: payment.direction,
        amount: payment.amount.to_usd_string(),
        fee: payment.fee.to_usd_string(),
        net_amount: payment.get_net_amount()?.to_usd_string(),
        status: payment.status,
        failure_reason: payment.failure_reason,
        card_label: payment.card_label,
        created_at: payment.created_at,
    })
}
