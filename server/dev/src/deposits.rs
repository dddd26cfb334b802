//! `POST /dev/deposits` and `DELETE /dev/deposits/{network}/{txHash}`: payments on the fake chains.

use actix_web::{
    HttpResponse, delete, post,
    web::{Data, Path},
};
use serde::Deserialize;
use serde_json::{Value, json};
use sterna_chains::{ChainKind, address::parse_address};
use sterna_fakes::{FakeOutput, Fakes, generate_tx_hash};
use sterna_server::{
    error::{ApiError, ApiResult},
    http::Json,
    money::{Amount, DecimalString, Rounding, check_positive},
    state::AppState,
    transfers::{self, get_asset_network, parse_network},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct DepositRequest {
    pub symbol: String,
    pub network: String,
    pub address: String,
    pub amount: DecimalString,
    pub confirmations: u32,
    /// Repeat a hash and an index to change that deposit's confirmations.
    pub tx_hash: Option<String>,
    pub output_index: Option<u32>,
    pub memo: Option<String>,
}

#[post("/deposits")]
pub async fn create_deposit(
    state: AppState,
    fakes: Data<Fakes>,
    Json(body): Json<DepositRequest>,
) -> ApiResult<Json<Value>> {
    Ok(Json(json!({ "txHash": process_deposit(&state, &fakes, body).await? })))
}

/// Removes a transaction from its chain, as a reorganisation does.
#[delete("/deposits/{network}/{tx_hash}")]
pub async fn orphan_deposit(
    state: AppState,
    fakes: Data<Fakes>,
    path: Path<(String, String)>,
) -> ApiResult<HttpResponse> {
    let (network, tx_hash) = path.into_inner();
    let network = parse_network(&network)?;
    fakes.chains.orphan_transaction(network, &tx_hash);
    transfers::process_network(&state, network).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Puts the payment on its chain, runs that network's job, and returns the transaction's hash.
pub async fn process_deposit(state: &AppState, fakes: &Fakes, request: DepositRequest) -> ApiResult<String> {
    let asset = state.catalog.get_asset(&request.symbol)?;
    let network = parse_network(&request.network)?;
    get_asset_network(&asset, network)?;
    let address = parse_address(network, ChainKind::Mainnet, &request.address)
        .map_err(|error| ApiError::invalid_request(format!("address {:?}: {error}", request.address)))?;
    // No chain can carry a negative amount or more than the coin's supply.
    let amount = request.amount;
    check_positive("amount", amount)?;
    Amount::from_decimal(amount.0, asset.decimals, Rounding::Up)?;

    let tx_hash = request.tx_hash.unwrap_or_else(|| generate_tx_hash(network));
    let output = FakeOutput {
        tx_hash: tx_hash.clone(),
        output_index: request.output_index.unwrap_or(0),
        address: address.account,
        memo: request.memo.or(address.memo),
        symbol: asset.symbol.clone(),
        amount: amount.0,
        confirmations: request.confirmations,
        is_reverted: false,
    };
    fakes.chains.report_output(network, output);
    transfers::process_network(state, network).await?;
    Ok(tx_hash)
}
