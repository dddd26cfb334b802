//! Assets and their reference prices.

mod catalog;
mod prices;

pub use catalog::{Asset, AssetNetwork, Catalog, install_catalog, reload_catalog};
pub use prices::{PriceBoard, publish_prices};
