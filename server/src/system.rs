//! Public facts about this server.

use std::time::Duration;

use actix_web::get;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    http::{Json, ServiceConfig},
    lite::{MIN_PURCHASE_USD, MIN_SALE_USD},
    money::DecimalString,
    nft,
    state::AppState,
    time::Timestamp,
    users::DISPLAY_FIATS,
};

const READINESS_TIMEOUT: Duration = Duration::from_secs(2);

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
    time: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PublicConfig {
    features: Features,
    /// The currencies that a user can choose for display.
    fiats: Vec<&'static str>,
    lite_daily_limit_usd: DecimalString,
    min_purchase_usd: DecimalString,
    min_sale_usd: DecimalString,
    /// The share of an NFT's price that its seller pays.
    nft_fee_rate: DecimalString,
    /// The contact for a user who cannot sign in. Null unless the operator has set it, like the two URLs.
    support_email: Option<String>,
    terms_url: Option<String>,
    privacy_url: Option<String>,
}

/// Whether the operator has set up the provider that each feature needs.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Features {
    card_payments: bool,
    mail: bool,
    spend_card: bool,
    /// At least one network has a node. `GET /assets/{symbol}/networks` tells which.
    transfers: bool,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_health).service(get_readiness).service(get_config);
}

#[utoipa::path(security(()), responses((status = OK, body = Health)))]
#[get("/health")]
async fn get_health(state: AppState) -> Json<Health> {
    Json(Health { status: "ok", time: state.now() })
}

/// Succeeds when the database can be read and a write can begin within two seconds.
#[utoipa::path(security(()), responses((status = OK, body = Health)))]
#[get("/ready")]
async fn get_readiness(state: AppState) -> ApiResult<Json<Health>> {
    let probe = async {
        sqlx::query!("SELECT tier FROM fee_schedules LIMIT 1").fetch_optional(state.readers()).await?;
        state.begin_write().await.map(drop)
    };
    match tokio::time::timeout(READINESS_TIMEOUT, probe).await {
        Ok(Ok(())) => Ok(Json(Health { status: "ok", time: state.now() })),
        _ => Err(ApiError::unavailable("not_ready", "the database did not answer")),
    }
}

#[utoipa::path(security(()), responses((status = OK, body = PublicConfig)))]
#[get("/config")]
async fn get_config(state: AppState) -> Json<PublicConfig> {
    Json(PublicConfig {
        features: Features {
            card_payments: state.providers.payments.is_some(),
            mail: state.providers.mailer.is_some(),
            spend_card: state.providers.card_issuer.is_some(),
            transfers: !state.providers.chains.is_empty(),
        },
        fiats: DISPLAY_FIATS.to_vec(),
        lite_daily_limit_usd: state.config.lite_daily_limit_usd,
        min_purchase_usd: MIN_PURCHASE_USD.into(),
        min_sale_usd: MIN_SALE_USD.into(),
        nft_fee_rate: nft::SELLER_FEE_RATE.into(),
        support_email: state.config.support_email.as_ref().map(|email| email.as_str().to_owned()),
        terms_url: state.config.terms_url.clone().map(String::from),
        privacy_url: state.config.privacy_url.clone().map(String::from),
    })
}
