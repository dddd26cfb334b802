use std::collections::BTreeMap;

use actix_web::{HttpResponse, get, put};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Price, publish_feed_update};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, ServiceConfig},
    money::DecimalString,
    staff_log,
    state::AppState,
    time::Timestamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PriceList {
    /// Every coin that has a price, by rank.
    items: Vec<Price>,
    /// Always null.
    next_cursor: Option<String>,
    /// Units of each display currency per USD.
    fx_rates: BTreeMap<String, DecimalString>,
    server_time: Timestamp,
}

/// Coins and currencies that are left out keep their values.
#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(default, rename_all = "camelCase", deny_unknown_fields)]
struct FeedUpdate {
    /// USD per coin, by symbol.
    prices: BTreeMap<String, DecimalString>,
    /// Units per USD, by currency.
    fx_rates: BTreeMap<String, DecimalString>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_prices);
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(update_prices);
}

#[utoipa::path(responses((status = OK, body = PriceList)), security(()))]
#[get("/prices")]
async fn list_prices(state: AppState) -> Json<PriceList> {
    let now = state.now();
    let assets = state.catalog.list_assets();
    let items = assets.iter().filter_map(|asset| state.prices.find_price(&asset.symbol, now)).collect();
    Json(PriceList { items, next_cursor: None, fx_rates: state.prices.get_fx_rates(), server_time: now })
}

/// The operator's price feed. One invalid entry refuses the whole update.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/prices")]
async fn update_prices(
    state: AppState,
    admin: Option<CurrentUser>,
    Json(body): Json<FeedUpdate>,
) -> ApiResult<HttpResponse> {
    // A task of its own, so that a disconnecting feed cannot separate a tick from its triggers.
    tokio::spawn(apply_update(state, admin, body)).await??;
    Ok(HttpResponse::NoContent().finish())
}

/// An update from a signed-in `admin` goes to the staff log. One from the feed's API key, sent every second, does not.
async fn apply_update(state: AppState, admin: Option<CurrentUser>, update: FeedUpdate) -> ApiResult<()> {
    let before = get_current_values(&state, &update);
    publish_feed_update(&state, list_entries(&update.prices), list_entries(&update.fx_rates)).await?;
    let Some(admin) = admin else { return Ok(()) };
    let mut transaction = state.begin_write().await?;
    staff_log::record(&mut transaction, admin.id, "prices.update", "prices", &before, &update).await?;
    transaction.commit().await
}

/// The values that `update` would replace.
fn get_current_values(state: &AppState, update: &FeedUpdate) -> FeedUpdate {
    let symbols = update.prices.keys().map(|symbol| symbol.trim().to_ascii_uppercase());
    let prices = symbols.filter_map(|symbol| state.prices.find_last_price(&symbol).map(|price| (symbol, price.into())));
    let mut fx_rates = state.prices.get_fx_rates();
    fx_rates.retain(|currency, _| update.fx_rates.keys().any(|key| key.trim().eq_ignore_ascii_case(currency)));
    FeedUpdate { prices: prices.collect(), fx_rates }
}

fn list_entries(values: &BTreeMap<String, DecimalString>) -> Vec<(String, Decimal)> {
    values.iter().map(|(key, value)| (key.clone(), value.0)).collect()
}
