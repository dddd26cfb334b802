//! The protection fund, and the daily proof of what Sterna owes its users. docs/reserves.md gives the format.

mod fund;
mod proof;
mod report;
mod snapshot;
mod tree;

pub use fund::contribute_to_fund;
pub use snapshot::take_daily_snapshot;

use crate::http::ServiceConfig;

pub fn configure_routes(routes: &mut ServiceConfig) {
    fund::configure_routes(routes);
    proof::configure_routes(routes);
    report::configure_routes(routes);
}
