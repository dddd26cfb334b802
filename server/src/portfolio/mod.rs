//! The past value of a user's holdings.

mod changes;
mod history;
mod routes;

pub use changes::{prune_holding_changes, sum_holding_changes};
pub use routes::configure_routes;
