//! Flexible and locked savings. docs/earn.md describes the rules.

mod accrual;
mod admin_routes;
mod funding;
mod interest;
mod jobs;
mod position;
mod product;
mod redemption;
mod routes;
mod subscription;

pub use admin_routes::{NewEarnProduct, configure_admin_routes, insert_product};
pub use jobs::{accrue_interest, notify_matured_positions, release_redemptions};
pub use position::{has_open_positions, list_holds};
pub use product::EarnType;
pub use routes::configure_routes;
pub use subscription::subscribe;

/// The name under which clients are told of changes.
const RESOURCE: &str = "earn";
