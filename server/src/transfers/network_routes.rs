//! Staff routes: the health and the hot wallet of each network.

use std::collections::BTreeMap;

use actix_web::{get, web::Path};
use serde::Serialize;
use sterna_chains::Network;
use utoipa::ToSchema;

use super::networks::{NetworkStatus, get_network_status, list_chain_assets, parse_network};
use crate::{
    error::{ApiError, ApiResult},
    http::{Json, Page, ServiceConfig},
    money::DecimalString,
    state::AppState,
    time::Timestamp,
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

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    routes.service(list_network_reports).service(get_hot_wallet);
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
    let network = parse_network(&network)?;
    let assets = list_chain_assets(&state.catalog, network);
    let holdings = state.providers.require_chain(network)?.get_holdings(&assets).await.map_err(|error| {
        ApiError::unavailable("network_paused", error.to_string()).with_argument("network", network.display_name())
    })?;
    let held_assets = holdings.assets.into_iter().filter(|holding| !holding.amount.is_zero());
    Ok(Json(HotWallet {
        address: holdings.hot_wallet_address,
        holdings: held_assets.map(|holding| (holding.symbol, holding.amount.into())).collect(),
    }))
}
