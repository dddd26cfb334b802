use std::{collections::HashMap, sync::Arc};

use parking_lot::RwLock;
use rust_decimal::Decimal;

use crate::{
    database::convert_csv_to_json,
    error::{ApiError, ApiResult},
    money::{DecimalString, USD, USD_DECIMALS},
    time::Timestamp,
    transaction::WriteTransaction,
};

/// A coin. USD is not one.
#[derive(Clone, Debug)]
pub struct Asset {
    pub symbol: String,
    pub name: String,
    /// The ledger's precision.
    pub decimals: u32,
    pub tick_size: Decimal,
    pub lot_size: Decimal,
    pub color: String,
    pub rank: i64,
    pub tradable: bool,
    pub listed_at: Timestamp,
    pub networks: Vec<AssetNetwork>,
}

#[derive(Clone, Debug)]
pub struct AssetNetwork {
    pub network: String,
    /// `None` for the network's native coin.
    pub contract: Option<String>,
    pub chain_decimals: u32,
    pub min_withdraw: Decimal,
    pub withdraw_fee: Decimal,
}

/// The `assets` and `asset_networks` tables, held in memory.
#[derive(Default)]
pub struct Catalog(RwLock<HashMap<String, Arc<Asset>>>);

impl Catalog {
    /// Finds a coin by a symbol as a user types it.
    pub fn get_asset(&self, symbol: &str) -> ApiResult<Arc<Asset>> {
        let asset = self.0.read().get(&symbol.trim().to_ascii_uppercase()).cloned();
        asset.ok_or_else(|| ApiError::unprocessable("unknown_asset", format!("symbol {symbol:?} is not listed")))
    }

    /// Like [`Self::get_asset`], and refuses a halted coin.
    pub fn get_tradable_asset(&self, symbol: &str) -> ApiResult<Arc<Asset>> {
        let asset = self.get_asset(symbol)?;
        if !asset.tradable {
            let detail = format!("symbol {} is halted", asset.symbol);
            return Err(ApiError::conflict("trading_halted", detail).with_argument("symbol", asset.symbol.as_str()));
        }
        Ok(asset)
    }

    /// The ledger's precision for a coin or USD.
    pub fn get_decimals(&self, symbol: &str) -> ApiResult<u32> {
        if symbol == USD { Ok(USD_DECIMALS) } else { Ok(self.get_asset(symbol)?.decimals) }
    }

    /// Every coin, by rank.
    pub fn list_assets(&self) -> Vec<Arc<Asset>> {
        let mut assets: Vec<_> = self.0.read().values().cloned().collect();
        assets.sort_by_key(|asset| asset.rank);
        assets
    }
}

/// Adds the shipped coins that the database lacks, leaving staff's edits alone, and loads the catalogue.
/// Added coins rank after the stored ones, because a rank is also a list's cursor and must be unique.
pub async fn install_catalog(transaction: &mut WriteTransaction) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO assets (symbol, name, decimals, tick_size, lot_size, color, rank, tradable, listed_at)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
                (SELECT coalesce(max(rank), 0) FROM assets) + row_number() OVER (ORDER BY key), TRUE, ?
         FROM jsonb_each(?) WHERE value ->> 0 NOT IN (SELECT symbol FROM assets)",
        transaction.now,
        convert_csv_to_json(include_str!("../../catalog/assets.csv"))?
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!(
        "INSERT OR IGNORE INTO asset_networks (symbol, network, contract, chain_decimals, min_withdraw, withdraw_fee)
         SELECT value ->> 0, value ->> 1, nullif(value ->> 2, ''), value ->> 3, value ->> 4, value ->> 5
         FROM jsonb_each(?) WHERE value ->> 0 NOT IN (SELECT symbol FROM assets WHERE is_edited)",
        convert_csv_to_json(include_str!("../../catalog/asset_networks.csv"))?
    )
    .execute(transaction.connection())
    .await?;
    reload_catalog(transaction).await
}

/// Replaces the in-memory catalogue with the transaction's tables, after the commit.
pub async fn reload_catalog(transaction: &mut WriteTransaction) -> ApiResult<()> {
    let mut networks_by_symbol: HashMap<String, Vec<AssetNetwork>> = HashMap::new();
    let network_rows = sqlx::query!(
        r#"SELECT symbol, network, contract, chain_decimals AS "chain_decimals: u32",
                  min_withdraw AS "min_withdraw: DecimalString", withdraw_fee AS "withdraw_fee: DecimalString"
           FROM asset_networks ORDER BY rowid"#
    )
    .fetch_all(transaction.connection())
    .await?;
    for row in network_rows {
        networks_by_symbol.entry(row.symbol).or_default().push(AssetNetwork {
            network: row.network,
            contract: row.contract,
            chain_decimals: row.chain_decimals,
            min_withdraw: row.min_withdraw.0,
            withdraw_fee: row.withdraw_fee.0,
        });
    }

    let asset_rows = sqlx::query!(
        r#"SELECT symbol, name, decimals AS "decimals: u32", tick_size AS "tick_size: DecimalString",
                  lot_size AS "lot_size: DecimalString", color, rank, tradable AS "tradable: bool", listed_at
           FROM assets"#
    )
    .fetch_all(transaction.connection())
    .await?;
    let assets = asset_rows
        .into_iter()
        .map(|row| {
            let asset = Asset {
                networks: networks_by_symbol.remove(&row.symbol).unwrap_or_default(),
                symbol: row.symbol.clone(),
                name: row.name,
                decimals: row.decimals,
                tick_size: row.tick_size.0,
                lot_size: row.lot_size.0,
                color: row.color,
                rank: row.rank,
                tradable: row.tradable,
                listed_at: row.listed_at.into(),
            };
            (row.symbol, Arc::new(asset))
        })
        .collect();
    transaction.after_commit(|state| *state.catalog.0.write() = assets);
    Ok(())
}
