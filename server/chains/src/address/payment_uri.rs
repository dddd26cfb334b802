//! Payment URIs: BIP-21 for the Bitcoin family and EIP-681 for EVM networks.

use rust_decimal::Decimal;
use url::form_urlencoded;

use super::{Address, AddressError, parse_address, trim_input};
use crate::{ChainKind, Network, NetworkFamily};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RequestedAmount {
    Coins(Decimal),
    /// In the asset's smallest on-chain unit, such as wei.
    BaseUnits(u128),
}

/// A syntactically valid URI whose addresses are not yet validated.
#[derive(Debug, PartialEq, Eq)]
pub struct PaymentUri {
    /// `None` for an EIP-681 URI without a chain id, which fits every EVM network.
    pub network: Option<Network>,
    pub recipient: String,
    pub contract: Option<String>,
    pub amount: Option<RequestedAmount>,
}

#[derive(Debug, PartialEq, Eq)]
pub struct PaymentRequest {
    pub address: Address,
    /// The token that is requested, in canonical form.
    pub contract: Option<String>,
    pub amount: Option<RequestedAmount>,
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum PaymentRequestError {
    #[error(transparent)]
    Address(#[from] AddressError),
    #[error("URI scheme {0:?} is not a supported payment scheme")]
    UnsupportedScheme(String),
    #[error("the URI requires {0:?}, which is not supported")]
    UnsupportedFeature(String),
    #[error("chain id {0:?} is not a supported network")]
    UnknownChain(String),
    #[error("amount {0:?} is not a valid amount")]
    InvalidAmount(String),
    #[error("URI parameter {0:?} is missing or repeated")]
    InvalidParameter(&'static str),
}

impl RequestedAmount {
    /// Returns the exact amount in coins, or `None` when it exceeds the precision of `Decimal`.
    pub fn to_coins(self, chain_decimals: u32) -> Option<Decimal> {
        match self {
            Self::Coins(coins) => Some(coins.normalize()),
            Self::BaseUnits(mut units) => {
                let mut scale = chain_decimals;
                while scale > 0 && units % 10 == 0 {
                    units /= 10;
                    scale -= 1;
                }
                Decimal::try_from_i128_with_scale(units.try_into().ok()?, scale).ok()
            }
        }
    }
}

/// Reads `text`, a bare address or a payment URI, as a payment on `network`.
pub fn parse_payment_request(
    network: Network,
    chain_kind: ChainKind,
    text: &str,
) -> Result<PaymentRequest, PaymentRequestError> {
    let Some(uri) = parse_payment_uri(text)? else {
        return Ok(PaymentRequest { address: parse_address(network, chain_kind, text)?, contract: None, amount: None });
    };
    let uri_network = uri.network.unwrap_or(match network.family() {
        NetworkFamily::Evm => network,
        _ => Network::Ethereum,
    });
    if uri_network != network {
        return Err(AddressError::WrongNetwork(uri_network).into());
    }
    let contract = uri.contract.map(|contract| parse_address(network, chain_kind, &contract)).transpose()?;
    Ok(PaymentRequest {
        address: parse_address(network, chain_kind, &uri.recipient)?,
        contract: contract.map(|contract| contract.text),
        amount: uri.amount,
    })
}

/// Returns `None` when `text` has no URI scheme.
pub fn parse_payment_uri(text: &str) -> Result<Option<PaymentUri>, PaymentRequestError> {
    let Some((scheme, rest)) = trim_input(text).split_once(':') else {
        return Ok(None);
    };
    if !scheme.starts_with(|character: char| character.is_ascii_alphabetic()) {
        return Ok(None);
    }
    // Neither standard allows `//`, but many wallets write it.
    let rest = rest.strip_prefix("//").unwrap_or(rest);
    let (path, query) = rest.split_once('?').unwrap_or((rest, ""));
    match scheme.to_ascii_lowercase().as_str() {
        "bitcoin" => parse_bip21(Network::Bitcoin, path, query),
        "litecoin" => parse_bip21(Network::Litecoin, path, query),
        "dogecoin" => parse_bip21(Network::Dogecoin, path, query),
        "ethereum" => parse_eip681(path, query),
        _ => Err(PaymentRequestError::UnsupportedScheme(scheme.to_owned())),
    }
    .map(Some)
}

fn parse_bip21(network: Network, path: &str, query: &str) -> Result<PaymentUri, PaymentRequestError> {
    if let Some((name, _)) =
        form_urlencoded::parse(query.as_bytes()).find(|(name, _)| name.to_ascii_lowercase().starts_with("req-"))
    {
        return Err(PaymentRequestError::UnsupportedFeature(name.into_owned()));
    }
    Ok(PaymentUri {
        network: Some(network),
        recipient: path.to_owned(),
        contract: None,
        amount: get_amount(query, "amount", parse_coins)?,
    })
}

fn parse_eip681(path: &str, query: &str) -> Result<PaymentUri, PaymentRequestError> {
    let path = path.strip_prefix("pay-").unwrap_or(path);
    let (target, function) = path.split_once('/').unwrap_or((path, ""));
    let (target, network) = match target.split_once('@') {
        Some((target, chain_id)) => (target, Some(parse_chain_id(chain_id)?)),
        None => (target, None),
    };
    match function {
        "" => Ok(PaymentUri {
            network,
            recipient: target.to_owned(),
            contract: None,
            amount: get_amount(query, "value", parse_base_units)?,
        }),
        "transfer" => Ok(PaymentUri {
            network,
            recipient: get_parameter(query, "address")?.ok_or(PaymentRequestError::InvalidParameter("address"))?,
            contract: Some(target.to_owned()),
            amount: get_amount(query, "uint256", parse_base_units)?,
        }),
        _ => Err(PaymentRequestError::UnsupportedFeature(function.to_owned())),
    }
}

fn parse_chain_id(text: &str) -> Result<Network, PaymentRequestError> {
    text.parse()
        .ok()
        .and_then(Network::from_evm_chain_id)
        .ok_or_else(|| PaymentRequestError::UnknownChain(text.to_owned()))
}

/// Names are compared without case, because a QR code may hold the whole URI in upper case.
fn get_parameter(query: &str, name: &'static str) -> Result<Option<String>, PaymentRequestError> {
    let mut values = form_urlencoded::parse(query.as_bytes())
        .filter(|(key, _)| key.eq_ignore_ascii_case(name))
        .map(|(_, value)| value.into_owned());
    match (values.next(), values.next()) {
        (value, None) => Ok(value),
        _ => Err(PaymentRequestError::InvalidParameter(name)),
    }
}

fn get_amount(
    query: &str,
    name: &'static str,
    parse_amount: fn(&str) -> Option<RequestedAmount>,
) -> Result<Option<RequestedAmount>, PaymentRequestError> {
    get_parameter(query, name)?
        .map(|text| parse_amount(&text).ok_or(PaymentRequestError::InvalidAmount(text)))
        .transpose()
}

/// Splits an unsigned decimal number into all of its digits and the count of fraction digits.
fn split_decimal(text: &str) -> Option<(u128, u32)> {
    let (integer, fraction) = text.split_once('.').unwrap_or((text, ""));
    let digits = format!("{integer}{fraction}");
    if !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        return None;
    }
    Some((digits.parse().ok()?, fraction.len().try_into().ok()?))
}

fn parse_coins(text: &str) -> Option<RequestedAmount> {
    let (digits, scale) = split_decimal(text)?;
    let coins = Decimal::try_from_i128_with_scale(digits.try_into().ok()?, scale).ok()?;
    Some(RequestedAmount::Coins(coins))
}

/// Parses an EIP-681 number, such as `2.014e18`, whose value must be an integer.
fn parse_base_units(text: &str) -> Option<RequestedAmount> {
    let (mantissa, exponent) = text.split_once(['e', 'E']).unwrap_or((text, "0"));
    let (digits, scale) = split_decimal(mantissa)?;
    let exponent: u32 = exponent.parse().ok()?;
    let factor = 10_u128.checked_pow(exponent.abs_diff(scale))?;
    let units = if exponent >= scale {
        digits.checked_mul(factor)?
    } else {
        (digits % factor == 0).then_some(digits / factor)?
    };
    Some(RequestedAmount::BaseUnits(units))
}
