//! Assets, their reference prices and their price history. docs/markets.md describes the design.

mod asset_routes;
mod asset_settings;
mod candle_buffer;
mod catalog;
mod chart_routes;
mod history;
mod interval;
mod listing_routes;
mod logos;
mod price_routes;
mod prices;
mod publish;
mod storage;
mod watchlist;

pub use asset_settings::AssetSettings;
pub use candle_buffer::Candle;
pub use catalog::{Asset, AssetNetwork, Catalog, install_catalog, reload_catalog};
pub use chart_routes::HistoryPoint;
pub use history::{PriceHistory, find_period_close, load_price_histories};
pub use interval::{CandleInterval, ChartRange, RangeQuery};
pub use logos::{Logo, load_logo_urls, store_logo};
pub use prices::{Price, PriceBoard, compute_change_rate};
pub use publish::{MAX_PRICE, check_price, publish_feed_update, publish_prices, record_trade};
pub use storage::{prune_candles, restore_prices, save_prices};

use crate::http::ServiceConfig;

pub fn configure_routes(routes: &mut ServiceConfig) {
    asset_routes::configure_routes(routes);
    chart_routes::configure_routes(routes);
    logos::configure_routes(routes);
    price_routes::configure_routes(routes);
    watchlist::configure_routes(routes);
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    listing_routes::configure_admin_routes(routes);
    price_routes::configure_admin_routes(routes);
}
