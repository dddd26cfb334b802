//! Checks the addresses, memos and payment URIs that users enter, and names the cause of each refusal.

use serde::Serialize;
use sterna_chains::{
    ChainKind, Network,
    address::{self, Address, AddressError, MemoError, PaymentRequestError},
    gateway::ChainAsset,
};
use utoipa::ToSchema;

use super::networks::{get_address_space, get_asset_network, get_chain_kind, list_chain_assets};
use crate::{
    error::{ApiError, ApiResult},
    money::DecimalString,
    state::AppState,
};

/// A valid address and memo, in canonical form.
#[derive(Clone, Debug)]
pub struct Destination {
    pub network: Network,
    pub address: String,
    /// Equal for all spellings of `address`.
    pub account: String,
    pub memo: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct ParsedAddress {
    address: String,
    /// The network that a payment URI names.
    network: Option<&'static str>,
    /// The asset that a payment URI asks for.
    symbol: Option<String>,
    amount: Option<DecimalString>,
    memo: Option<String>,
}

pub fn parse_destination(state: &AppState, network: Network, text: &str, memo: Option<&str>) -> ApiResult<Destination> {
    let address = address::parse_address(network, get_chain_kind(state, network), text)
        .map_err(|error| convert_address_error(network, text, error))?;
    check_not_contract(state, network, &address)?;
    let memo_text = memo.unwrap_or_default();
    let memo =
        address::parse_memo(network, memo_text).map_err(|error| convert_memo_error(network, memo_text, error))?;
    if let (Some(embedded_memo), Some(memo)) = (&address.memo, &memo)
        && embedded_memo != memo
    {
        let detail = format!("memo {memo:?} differs from the tag {embedded_memo} in address {text:?}");
        return Err(ApiError::unprocessable("memo_conflict", detail).with_argument("memo", embedded_memo.as_str()));
    }
    Ok(Destination { network, address: address.text, account: address.account, memo: memo.or(address.memo) })
}

/// The network that `text` names, if it is a well-formed payment URI.
pub fn find_uri_network(text: &str) -> Option<Network> {
    address::parse_payment_uri(text).ok()??.network
}

/// Reads a bare address, a BIP-21 URI or an EIP-681 URI.
pub fn parse_payment_text(
    state: &AppState,
    network: Network,
    selected_symbol: Option<&str>,
    text: &str,
) -> ApiResult<ParsedAddress> {
    let request = address::parse_payment_request(network, get_chain_kind(state, network), text)
        .map_err(|error| convert_request_error(network, text, error))?;
    check_not_contract(state, network, &request.address)?;
    let mut parsed = ParsedAddress {
        address: request.address.text,
        network: find_uri_network(text).map(Network::id),
        symbol: None,
        amount: None,
        memo: request.address.memo,
    };
    if request.contract.is_none() && request.amount.is_none() {
        if parsed.network.is_some() && !is_on_network(state, selected_symbol, network) {
            parsed.symbol = Some(network.native_symbol().to_owned());
        }
        return Ok(parsed);
    }
    let asset = get_requested_asset(state, network, request.contract.as_deref())?;
    if let Some(amount) = request.amount {
        let coins = amount.to_coins(asset.decimals).ok_or_else(|| {
            let detail = format!("the amount in text {text:?} has more than 28 digits");
            ApiError::unprocessable("payment_request_amount_invalid", detail)
        })?;
        parsed.amount = Some(coins.into());
    }
    parsed.symbol = Some(asset.symbol);
    Ok(parsed)
}

fn is_on_network(state: &AppState, symbol: Option<&str>, network: Network) -> bool {
    let asset = symbol.and_then(|symbol| state.catalog.get_asset(symbol).ok());
    asset.is_some_and(|asset| get_asset_network(&asset, network).is_ok())
}

/// Finds the token with `contract`, or the native coin for `None`.
fn get_requested_asset(state: &AppState, network: Network, contract: Option<&str>) -> ApiResult<ChainAsset> {
    let expected_contract = contract.map(str::to_ascii_lowercase);
    list_chain_assets(&state.catalog, network)
        .into_iter()
        .find(|asset| asset.contract.as_deref().map(str::to_ascii_lowercase) == expected_contract)
        .ok_or_else(|| {
            let detail = format!("contract {contract:?} is not listed on network {network}");
            build_refusal("unknown_token", network, detail)
        })
}

/// A token's contract on one EVM network is no wallet on another, so the whole address space is searched.
fn check_not_contract(state: &AppState, network: Network, address: &Address) -> ApiResult<()> {
    let related_networks =
        Network::ALL.into_iter().filter(|&other| get_address_space(other) == get_address_space(network));
    let token = related_networks.flat_map(|other| list_chain_assets(&state.catalog, other)).find(|asset| {
        (asset.contract.as_deref())
            .and_then(|contract| address::parse_address(network, ChainKind::Mainnet, contract).ok())
            .is_some_and(|contract| contract.account == address.account)
    });
    let Some(token) = token else { return Ok(()) };
    let detail = format!("address {} is the contract of {}", address.text, token.symbol);
    Err(ApiError::unprocessable("address_is_contract", detail).with_argument("symbol", token.symbol))
}

fn build_refusal(code: &'static str, network: Network, detail: String) -> ApiError {
    ApiError::unprocessable(code, detail).with_argument("network", network.display_name())
}

fn convert_address_error(network: Network, text: &str, error: AddressError) -> ApiError {
    let refuse = |code| build_refusal(code, network, format!("address {text:?} on network {network}: {error}"));
    match error {
        AddressError::Empty => refuse("address_empty"),
        AddressError::InvalidFormat => refuse("address_invalid"),
        AddressError::InvalidChecksum => refuse("address_checksum_invalid"),
        AddressError::MixedCase => refuse("address_mixed_case"),
        AddressError::Testnet => refuse("address_testnet"),
        AddressError::UnsupportedType => refuse("address_type_unsupported"),
        AddressError::Unspendable => refuse("address_unspendable"),
        AddressError::WrongNetwork(other) => {
            refuse("address_wrong_network").with_argument("addressNetwork", other.display_name())
        }
    }
}

fn convert_memo_error(network: Network, text: &str, error: MemoError) -> ApiError {
    let refuse = |code| build_refusal(code, network, format!("memo {text:?} on network {network}: {error}"));
    match error {
        MemoError::NotSupported => refuse("memo_not_supported"),
        MemoError::InvalidTag => refuse("memo_tag_invalid"),
        MemoError::ControlCharacter => refuse("memo_invalid"),
        MemoError::TooLong { max_bytes } => refuse("memo_too_long").with_argument("maximum", max_bytes as i64),
    }
}

fn convert_request_error(network: Network, text: &str, error: PaymentRequestError) -> ApiError {
    let code = match error {
        PaymentRequestError::Address(error) => return convert_address_error(network, text, error),
        PaymentRequestError::UnsupportedScheme(_) | PaymentRequestError::InvalidParameter(_) => {
            "payment_request_invalid"
        }
        PaymentRequestError::UnsupportedFeature(_) => "payment_request_unsupported",
        PaymentRequestError::UnknownChain(_) => "unknown_network",
        PaymentRequestError::InvalidAmount(_) => "payment_request_amount_invalid",
    };
    ApiError::unprocessable(code, format!("text {text:?}: {error}"))
}
