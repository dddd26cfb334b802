//! Deposits and withdrawals of coins. docs/wallet.md describes their life cycles.

mod activity_event;
mod address_book;
mod address_routes;
mod allowlist;
mod approval_routes;
mod chain_job;
mod code;
mod deposit_addresses;
mod deposits;
mod destination;
mod network_routes;
mod networks;
mod preview;
mod record;
mod routes;
mod send_plan;
mod sends;
mod settlement;
mod suspense_routes;
mod transfer;
mod withdrawals;

pub use chain_job::{process_network, process_networks};
pub use deposit_addresses::issue_deposit_address;
pub use networks::{NetworkMonitor, get_address_space, get_asset_network, list_chain_assets, parse_network};
pub use sends::{Confirmation, SendRequest, cancel_revocable_sends, confirm_send, create_send, expire_sends};
pub use settlement::list_holds;
pub use transfer::{Transfer, TransferFilter, list_user_transfers};

use crate::http::ServiceConfig;

pub fn configure_routes(routes: &mut ServiceConfig) {
    address_book::configure_routes(routes);
    address_routes::configure_routes(routes);
    routes::configure_routes(routes);
}

pub fn configure_admin_routes(routes: &mut ServiceConfig) {
    approval_routes::configure_admin_routes(routes);
    network_routes::configure_admin_routes(routes);
    suspense_routes::configure_admin_routes(routes);
}
