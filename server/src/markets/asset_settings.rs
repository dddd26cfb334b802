//! What staff enter to list or edit a coin, and the rules that it must meet.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sterna_chains::{ChainKind, Network, NetworkFamily, address::parse_address};
use utoipa::ToSchema;

use super::{Asset, Catalog};
use crate::{
    error::{ApiError, ApiResult},
    http::parse_text,
    money::{self, Amount, DecimalString, USD_DECIMALS},
    transfers::parse_network,
    users::DISPLAY_FIATS,
};

const MAX_SYMBOL_LENGTH: usize = 12;
const MAX_NAME_LENGTH: usize = 40;
const MAX_DECIMALS: u32 = 8;
const MAX_CHAIN_DECIMALS: u32 = 18;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct AssetSettings {
    pub symbol: String,
    pub name: String,
    /// The ledger's precision, at most 8. The coin's whole supply must fit 2^63 minor units. It cannot change later.
    pub decimals: u32,
    pub tick_size: DecimalString,
    pub lot_size: DecimalString,
    /// `#RRGGBB`
    pub color: String,
    pub networks: Vec<NetworkSettings>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct NetworkSettings {
    pub network: String,
    /// Null for the network's native coin.
    pub contract: Option<String>,
    pub chain_decimals: u32,
    pub min_withdraw: DecimalString,
    pub withdraw_fee: DecimalString,
}

impl From<&Asset> for AssetSettings {
    fn from(asset: &Asset) -> Self {
        let networks = asset.networks.iter().map(|entry| NetworkSettings {
            network: entry.network.clone(),
            contract: entry.contract.clone(),
            chain_decimals: entry.chain_decimals,
            min_withdraw: entry.min_withdraw.into(),
            withdraw_fee: entry.withdraw_fee.into(),
        });
        Self {
            symbol: asset.symbol.clone(),
            name: asset.name.clone(),
            decimals: asset.decimals,
            tick_size: asset.tick_size.into(),
            lot_size: asset.lot_size.into(),
            color: asset.color.clone(),
            networks: networks.collect(),
        }
    }
}

impl AssetSettings {
    /// Checks every rule and returns the settings in canonical spelling.
    pub fn parse(self, catalog: &Catalog) -> ApiResult<Self> {
        let mut settings = Self {
            symbol: parse_symbol(&self.symbol)?,
            name: parse_text("name", &self.name, MAX_NAME_LENGTH)?,
            color: parse_color(&self.color)?,
            networks: Vec::new(),
            ..self
        };
        settings.check_precision()?;
        for entry in &self.networks {
            let network = parse_network(&entry.network)?;
            let entry = (settings.parse_network_settings(catalog, network, entry))
                .map_err(|error| error.with_argument("network", network.display_name()))?;
            settings.networks.push(entry);
        }
        Ok(settings)
    }

    fn check_precision(&self) -> ApiResult<()> {
        let Self { decimals, tick_size, lot_size, .. } = *self;
        if decimals > MAX_DECIMALS {
            let detail = format!("decimals must be at most {MAX_DECIMALS}, got {decimals}");
            return Err(ApiError::unprocessable("asset_decimals_invalid", detail)
                .with_argument("maximum", i64::from(MAX_DECIMALS)));
        }
        Amount::from_input("lotSize", lot_size, decimals)
            .map_err(|error| ApiError::unprocessable("asset_lot_invalid", error.detail))?;
        money::multiply(tick_size.0, lot_size.0)
            .and_then(|value| Amount::from_input("tickSize * lotSize", value.into(), USD_DECIMALS))
            .map_err(|error| ApiError::unprocessable("asset_tick_invalid", error.detail))?;
        Ok(())
    }

    fn parse_network_settings(
        &self,
        catalog: &Catalog,
        network: Network,
        entry: &NetworkSettings,
    ) -> ApiResult<NetworkSettings> {
        if self.networks.iter().any(|earlier| earlier.network == network.id()) {
            return Err(ApiError::unprocessable("network_repeated", format!("network {network} is repeated")));
        }
        if !(self.decimals..=MAX_CHAIN_DECIMALS).contains(&entry.chain_decimals) {
            let detail = format!(
                "chainDecimals must be from {} to {MAX_CHAIN_DECIMALS}, got {}",
                self.decimals, entry.chain_decimals
            );
            return Err(ApiError::unprocessable("network_decimals_invalid", detail)
                .with_argument("minimum", i64::from(self.decimals))
                .with_argument("maximum", i64::from(MAX_CHAIN_DECIMALS)));
        }
        let check_amount = |name, amount| {
            Amount::from_input(name, amount, self.decimals)
                .map_err(|error| ApiError::unprocessable("network_withdrawal_invalid", error.detail))
        };
        check_amount("minWithdraw", entry.min_withdraw)?;
        if entry.withdraw_fee.0 != Decimal::ZERO {
            check_amount("withdrawFee", entry.withdraw_fee)?;
        }
        let contract = parse_contract(&self.symbol, network, entry.contract.as_deref())?;
        let contract = contract.map(|text| match_listed_contract(catalog, &self.symbol, network, text)).transpose()?;
        Ok(NetworkSettings { network: network.id().to_owned(), contract, ..*entry })
    }
}

fn parse_symbol(text: &str) -> ApiResult<String> {
    let symbol = text.trim().to_ascii_uppercase();
    let is_well_formed =
        (1..=MAX_SYMBOL_LENGTH).contains(&symbol.len()) && symbol.bytes().all(|byte| byte.is_ascii_alphanumeric());
    if is_well_formed && !DISPLAY_FIATS.contains(&symbol.as_str()) {
        return Ok(symbol);
    }
    let detail = format!("symbol must be 1 to {MAX_SYMBOL_LENGTH} letters and digits and no fiat code, got {text:?}");
    Err(ApiError::unprocessable("asset_symbol_invalid", detail).with_argument("maximum", MAX_SYMBOL_LENGTH as i64))
}

fn parse_color(text: &str) -> ApiResult<String> {
    let digits = text.trim().trim_start_matches('#');
    if digits.len() == 6 && digits.bytes().all(|byte| byte.is_ascii_hexdigit()) {
        return Ok(format!("#{}", digits.to_ascii_uppercase()));
    }
    Err(ApiError::unprocessable("asset_color_invalid", format!("color must be #RRGGBB, got {text:?}")))
}

/// Only a network's native coin has no contract: any other coin listed without one would be paid out in that coin.
fn parse_contract(symbol: &str, network: Network, text: Option<&str>) -> ApiResult<Option<String>> {
    let has_tokens = matches!(
        network.family(),
        NetworkFamily::Evm | NetworkFamily::Solana | NetworkFamily::Tron | NetworkFamily::Ton
    );
    let (code, detail) = match (symbol == network.native_symbol(), text.filter(|text| !text.trim().is_empty())) {
        (true, None) => return Ok(None),
        (true, Some(_)) => ("contract_not_expected", format!("symbol {symbol} is native to network {network}")),
        (false, _) if !has_tokens => ("network_has_no_tokens", format!("network {network} has no tokens")),
        (false, None) => ("contract_missing", format!("contract is missing for network {network}")),
        (false, Some(text)) => match parse_address(network, ChainKind::Mainnet, text) {
            Ok(address) => return Ok(Some(address.text)),
            Err(cause) => ("contract_invalid", format!("contract {text:?} is invalid on network {network}: {cause}")),
        },
    };
    Err(ApiError::unprocessable(code, detail).with_argument("symbol", symbol))
}

/// Keeps the stored spelling of the coin's own contract, so that another spelling does not count as a change.
/// Refuses another coin's contract, whose deposits could be credited as either coin.
fn match_listed_contract(catalog: &Catalog, symbol: &str, network: Network, contract: String) -> ApiResult<String> {
    let find_account =
        |text: &str| parse_address(network, ChainKind::Mainnet, text).ok().map(|address| address.account);
    let account = find_account(&contract);
    for asset in catalog.list_assets() {
        let entry = asset.networks.iter().find(|entry| entry.network == network.id());
        match entry.and_then(|entry| entry.contract.as_deref()).filter(|text| find_account(text) == account) {
            Some(stored_contract) if asset.symbol == symbol => return Ok(stored_contract.to_owned()),
            Some(_) => {
                let detail = format!("contract {contract} on network {network} belongs to symbol {}", asset.symbol);
                return Err(
                    ApiError::unprocessable("contract_taken", detail).with_argument("symbol", asset.symbol.as_str())
                );
            }
            None => {}
        }
    }
    Ok(contract)
}
