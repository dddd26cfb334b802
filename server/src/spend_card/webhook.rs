//! The issuer's webhook.

use actix_web::{HttpRequest, post, web::Bytes};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    CardAuthorization, CardRefund, SIGNATURE_HEADER, authorize_spend, refund_spend, signature::verify_signature,
    spend::DeclineReason,
};
use crate::{
    error::{ApiError, ApiResult},
    http::Json,
    state::AppState,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum CardEvent {
    Authorization(CardAuthorization),
    Refund(CardRefund),
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardDecision {
    pub approved: bool,
    pub decline_reason: Option<DeclineReason>,
}

impl CardDecision {
    pub(super) fn new(decline_reason: Option<DeclineReason>) -> Self {
        Self { approved: decline_reason.is_none(), decline_reason }
    }
}

/// Called by the card issuer to authorise a spend or to report a refund.
#[utoipa::path(
    security(()),
    params(("Issuer-Signature" = String, Header, description = "`t=<Unix seconds>,v1=<hex HMAC-SHA256 of t.body>`")),
    request_body = CardEvent,
    responses((status = OK, body = CardDecision))
)]
#[post("/webhooks/card-issuer")]
pub async fn receive_card_event(state: AppState, request: HttpRequest, body: Bytes) -> ApiResult<Json<CardDecision>> {
    let signature = request.headers().get(SIGNATURE_HEADER).and_then(|value| value.to_str().ok());
    process_webhook(&state, signature.unwrap_or_default(), &body).await.map(Json)
}

pub async fn process_webhook(state: &AppState, signature: &str, body: &[u8]) -> ApiResult<CardDecision> {
    verify_signature(state.providers.require_card_issuer()?.get_webhook_secret(), signature, body, state.now())?;
    let event =
        serde_json::from_slice(body).map_err(|error| ApiError::invalid_request(format!("invalid event: {error}")))?;
    let mut transaction = state.begin_write().await?;
    let decision = match event {
        CardEvent::Authorization(authorization) => authorize_spend(&mut transaction, &authorization).await?,
        CardEvent::Refund(refund) => {
            refund_spend(&mut transaction, &refund).await?;
            CardDecision::new(None)
        }
    };
    transaction.commit().await?;
    Ok(decision)
}
