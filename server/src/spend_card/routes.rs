use actix_web::{get, patch, post, web::Query};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    card::{SpendCard, SpendCardStatus, find_card, get_issued_card, update_card},
    insert_application,
    issuing::call_issuer,
    spend::{CardSpend, list_spends},
};
use crate::{
    auth::{self, CurrentUser, VerifiedUser},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, RateLimit, ServiceConfig},
    id::Id,
    providers::CardIssuer,
    security,
    state::AppState,
    users,
};

#[derive(Serialize, ToSchema)]
struct CurrentSpendCard {
    /// Null until the user applies.
    card: Option<SpendCard>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CardFundingRequest {
    funding_symbol: String,
}

#[derive(Serialize, ToSchema)]
struct CardDetailsPage {
    /// The issuer's secure page. It expires quickly. A relative URL is relative to the API.
    url: String,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(get_spend_card).service(apply_for_spend_card).service(set_funding_coin);
    routes.service(freeze_spend_card).service(unfreeze_spend_card);
    routes.service(create_card_details_page).service(list_card_spends);
}

#[utoipa::path(responses((status = OK, body = CurrentSpendCard)))]
#[get("/card")]
async fn get_spend_card(state: AppState, user: CurrentUser) -> ApiResult<Json<CurrentSpendCard>> {
    require_card_offered(&state, user.id).await?;
    Ok(Json(CurrentSpendCard { card: find_card(state.readers(), user.id).await? }))
}

/// Applies for the card. The user is notified when the issuer has decided.
#[utoipa::path(responses((status = OK, body = SpendCard)))]
#[post("/card")]
async fn apply_for_spend_card(
    state: AppState,
    user: VerifiedUser,
    Json(body): Json<CardFundingRequest>,
) -> ApiResult<Json<SpendCard>> {
    require_card_offered(&state, user.id).await?;
    state.rate_limits.check(RateLimit::CardIssuerPerUser, user.id)?;
    let mut transaction = state.begin_write().await?;
    users::get_user(transaction.connection(), user.id).await?.check_can_move_money()?;
    let card = insert_application(&mut transaction, user.id, &body.funding_symbol).await?;
    transaction.commit().await?;
    Ok(Json(card))
}

#[utoipa::path(responses((status = OK, body = SpendCard)))]
#[patch("/card")]
async fn set_funding_coin(
    state: AppState,
    user: VerifiedUser,
    Json(body): Json<CardFundingRequest>,
) -> ApiResult<Json<SpendCard>> {
    let asset = state.catalog.get_tradable_asset(&body.funding_symbol)?;
    change_card(&state, user.id, |card| card.funding_symbol.clone_from(&asset.symbol)).await.map(Json)
}

/// Declines every spend until the card is unfrozen. A frozen account may call it too.
#[utoipa::path(responses((status = OK, body = SpendCard)))]
#[post("/card/freeze")]
async fn freeze_spend_card(state: AppState, user: CurrentUser) -> ApiResult<Json<SpendCard>> {
    change_card(&state, user.id, |card| card.status = SpendCardStatus::Frozen).await.map(Json)
}

#[utoipa::path(responses((status = OK, body = SpendCard)))]
#[post("/card/unfreeze")]
async fn unfreeze_spend_card(state: AppState, user: VerifiedUser) -> ApiResult<Json<SpendCard>> {
    change_card(&state, user.id, |card| card.status = SpendCardStatus::Active).await.map(Json)
}

/// Opens the issuer's page with the card's number and security code.
#[utoipa::path(responses((status = OK, body = CardDetailsPage)))]
#[post("/card/details-page")]
async fn create_card_details_page(state: AppState, user: VerifiedUser) -> ApiResult<Json<CardDetailsPage>> {
    let issuer = require_card_offered(&state, user.id).await?;
    state.rate_limits.check(RateLimit::CardIssuerPerUser, user.id)?;
    // Whoever reads the number can spend the balance.
    security::check_indirect_withdrawal(&mut *state.readers().acquire().await?, user.id, state.now()).await?;
    let issuer_card_id = get_issued_card(state.readers(), user.id).await?.issuer_card_id.unwrap_or_default();
    auth::check_recent_authentication(state.readers(), user.session_id, state.now()).await?;
    Ok(Json(CardDetailsPage { url: call_issuer(issuer.create_details_page(&issuer_card_id)).await? }))
}

/// Spends, declined spends and refunds, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<CardSpend>)))]
#[get("/card/spends")]
async fn list_card_spends(
    state: AppState,
    user: CurrentUser,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<CardSpend>>> {
    require_card_offered(&state, user.id).await?;
    list_spends(&state, user.id, &page).await.map(Json)
}

async fn change_card(state: &AppState, user_id: Id, change: impl FnOnce(&mut SpendCard)) -> ApiResult<SpendCard> {
    require_card_offered(state, user_id).await?;
    let mut transaction = state.begin_write().await?;
    let mut card = get_issued_card(transaction.connection(), user_id).await?;
    change(&mut card);
    update_card(&mut transaction, &card).await?;
    transaction.commit().await?;
    Ok(card)
}

/// Refuses a user in a country without the card, and a server without an issuer.
async fn require_card_offered(state: &AppState, user_id: Id) -> ApiResult<&dyn CardIssuer> {
    let user = users::get_user(state.readers(), user_id).await?;
    if !user.card_enabled {
        return Err(ApiError::forbidden("card_not_offered", format!("cardEnabled is false in {}", user.country)));
    }
    state.providers.require_card_issuer()
}
