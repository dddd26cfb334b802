//! `POST /dev/card-spends` and `POST /dev/card-refunds`: the fake issuer's signed webhooks.

use actix_web::{post, web::Data};
use serde::{Deserialize, Serialize};
use sterna_fakes::Fakes;
use sterna_server::{
    error::{ApiError, ApiResult},
    http::Json,
    id::Id,
    money::DecimalString,
    spend_card::{self, CardAuthorization, CardDecision, CardEvent, CardRefund, MerchantCategory},
    state::AppState,
};
use uuid::Uuid;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct SpendRequest {
    user_id: Id,
    merchant: String,
    fiat_amount: DecimalString,
    #[serde(default)]
    category: MerchantCategory,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct RefundRequest {
    authorization_id: String,
    fiat_amount: DecimalString,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct SpendResult {
    authorization_id: String,
    #[serde(flatten)]
    decision: CardDecision,
}

#[post("/card-spends")]
pub async fn create_card_spend(
    state: AppState,
    fakes: Data<Fakes>,
    Json(body): Json<SpendRequest>,
) -> ApiResult<Json<SpendResult>> {
    let SpendRequest { user_id, merchant, fiat_amount, category } = body;
    let id = Uuid::new_v4().to_string();
    let card_id = get_issuer_card_id(&state, user_id).await?;
    let event =
        CardEvent::Authorization(CardAuthorization { id: id.clone(), card_id, merchant, category, fiat_amount });
    Ok(Json(SpendResult { authorization_id: id, decision: send_webhook(&state, &fakes, &event).await? }))
}

#[post("/card-refunds")]
pub async fn create_card_refund(
    state: AppState,
    fakes: Data<Fakes>,
    Json(RefundRequest { authorization_id, fiat_amount }): Json<RefundRequest>,
) -> ApiResult<Json<CardDecision>> {
    let event = CardEvent::Refund(CardRefund { id: Uuid::new_v4().to_string(), authorization_id, fiat_amount });
    send_webhook(&state, &fakes, &event).await.map(Json)
}

pub async fn get_issuer_card_id(state: &AppState, user_id: Id) -> ApiResult<String> {
    sqlx::query_scalar("SELECT issuer_card_id FROM spend_cards WHERE user_id = ? AND issuer_card_id IS NOT NULL")
        .bind(user_id)
        .fetch_optional(state.readers())
        .await?
        .ok_or_else(|| ApiError::conflict("card_not_issued", format!("userId {user_id} has no issued card")))
}

async fn send_webhook(state: &AppState, fakes: &Fakes, event: &CardEvent) -> ApiResult<CardDecision> {
    let body = serde_json::to_vec(event)?;
    spend_card::process_webhook(state, &fakes.card_issuer.sign(&body), &body).await
}
