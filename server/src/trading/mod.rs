//! Pro trading: one order book per coin, against USD. docs/trading.md describes the rules and the design.

mod batch;
mod cancellation;
mod depth;
mod engine;
mod funds;
mod live_order;
mod loading;
mod market;
mod outcome;
mod request;
mod routes;
mod scale;
mod storage;
mod trades;

pub use cancellation::{cancel_market_orders, cancel_order, cancel_user_orders};
pub use depth::BookLevels;
pub use engine::{Engine, place_order, restore_markets, trigger_stop_orders};
pub use loading::list_holds;
pub use request::ProOrderRequest;
pub use routes::configure_routes;
pub use trades::Trade;
