use std::collections::BTreeMap;

use actix_web::{HttpResponse, get, put};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Price, publish_feed_update};
use crate::{
    error::ApiResult,
    http::{Json, ServiceConfig},
    money::DecimalString,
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
#[derive(Default, Deserialize, ToSchema)]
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
async fn update_prices(state: AppState, Json(body): Json<FeedUpdate>) -> ApiResult<HttpResponse> {
    // A task of its own, so that a disconnecting feed cannot separate a tick from its triggers.
    let task = tokio::spawn(async move {
        publish_feed_update(&state, list_entries(body.prices), list_entries(body.fx_rates)).await
    });
    task.await??;
    Ok(HttpResponse::NoContent().finish())
}

fn list_entries(values: BTreeMap<String, DecimalString>) -> Vec<(String, Decimal)> {
    values.into_iter().map(|(key, value)| (key, value.0)).collect()
}
