use actix_web::get;
use serde::Serialize;
use utoipa::ToSchema;

use super::{Asset, AssetNetwork, logos::load_logo_urls};
use crate::{
    error::ApiResult,
    http::{Json, Page, ServiceConfig},
    money::DecimalString,
    state::AppState,
    time::Timestamp,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Asset)]
pub struct AssetBody {
    pub symbol: String,
    pub name: String,
    /// The decimal places that an amount may have.
    pub decimals: u32,
    pub tick_size: DecimalString,
    pub lot_size: DecimalString,
    /// The logo's dominant colour, as `#RRGGBB`.
    pub color: String,
    /// 1 is the largest coin.
    pub rank: i64,
    /// A path on this server, or null when the coin has no logo.
    pub logo_url: Option<String>,
    pub listed_at: Timestamp,
    pub tradable: bool,
    /// Empty for a coin that can be traded but not sent or received.
    pub networks: Vec<String>,
    /// The lowest among the coin's networks.
    pub min_withdraw: Option<DecimalString>,
    /// The lowest among the coin's networks.
    pub withdraw_fee: Option<DecimalString>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_assets);
}

/// Every coin, by rank.
#[utoipa::path(responses((status = OK, body = Page<AssetBody>)), security(()))]
#[get("/assets")]
async fn list_assets(state: AppState) -> ApiResult<Json<Page<AssetBody>>> {
    let mut logo_urls = load_logo_urls(&state).await?;
    let assets = state.catalog.list_assets();
    let items = assets.iter().map(|asset| build_asset_body(asset, logo_urls.remove(&asset.symbol)));
    Ok(Json(Page::complete(items.collect())))
}

fn build_asset_body(asset: &Asset, logo_url: Option<String>) -> AssetBody {
    let find_lowest = |get_value: fn(&AssetNetwork) -> DecimalString| asset.networks.iter().map(get_value).min();
    AssetBody {
        symbol: asset.symbol.clone(),
        name: asset.name.clone(),
        decimals: asset.decimals,
        tick_size: asset.tick_size.into(),
        lot_size: asset.lot_size.into(),
        color: asset.color.clone(),
        rank: asset.rank,
        logo_url,
        listed_at: asset.listed_at,
        tradable: asset.tradable,
        networks: asset.networks.iter().map(|network| network.network.clone()).collect(),
        min_withdraw: find_lowest(|network| network.min_withdraw.into()),
        withdraw_fee: find_lowest(|network| network.withdraw_fee.into()),
    }
}
