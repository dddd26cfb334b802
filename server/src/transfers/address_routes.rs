//! Routes for choosing a network, receiving, and checking an address.

use actix_web::{get, post, web::Path};
use serde::{Deserialize, Serialize};
use sterna_chains::MemoKind;
use utoipa::ToSchema;

use super::{
    deposit_addresses::issue_deposit_address,
    destination::{ParsedAddress, find_uri_network, parse_payment_text},
    networks::{NetworkStatus, get_asset_network, get_network_status, parse_network},
};
use crate::{
    auth::{CurrentUser, VerifiedUser},
    error::ApiResult,
    http::{Json, Page, ServiceConfig},
    markets::AssetNetwork,
    money::DecimalString,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum MemoFormat {
    /// A whole number: the XRP Ledger's destination tag.
    Tag,
    Text,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransferNetwork {
    network: &'static str,
    name: &'static str,
    status: NetworkStatus,
    withdraw_fee: DecimalString,
    min_withdraw: DecimalString,
    required_confirmations: u32,
    /// Null when the network's payments carry no memo.
    memo_kind: Option<MemoFormat>,
    /// Null for the network's native coin.
    contract: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct DepositAddressRequest {
    symbol: String,
    network: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DepositAddress {
    address: String,
    /// When present, the sender must include it.
    memo: Option<String>,
    required_confirmations: u32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct ParseAddressRequest {
    network: String,
    /// An address, a BIP-21 URI or an EIP-681 URI.
    text: String,
    /// When true, a URI that names another network is read on that network instead of being refused.
    allow_other_network: Option<bool>,
    /// The selected coin. A URI that names only a network keeps it if that network carries it.
    symbol: Option<String>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_asset_networks).service(create_deposit_address).service(parse_address);
}

/// The networks on which a coin can be received and sent. It is empty for a coin that can only be traded.
#[utoipa::path(security(()), responses((status = OK, body = Page<TransferNetwork>)))]
#[get("/assets/{symbol}/networks")]
async fn list_asset_networks(state: AppState, symbol: Path<String>) -> ApiResult<Json<Page<TransferNetwork>>> {
    let asset = state.catalog.get_asset(&symbol)?;
    let networks = asset.networks.iter().map(|entry| describe_network(&state, entry));
    Ok(Json(Page::complete(networks.collect::<ApiResult<_>>()?)))
}

/// The user's address for a coin on a network. Every call returns the same one.
#[utoipa::path(responses((status = OK, body = DepositAddress)))]
#[post("/deposit-addresses")]
async fn create_deposit_address(
    state: AppState,
    user: VerifiedUser,
    Json(body): Json<DepositAddressRequest>,
) -> ApiResult<Json<DepositAddress>> {
    let asset = state.catalog.get_asset(&body.symbol)?;
    let network = parse_network(&body.network)?;
    get_asset_network(&asset, network)?;
    let issued = issue_deposit_address(&state, user.id, network).await?;
    Ok(Json(DepositAddress {
        address: issued.address,
        memo: issued.memo,
        required_confirmations: network.required_confirmations(),
    }))
}

/// Checks typed, pasted or scanned text, and returns the fields of the send form that it holds.
#[utoipa::path(responses((status = OK, body = ParsedAddress)))]
#[post("/addresses/parse")]
async fn parse_address(
    state: AppState,
    _user: CurrentUser,
    Json(body): Json<ParseAddressRequest>,
) -> ApiResult<Json<ParsedAddress>> {
    let selected_network = parse_network(&body.network)?;
    let uri_network = find_uri_network(&body.text).filter(|_| body.allow_other_network == Some(true));
    let network = uri_network.unwrap_or(selected_network);
    Ok(Json(parse_payment_text(&state, network, body.symbol.as_deref(), &body.text)?))
}

fn describe_network(state: &AppState, entry: &AssetNetwork) -> ApiResult<TransferNetwork> {
    let network = parse_network(&entry.network)?;
    Ok(TransferNetwork {
        network: network.id(),
        name: network.display_name(),
        status: get_network_status(state, network),
        withdraw_fee: entry.withdraw_fee.into(),
        min_withdraw: entry.min_withdraw.into(),
        required_confirmations: network.required_confirmations(),
        memo_kind: network.memo_kind().map(|kind| match kind {
            MemoKind::DestinationTag => MemoFormat::Tag,
            MemoKind::Text { .. } => MemoFormat::Text,
        }),
        contract: entry.contract.clone(),
    })
}
